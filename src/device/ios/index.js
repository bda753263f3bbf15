import { fetch as readNetwork } from "@react-native-community/netinfo";
import { Linking } from "react-native";

import createNotifications from "./notifications";
import createPlayer from "./player";
import createPresses from "./presses";

// Android's switches, which an iPhone does not have and so never lacks.
const NOT_NEEDED = {
  dnd: true,
  playServices: true,
  exactAlarms: true,
  fullScreen: true,
  batteryExempt: true,
  keptWhenUnused: true,
};
// iOS does not tell an app these things.
const ASSUMED_SYSTEM = {
  audioOutput: "speaker",
  inCall: false,
  alarmsBlocked: false,
  restartedAt: 0,
};

// iOS has no system alarm that runs code. A timer works while location keeps
// the app running, and a scheduled notification rings when it does not.
function createTimer(wake) {
  let timer;
  return function wakeAt(time) {
    clearTimeout(timer);
    if (time) timer = setTimeout(() => wake(), time - Date.now());
  };
}

export default function createIos(wake) {
  const { scheduleAlert, ...notificationParts } = createNotifications();
  const wakeToRingAt = createTimer(wake);

  return {
    backgroundTasks: {},
    isOnWifi: async () => (await readNetwork()).type === "wifi",
    lookupKeyOf: (contactId) => contactId,
    openSettings: () => Linking.openSettings(),
    readAccess: () => NOT_NEEDED,
    timeZone: () => "system",

    parts: {
      ...notificationParts,
      abilities: {
        canControlSound: false,
        runsOwnService: false,
        geofenceLimit: 20,
      },
      background: {
        checkAt: createTimer(wake),
        ringAt(alert) {
          wakeToRingAt(alert?.at);
          return scheduleAlert(alert);
        },
      },
      presses: createPresses(wake),
      processMemory: new Map(),
      sound: createPlayer(),
      system: { read: () => ASSUMED_SYSTEM },
    },
  };
}
