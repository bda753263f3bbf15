// A Monday, at eight in the morning on the simulated phone's clock.
const MONDAY_MORNING = Date.parse("2027-01-04T08:00:00+01:00");

const ALL_ACCESS = {
  location: true,
  preciseLocation: true,
  backgroundLocation: true,
  locationOn: true,
  playServices: true,
  notifications: true,
  dnd: true,
  contacts: true,
  exactAlarms: true,
  fullScreen: true,
  batteryExempt: true,
  keptWhenUnused: true,
};

export const FRESH_INSTALL_ACCESS = {
  ...Object.fromEntries(Object.keys(ALL_ACCESS).map((name) => [name, false])),
  locationOn: true,
  playServices: true,
  fullScreen: true,
};

// What dies with the app's process.
export function processState() {
  return {
    memory: {},
    service: null,
    player: null,
    fixAskedAt: null,
    isBackHeld: false,
  };
}

// What a reboot clears as well.
export function bootState() {
  return {
    dndRule: null,
    sampling: null,
    geofences: [],
    geofenceEventAt: null,
    checkAt: null,
    ring: null,
    heartbeatAt: null,
    alert: null,
    notices: {},
  };
}

// The whole phone is this one object, so it can be saved as JSON.
export default function initialState(now = MONDAY_MORNING) {
  return {
    now,
    timeZone: "Europe/Berlin",
    uses24HourClock: true,
    platform: "android",
    maker: "Google",
    restartedAt: now,
    inFront: false,
    access: { ...ALL_ACCESS },
    // What the user says no to when asked.
    refuses: [],
    position: null,
    lastFixAt: null,
    wifi: null,
    online: true,
    battery: { percent: 100, charging: false },
    ringerMode: "normal",
    ringerStep: 7,
    mediaSteps: { speaker: 5, wired: 5, bluetooth: 5 },
    alarmStep: 6,
    savedAlarmStep: null,
    output: "speaker",
    // "priority" lets alarms through, and "total" does not.
    userDnd: null,
    ignoresVolumeWrites: false,
    hasDndRules: true,
    inCall: false,
    contacts: [],
    wantedService: null,
    presses: [],
    mapPacks: [],
    ...bootState(),
    ...processState(),
  };
}
