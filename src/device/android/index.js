import { isBatteryOptimizationEnabledAsync } from "expo-battery";

import { SECOND } from "~/rules/time";

import maker from "./maker";
import notificationParts from "./notifications";
import { openSettings } from "./settingsPages";
import sound from "./sound";
import SystemZone from "./SystemZone";
import {
  Background,
  PhoneState,
  SoundControl,
} from "../../../modules/phone-control";

const WAKE_TASK = "wake";
// Enough to finish a wake that no task holds the processor awake for.
const WAKE_LENGTH = 5 * SECOND;

async function readAccess() {
  const [access, dnd, isOptimised] = await Promise.all([
    PhoneState.readAccess(),
    sound.hasDndAccess(),
    isBatteryOptimizationEnabledAsync(),
  ]);
  return { ...access, dnd, batteryExempt: !isOptimised };
}

async function readSystem() {
  const [surroundings, restartedAt] = await Promise.all([
    SoundControl.getSurroundings(),
    PhoneState.restartedAt(),
  ]);
  return { ...surroundings, restartedAt };
}

export default function createAndroid(wake) {
  Background.listen(WAKE_TASK).catch((error) =>
    wake({ failure: { part: "service", error } }),
  );

  return {
    backgroundTasks: { [WAKE_TASK]: () => wake() },
    isOnWifi: () => PhoneState.isOnWifi(),
    lookupKeyOf: (contactId) => SoundControl.lookupKeyOf(contactId),
    openSettings,
    readAccess,
    stayAwake: () => Background.stayAwake(WAKE_LENGTH),
    timeZone: () => new SystemZone(),

    parts: {
      ...notificationParts,
      abilities: {
        canControlSound: true,
        runsOwnService: true,
        geofenceLimit: 100,
      },
      background: {
        start: (status) => Background.startService(JSON.stringify(status)),
        stop: () => Background.stopService(),
        checkAt: (time) => Background.checkAt(time),
        ringAt: (alert) => Background.ringAt(alert?.at ?? null),
      },
      maker,
      processMemory: {
        get: (name) => Background.recall(name),
        set: (name, text) => Background.remember(name, text),
      },
      sound,
      stars: {
        isStarred: (lookupKey) => SoundControl.isStarred(lookupKey),
        setStarred: (lookupKey, starred) =>
          SoundControl.setStarred(lookupKey, starred),
      },
      system: { read: readSystem },
    },
  };
}
