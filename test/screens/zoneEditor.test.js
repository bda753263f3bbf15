import { fireEvent, screen } from "@testing-library/react-native";
import { TimePickerModal } from "react-native-paper-dates";

import { HOUR } from "~/rules/time";

import { HIDDEN_SSID } from "../../dev/phone/access";
import { metresFrom, street, work } from "../support/places";
import renderApp, {
  control,
  field,
  holdMap,
  openNewZone,
  settle,
  slide,
  tap,
  type,
} from "../support/renderApp";

async function startNewZone(options) {
  const app = await renderApp(options);
  await openNewZone();
  await type("Name", "Library");
  return { ...app, savedZone: async () => (await app.saved()).zones.at(-1) };
}

test("custom values are saved and applied", async () => {
  const { phone } = await startNewZone();

  await tap("Custom");
  await tap("Normal");
  await slide("Ringer volume", 20);
  await slide("Media volume", 30);
  await tap("Do Not Disturb");
  await tap("Save");
  await phone.wait(0);

  expect(phone.sound).toEqual({
    ringerMode: "normal",
    ringerVol: 20,
    mediaVol: 30,
    dnd: false,
  });
});

test("a Save Me zone keeps its timer and caller", async () => {
  await startNewZone();

  await tap("Save Me");
  await type("Minutes until the call", " 25 ");
  await type("Caller name", "Robin");
  await tap("Save");

  expect(screen.getByText("Robin calls after 25 min")).toBeOnTheScreen();
});

test.each([
  ["Name", "  ", "Enter a name."],
  ["Latitude", "90.1", "Enter a number from -90 to 90."],
  ["Longitude", "east", "Enter a number from -180 to 180."],
  ["Minutes until the call", "181", "Enter a whole number from 1 to 180."],
  ["Minutes until the call", "", "Enter a whole number from 1 to 180."],
  ["Caller name", "", "Enter a name."],
])("%s of %j is refused with a message", async (label, text, message) => {
  const { savedZone } = await startNewZone();
  await tap("Save Me");

  await type(label, text);
  await tap("Save");

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(await savedZone()).toBeUndefined();
});

test("a latitude may have a decimal comma", async () => {
  const { savedZone } = await startNewZone();

  await type("Latitude", "48,85");
  await tap("Save");

  expect((await savedZone()).lat).toBe(48.85);
});

test("a saved zone's priority can be changed", async () => {
  const { saved } = await renderApp({ zones: [work] });
  await tap(/Silent · Media off/);

  await tap("More options");
  await tap("High");
  await tap("Save");

  expect((await saved()).zones).toMatchObject([{ name: "Work", priority: 2 }]);
});

test("Gym says that VIPs vibrate", async () => {
  await startNewZone();

  await tap("Gym");

  expect(screen.getByText(/Their calls vibrate here/)).toBeOnTheScreen();
});

test("on an iPhone it says that the zone only reminds", async () => {
  await startNewZone({ state: { platform: "ios" } });

  expect(screen.getByText(/sends you a reminder instead/)).toBeOnTheScreen();
});

test("moving the zone on the map keeps what was typed", async () => {
  const { savedZone } = await startNewZone();

  await tap("Move on the map");
  await holdMap();
  await tap("Use this place");
  await tap("Save");

  const { name, lat } = await savedZone();
  expect(name).toBe("Library");
  expect(lat).toBeGreaterThan(metresFrom(street, 100).lat);
});

describe("leaving with unsaved changes asks first", () => {
  test("and Keep editing keeps them", async () => {
    await startNewZone();

    await tap("Back");
    await tap("Keep editing");

    expect(field("Name")).toHaveDisplayValue("Library");
  });

  test("and Discard leaves", async () => {
    await startNewZone();

    await tap("Back");
    await tap("Discard");

    expect(screen.getByText("No zones yet")).toBeOnTheScreen();
  });
});

test("a failed save is shown and loses nothing", async () => {
  const { db } = await startNewZone();
  jest.spyOn(db, "runAsync").mockRejectedValueOnce(new Error("disk is full"));

  await tap("Save");

  expect(
    screen.getByText(/could not be saved.*disk is full/),
  ).toBeOnTheScreen();
  expect(field("Name")).toHaveDisplayValue("Library");
});

test("a 51st zone is refused before anything is typed", async () => {
  await renderApp({
    zones: Array.from({ length: 50 }, (_, index) => ({
      ...work,
      id: `${index}`,
      name: `${index}`,
    })),
  });

  await tap("Add zone");

  expect(screen.getByText(/You have 50 zones/)).toBeOnTheScreen();
});

describe("Link current Wi-Fi", () => {
  test("links the connected network", async () => {
    const { savedZone } = await startNewZone({ state: { wifi: "Stacks " } });

    await tap("Link current Wi-Fi");
    await tap("Save");

    expect((await savedZone()).ssids).toEqual(["Stacks "]);
  });

  test("says so when there is none", async () => {
    await startNewZone();

    await tap("Link current Wi-Fi");

    expect(screen.getByText("Not connected to Wi-Fi")).toBeOnTheScreen();
  });

  test("is disabled with a note when the name is unknown", async () => {
    await startNewZone({ state: { wifi: HIDDEN_SSID } });

    expect(control("Link current Wi-Fi")).toBeDisabled();
    expect(screen.getByText(/name cannot be read/)).toBeOnTheScreen();
  });

  test("refuses a sixth network", async () => {
    await renderApp({
      zones: [{ ...work, ssids: ["a", "b", "c", "d", "e"] }],
      state: { wifi: "f" },
    });
    await tap(/Silent · Media off/);

    await tap("Link current Wi-Fi");

    expect(screen.getByText(/A zone can have 5 networks/)).toBeOnTheScreen();
  });
});

describe("days and hours", () => {
  async function startWithHours(options) {
    const app = await startNewZone(options);
    await tap("More options");
    await tap("Only at certain times");
    return app;
  }

  test("make the zone wait for its time", async () => {
    const { phone } = await startWithHours();
    await tap("Save");
    await phone.wait(0);
    expect(screen.getByText("Here, outside its hours")).toBeOnTheScreen();

    await phone.wait(HOUR);

    expect(
      screen.getByText("Library: silent since 09:00, by location"),
    ).toBeOnTheScreen();
  });

  test("show on the zone's row in the phone's 12-hour clock", async () => {
    await startWithHours({ state: { uses24HourClock: false } });

    await tap("Saturday");
    await tap("From 9:00 AM");
    await settle(() =>
      fireEvent(screen.UNSAFE_getByType(TimePickerModal.type), "confirm", {
        hours: 22,
        minutes: 15,
      }),
    );
    await tap("Save");

    expect(screen.getByText("Mon–Sat 10:15 PM–5:30 PM")).toBeOnTheScreen();
  });

  test("need at least one day", async () => {
    await startWithHours();

    for (const day of [
      "Monday",
      "Tuesday",
      "Wednesday",
      "Thursday",
      "Friday",
    ]) {
      await tap(day);
    }
    await tap("Save");

    expect(screen.getByText("Choose at least one day.")).toBeOnTheScreen();
  });
});
