import { screen } from "@testing-library/react-native";

import { SECOND } from "~/rules/time";

import renderApp, { openSetting, tap } from "../support/renderApp";

async function openWizard(options) {
  const app = await renderApp(options);
  app.phone.user.seePage = jest.fn();
  await openSetting("Reliability wizard");
  return app;
}

test.each([
  ["POCO", "On Xiaomi, Redmi and Poco"],
  ["samsung", "On Samsung"],
  ["HMD Global", "On Nokia and HMD"],
  ["Fairphone", "On your phone"],
])("a phone by %s gets the matching steps", async (maker, title) => {
  await openWizard({ state: { maker } });

  expect(screen.getByText(title)).toBeOnTheScreen();
});

test("one tap asks for the exemption, and the status follows", async () => {
  await openWizard({ access: { batteryExempt: false } });
  expect(screen.getByText("Not exempt")).toBeOnTheScreen();

  await tap("Exempt Hearabouts");

  expect(screen.getByText("Exempt")).toBeOnTheScreen();
});

test.each([
  ["Open auto-start", "autoStart"],
  ["Fix: Exact alarms", "exactAlarms"],
  ["Fix: Full-screen alerts", "fullScreen"],
  ["Fix: Pause if unused", "keptWhenUnused"],
])("%s opens its system page", async (button, page) => {
  const { phone } = await openWizard({
    state: { maker: "vivo" },
    access: { exactAlarms: false, fullScreen: false, keptWhenUnused: false },
  });

  await tap(button);

  expect(phone.user.seePage).toHaveBeenCalledWith(page);
});

test.each([
  ["Test the alarm", "siren"],
  ["Test the fake call", "ringtone"],
])(
  "%s rings a locked phone in ten seconds, even if the process is killed",
  async (button, sound) => {
    const { phone } = await openWizard();

    await tap(button);
    await phone.change({ inFront: false });
    await phone.restartApp();
    await phone.wait(10 * SECOND);

    expect(phone.playing.sound).toBe(sound);
    expect(phone.state.alert).not.toBeNull();
  },
);

test("a stopped test alarm leaves nothing running", async () => {
  const { phone } = await openWizard();
  await tap("Test the alarm");
  await phone.wait(10 * SECOND);

  await tap("Stop");

  expect(phone.state).toMatchObject({
    player: null,
    service: null,
    alert: null,
  });
});

test("an iPhone has no wizard", async () => {
  await renderApp({ state: { platform: "ios" } });

  await tap("Settings");

  expect(screen.queryByText("Reliability wizard")).toBeNull();
});
