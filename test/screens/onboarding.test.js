import { screen } from "@testing-library/react-native";

import { FRESH_INSTALL_ACCESS } from "../../dev/phone/initialState";
import renderApp, { control, tap } from "../support/renderApp";

async function allowUntilStopped(state) {
  const app = await renderApp({
    access: FRESH_INSTALL_ACCESS,
    settings: { onboardingDone: false },
    state,
  });
  const request = jest.spyOn(app.phone.device.access, "request");
  await tap("Get started");
  while (screen.queryByText("Allow")) await tap("Allow");
  return request.mock.calls.flat();
}

test("it asks for each permission in order, then leads to the reliability wizard", async () => {
  const asked = await allowUntilStopped();

  expect(asked).toEqual([
    "location",
    "backgroundLocation",
    "notifications",
    "dnd",
    "contacts",
  ]);
  expect(screen.getByText("Battery optimisation")).toBeOnTheScreen();
});

test("an iPhone skips Do Not Disturb and the wizard", async () => {
  const asked = await allowUntilStopped({ platform: "ios" });

  expect(asked).not.toContain("dnd");
  expect(screen.getByText("No zones yet")).toBeOnTheScreen();
});

test.each([
  ["location", /do not work without it/],
  ["preciseLocation", /too vague for zones/],
  ["backgroundLocation", /only while Hearabouts is open/],
  ["notifications", /show only when Hearabouts is open/],
  ["dnd", /Silent becomes vibrate/],
  ["contacts", /VIPs cannot be added/],
])(
  "refusing %s shows what stops working, with a way to settings",
  async (name, consequence) => {
    await allowUntilStopped({ refuses: [name] });

    expect(screen.getByText(consequence)).toBeOnTheScreen();
    expect(control("Open settings")).toBeOnTheScreen();
  },
);

test("permissions are read afresh when the app returns to the front", async () => {
  const { phone } = await renderApp();
  await phone.change({ inFront: false });
  await phone.setAccess({ location: false });

  await phone.change({ inFront: true });

  expect(screen.getByText("Location is not allowed")).toBeOnTheScreen();
});
