import { screen } from "@testing-library/react-native";

import LockScreenApp from "~/app/LockScreenApp";
import { MINUTE } from "~/rules/time";

import { metresFrom, movedTo, stop, street, work } from "../support/places";
import renderApp, {
  holdMap,
  mount,
  slide,
  tap,
  type,
} from "../support/renderApp";
import startApp from "../support/startApp";

async function openDisarmed(alarm, options) {
  const app = await renderApp({
    alarms: [{ ...alarm, state: "disarmed" }],
    ...options,
  });
  await tap("Alarms");
  return app;
}

test("a new alarm takes a place, a radius, a label and a sound", async () => {
  const { saved } = await renderApp();
  await tap("Alarms");
  expect(screen.getByText("No transit alarms")).toBeOnTheScreen();

  await tap("New alarm");
  await holdMap();
  await slide("Radius", 3000);
  await tap("Use this place");
  await type("Label", "Airport");
  await tap("Bell");
  await tap("Save");

  expect((await saved()).alarms).toMatchObject([
    {
      label: "Airport",
      radiusM: 3000,
      sound: "bell",
      ringEarly: true,
      state: "disarmed",
    },
  ]);
});

test("Preview plays the chosen sound", async () => {
  const { phone } = await openDisarmed(stop);
  phone.user.hearPreview = jest.fn();
  await tap(/My stop/);

  await tap("Beep");
  await tap("Preview");

  expect(phone.user.hearPreview).toHaveBeenCalledWith("beep");
});

test("an armed alarm stays armed when it is edited", async () => {
  const { saved } = await renderApp({ alarms: [stop] });
  await tap("Alarms");
  await tap(/My stop/);

  await type("Label", "Central");
  await tap("Save");

  expect((await saved()).alarms).toMatchObject([
    { label: "Central", state: "armed" },
  ]);
});

test("an alarm can be deleted", async () => {
  await openDisarmed(stop);
  await tap(/My stop/);

  await tap("Delete alarm");
  await tap("Delete");

  expect(screen.getByText("No transit alarms")).toBeOnTheScreen();
});

test("an armed alarm shows its distance as the phone moves", async () => {
  const { phone } = await openDisarmed(stop);
  await tap("Arm");

  await phone.goTo(metresFrom(stop, -57000));

  expect(screen.getByText("Armed · 57 km away")).toBeOnTheScreen();
});

test("a disarmed alarm does not ring", async () => {
  const { phone } = await openDisarmed(stop);
  await tap("Arm");
  await tap("Disarm");

  await phone.goTo(stop);

  expect(phone.playing).toBeNull();
});

test("arming inside the radius warns first, then rings at once", async () => {
  const { phone } = await openDisarmed(movedTo(stop, street));
  await tap("Arm");
  expect(screen.getByText(/already inside its radius/)).toBeOnTheScreen();

  await tap("Arm anyway");

  expect(phone.playing.sound).toBe("siren");
});

test("arming warns when the user's own Do Not Disturb blocks alarms", async () => {
  await openDisarmed(stop, { state: { userDnd: "total" } });

  await tap("Arm");

  expect(
    screen.getByText(/Your own Do Not Disturb blocks alarms/),
  ).toBeOnTheScreen();
});

test("Snooze puts the ringing screen away for a minute", async () => {
  const { phone } = await renderApp({ alarms: [stop] });
  await phone.goTo(stop);

  await tap("Snooze");
  expect(screen.queryByText("Stop")).toBeNull();
  await phone.wait(MINUTE);

  expect(screen.getByText("Stop")).toBeOnTheScreen();
});

test("without notifications, the alarm still fills an open app", async () => {
  const { phone } = await renderApp({
    alarms: [stop],
    access: { notifications: false },
  });

  await phone.goTo(stop);

  expect(screen.getByRole("heading", { name: "My stop" })).toBeOnTheScreen();
});

describe("over the lock screen", () => {
  async function renderRinging() {
    const { phone, running } = await startApp({
      zones: [work],
      alarms: [stop],
    });
    await phone.goTo(stop);
    const onFinished = jest.fn();
    await mount(
      <LockScreenApp
        device={running.device}
        monitor={running.monitor}
        onFinished={onFinished}
      />,
    );
    return { phone, onFinished };
  }

  test("only the alarm shows, with none of the app behind it", async () => {
    await renderRinging();

    expect(screen.getByText("My stop")).toBeOnTheScreen();
    expect(
      screen.queryByText(/Work|Settings/, { includeHiddenElements: true }),
    ).toBeNull();
  });

  test("the Back button is held", async () => {
    const { phone } = await renderRinging();

    expect(phone.state.isBackHeld).toBe(true);
  });

  test("Stop closes the screen", async () => {
    const { onFinished } = await renderRinging();
    expect(onFinished).not.toHaveBeenCalled();

    await tap("Stop");

    expect(onFinished).toHaveBeenCalled();
  });
});
