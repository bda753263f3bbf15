import { without } from "~/rules/collections";

import { createAccess, readWifi } from "./access";
import { shownRingerMode } from "./audio";
import createBackgroundParts from "./background";
import { createStars, REGION } from "./contacts";
import { createLocation } from "./location";
import createSoundControl from "./soundControl";
import { version } from "../../package.json";

// What is left on an iPhone, so that a call to anything else fails here too.
function asIphone(device) {
  const { playAlarm, previewAlarm, stopAlarm } = device.sound;
  return {
    ...without(device, "maker", "stars"),
    abilities: {
      canControlSound: false,
      runsOwnService: false,
      geofenceLimit: 20,
    },
    background: without(device.background, "start", "stop"),
    sound: { playAlarm, previewAlarm, stopAlarm },
  };
}

function createOfflineMaps(state) {
  return {
    async download({ id }, onProgress) {
      if (!state.online) throw new Error("No connection");
      onProgress(0.5);
      state.mapPacks.push({ id, bytes: 12_400_000, isComplete: true });
    },
    list: async () => [...state.mapPacks],
    async remove(id) {
      state.mapPacks = state.mapPacks.filter((pack) => pack.id !== id);
    },
  };
}

// The simulated phone as the app sees it. `user` stands in for the person who
// holds it, and `observe` reports a value now and whenever it changes.
export default function createDevice(state, { user, observe, onWake }) {
  const device = {
    abilities: {
      canControlSound: true,
      runsOwnService: true,
      geofenceLimit: 100,
    },
    onWake,
    clock: { now: () => state.now, timeZone: () => state.timeZone },
    locale: {
      languageTag: () => "en-US",
      region: () => REGION,
      uses24HourClock: () => state.uses24HourClock,
    },
    app: {
      version,
      isInFront: () => state.inFront,
      holdBackButton() {
        state.isBackHeld = true;
        return () => {
          state.isBackHeld = false;
        };
      },
    },
    access: createAccess(state, (page) => user.seePage(page)),
    system: {
      read: async () => ({
        audioOutput: state.output,
        inCall: state.inCall,
        isRingerNormal: shownRingerMode(state) === "normal",
        alarmsBlocked: state.userDnd === "total",
        restartedAt: state.restartedAt,
      }),
    },
    wifi: { read: async () => readWifi(state) },
    network: {
      watchOnline: (listener) => observe(() => state.online, listener),
    },
    battery: { read: async () => ({ ...state.battery }) },
    location: createLocation(state, observe),
    sound: {
      ...createSoundControl(state),
      previewAlarm: async (sound) => user.hearPreview(sound),
    },
    contacts: { pick: () => user.pickContact() },
    stars: createStars(state),
    maker: {
      name: () => state.maker,
      openAutoStart: async () => user.seePage("autoStart"),
    },
    offlineMaps: createOfflineMaps(state),
    ...createBackgroundParts(state),
  };
  return state.platform === "ios" ? asIphone(device) : device;
}
