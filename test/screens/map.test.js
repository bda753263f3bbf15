import { fireEvent, screen } from "@testing-library/react-native";

import { SECOND } from "~/rules/time";

import { movedTo, street, work } from "../support/places";
import renderApp, {
  field,
  layOutMap,
  pass,
  settle,
  tap,
  type,
} from "../support/renderApp";

const SEARCH = "Address or coordinates";

async function openMap(geocode, options) {
  const app = await renderApp({
    parts: geocode && { geocoder: { geocode } },
    ...options,
  });
  await tap("Map");
  await layOutMap();
  return app;
}

test("the map names the zones that are in view", async () => {
  await openMap(null, { zones: [movedTo(work, street)] });

  expect(screen.getByText("Work")).toBeOnTheScreen();
});

test("zooming in shortens the scale", async () => {
  await openMap();
  expect(screen.getByText("200 m")).toBeOnTheScreen();

  await tap("Zoom in");

  expect(screen.getByText("100 m")).toBeOnTheScreen();
});

test("choosing a search result drops the pin there", async () => {
  await openMap();

  await type(SEARCH, "marienplatz");
  await tap(/Marienplatz, Munich/);

  expect(screen.getByText("Pin at 48.1374, 11.5755")).toBeOnTheScreen();
});

test("pasted coordinates drop a pin without leaving the phone", async () => {
  const geocode = jest.fn();
  await openMap(geocode);

  await type(SEARCH, "48.85, 2.35");

  expect(screen.getByText("Pin at 48.8500, 2.3500")).toBeOnTheScreen();
  expect(geocode).not.toHaveBeenCalled();
});

test("quick typing makes one search", async () => {
  const geocode = jest.fn().mockResolvedValue([]);
  await openMap(geocode);

  await settle(() =>
    ["m", "mu", "mun"].forEach((text) =>
      fireEvent.changeText(field(SEARCH), text),
    ),
  );

  expect(geocode.mock.calls).toEqual([["mun"]]);
});

test("a search with no match says so and stays enabled", async () => {
  await openMap();

  await type(SEARCH, "Atlantis");

  expect(screen.getByText(/No place matches/)).toBeOnTheScreen();
  expect(field(SEARCH)).toBeEnabled();
});

test("a search that takes over 8 seconds is disabled with a note", async () => {
  await openMap(() => new Promise(() => {}));
  await type(SEARCH, "Munich");
  await pass(7 * SECOND);
  expect(field(SEARCH)).toBeEnabled();

  await pass(SECOND);

  expect(screen.getByText(/took too long/)).toBeOnTheScreen();
  expect(field(SEARCH)).toBeDisabled();
});

describe("after a failure, search comes back", () => {
  async function failOnce() {
    const found = [{ label: "Munich", ...street }];
    const app = await openMap(
      jest
        .fn()
        .mockRejectedValueOnce(new Error("no service"))
        .mockResolvedValue(found),
    );
    await type(SEARCH, "mun");
    expect(field(SEARCH)).toBeDisabled();
    return app;
  }

  test("on Retry", async () => {
    await failOnce();

    await tap("Retry");

    expect(screen.getByText("Munich")).toBeOnTheScreen();
  });

  test("when the network does", async () => {
    const { phone } = await failOnce();

    await phone.change({ online: false });
    await phone.change({ online: true });

    expect(field(SEARCH)).toBeEnabled();
  });
});
