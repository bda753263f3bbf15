import "../support/mockPhoneLibraries";

import loadEntry, { locationsAt } from "../support/loadEntry";
import { party, stop, work } from "../support/places";

// It has no `requireNativeModule`, so loading the Android module would fail.
jest.mock("expo", () => ({ registerRootComponent: jest.fn() }));
jest.mock("expo-audio", () => ({
  createAudioPlayer: jest.fn(() => ({ play: jest.fn() })),
  setAudioModeAsync: jest.fn(),
}));

beforeEach(() => jest.useFakeTimers());

const firstNotification = () =>
  require("expo-notifications").scheduleNotificationAsync.mock.calls[0][0];

test("entering a sound zone posts a reminder", async () => {
  const runTask = await loadEntry({ zones: [work] });

  await runTask("polling", locationsAt(work));

  expect(firstNotification().content.body).toBe(
    "You are at Work: silence your phone",
  );
});

test("entering a Save Me zone schedules the call, in case the app is suspended", async () => {
  const runTask = await loadEntry({ zones: [party] });

  await runTask("polling", locationsAt(party));

  expect(firstNotification()).toMatchObject({
    content: { title: "Robin", sound: "ringtone.wav" },
    trigger: { seconds: 63 },
  });
});

test("out of view, an alarm is a time-sensitive notification with its sound", async () => {
  const runTask = await loadEntry({ alarms: [stop] });

  await runTask("polling", locationsAt(stop));

  expect(firstNotification().content).toMatchObject({
    title: "My stop",
    sound: "siren.wav",
    interruptionLevel: "timeSensitive",
  });
});

test("in view, an alarm loops through expo-audio", async () => {
  const runTask = await loadEntry({ alarms: [stop] });
  require("react-native").AppState.currentState = "active";

  await runTask("polling", locationsAt(stop));

  const player = require("expo-audio").createAudioPlayer.mock.results[0].value;
  expect(player.loop).toBe(true);
  expect(player.play).toHaveBeenCalled();
});

test("the reachability probe is switched off", async () => {
  await loadEntry();

  const [settings] = require("@react-native-community/netinfo").configure.mock
    .lastCall;
  expect(settings.reachabilityShouldRun()).toBe(false);
});
