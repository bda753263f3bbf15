import "../support/mockPhoneLibraries";

import { WORKING_HOURS } from "~/rules/hours";
import { HOUR } from "~/rules/time";

import loadEntry, { locationsAt } from "../support/loadEntry";
import { stop, work } from "../support/places";

jest.mock("expo", () => ({
  registerRootComponent: jest.fn(),
  requireNativeModule: (name) =>
    require("../support/kotlinModules").default[name],
}));
jest.mock("expo-device", () => ({ manufacturer: "HONOR" }));
jest.mock("expo-intent-launcher", () => ({ startActivityAsync: jest.fn() }));

beforeEach(() => jest.useFakeTimers({ now: Date.parse("2027-01-04T02:00Z") }));

async function startProcess(records) {
  const runTask = await loadEntry(records);
  const kotlin = require("../support/kotlinModules").default;
  const { Background, Notifier, PhoneState, SoundControl } = kotlin;
  const memory = new Map();
  const sound = {
    ringerMode: "normal",
    ringerStep: 5,
    ringerMax: 7,
    mediaStep: 9,
    mediaMax: 25,
    output: "speaker",
    dndOn: false,
  };

  Background.recall.mockImplementation((name) => memory.get(name));
  Background.remember.mockImplementation((name, text) =>
    memory.set(name, text),
  );
  Notifier.readPresses.mockResolvedValue([]);
  PhoneState.readAccess.mockResolvedValue({ playServices: true });
  PhoneState.restartedAt.mockResolvedValue(0);
  PhoneState.utcOffsetMs.mockReturnValue(5.5 * HOUR);
  SoundControl.hasDndAccess.mockResolvedValue(true);
  SoundControl.getSurroundings.mockResolvedValue({ audioOutput: "speaker" });
  SoundControl.getState.mockImplementation(async () => ({ ...sound }));
  SoundControl.setMedia.mockImplementation(
    async (step) => (sound.mediaStep = step),
  );
  SoundControl.switchDndOn.mockImplementation(async () => (sound.dndOn = true));
  return { runTask, ...kotlin };
}

test("with no screen mounted, a fix delivered to the background task reaches the sound module", async () => {
  const { runTask, SoundControl } = await startProcess({ zones: [work] });

  await runTask("polling", locationsAt(work));

  expect(SoundControl.setMedia).toHaveBeenCalledWith(0);
  expect(SoundControl.switchDndOn).toHaveBeenCalledWith(true, false);
});

test("the service is in the foreground before the sound is touched", async () => {
  const { runTask, Background, SoundControl } = await startProcess({
    zones: [work],
  });

  await runTask("polling", locationsAt(work));

  expect(Background.startService.mock.invocationCallOrder[0]).toBeLessThan(
    SoundControl.setMedia.mock.invocationCallOrder[0],
  );
});

test("a wake from Kotlin reads the Wi-Fi name afresh", async () => {
  const { runTask, PhoneState, SoundControl } = await startProcess({
    zones: [{ ...work, ssids: ["WorkNet"] }],
  });
  PhoneState.isOnWifi.mockResolvedValue(true);
  require("@react-native-community/netinfo").fetch.mockResolvedValue({
    details: { ssid: "WorkNet" },
  });

  await runTask("wake");

  expect(SoundControl.switchDndOn).toHaveBeenCalled();
});

test("polling is set up once in each process, without Expo's own service", async () => {
  const { runTask } = await startProcess({ zones: [work] });

  await runTask("wake");
  await runTask("wake");

  const { calls } = require("expo-location").startLocationUpdatesAsync.mock;
  expect(calls).toMatchObject([
    ["polling", { timeInterval: 60000, distanceInterval: 0 }],
  ]);
  expect(calls[0][1]).not.toHaveProperty("foregroundService");
});

test("a battery level that is 20% as a 32-bit float starts the saver", async () => {
  const { runTask } = await startProcess({ zones: [work] });
  require("expo-battery").getPowerStateAsync.mockResolvedValue({
    batteryLevel: Math.fround(0.2),
    batteryState: 1,
  });

  await runTask("wake");

  const { Accuracy, startLocationUpdatesAsync } = require("expo-location");
  expect(startLocationUpdatesAsync.mock.lastCall[1]).toMatchObject({
    timeInterval: 300000,
    accuracy: Accuracy.Lowest,
  });
});

test("the start of a zone's hours becomes a system alarm, in Android's time zone", async () => {
  const { runTask, Background } = await startProcess({
    zones: [{ ...work, hours: WORKING_HOURS }],
  });

  await runTask("polling", locationsAt(work));

  expect(Background.checkAt).toHaveBeenLastCalledWith(
    Date.parse("2027-01-04T09:00+05:30"),
  );
});

test("the alarm notification's Stop button comes back as a press that ends the alert", async () => {
  const { runTask, Notifier } = await startProcess({ alarms: [stop] });
  await runTask("polling", locationsAt(stop));
  const button = JSON.parse(Notifier.showAlert.mock.lastCall[0]).buttons.find(
    ({ label }) => label === "Stop",
  );

  Notifier.readPresses.mockResolvedValueOnce([JSON.stringify(button)]);
  await runTask("wake");

  expect(Notifier.dismissAlert).toHaveBeenCalled();
});

test("when a maker refuses its auto-start pages, App info opens", async () => {
  const { startActivityAsync } = require("expo-intent-launcher");
  startActivityAsync.mockImplementation(async (_, { className }) => {
    if (className) throw new Error("Permission denial");
  });

  await require("~/device/android/maker").default.openAutoStart();

  expect(startActivityAsync).toHaveBeenLastCalledWith(
    "android.settings.APPLICATION_DETAILS_SETTINGS",
    { data: "package:app.hearabouts" },
  );
});
