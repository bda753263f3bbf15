import { distanceM, fromOffset, toOffset } from "~/rules/geo";
import { MINUTE, SECOND } from "~/rules/time";

import { setAccess } from "./access";
import { callOutcome, changeByHand, heardAlarm, shownSound } from "./audio";
import { addContact } from "./contacts";
import createDevice from "./device";
import initialState from "./initialState";
import { isFixWanted, noteGeofenceCrossing } from "./location";
import { stopPlayer } from "./soundControl";
import createSystem from "./system";

const REPEAT_CALLER_WINDOW = 15 * MINUTE;
// One poll, and the fix that confirms an exit.
const TIME_TO_NOTICE = 80 * SECOND;

// A phone on a virtual clock. The app gets `device`; whoever holds the phone
// uses the rest. It imports no React Native, so it runs anywhere.
export default function createSimulatedPhone({
  state = initialState(),
  sendsGeofenceEvents = true,
} = {}) {
  const listeners = new Set();
  const lastCallAt = new Map();
  // A test or the dev panel replaces these to play the user's part.
  const user = {
    pickContact: async () => null,
    seePage() {},
    hearPreview() {},
  };
  const system = createSystem(state, {
    onChange: () => Promise.all([...listeners].map((listener) => listener())),
  });

  function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  function observe(read, listener) {
    let value = read();
    listener(value);
    return subscribe(() => {
      if (read() === value) return;
      value = read();
      listener(value);
    });
  }

  function change(changes) {
    Object.assign(state, changes);
    return system.broadcast();
  }

  async function wait(length) {
    await system.runUntil(state.now + length);
    await system.runDue();
  }

  function setPosition(place) {
    const position = place && {
      lat: place.lat,
      lng: place.lng,
      accuracy: place.accuracy ?? 10,
      speed: place.speed,
    };
    if (sendsGeofenceEvents) noteGeofenceCrossing(state, position);
    state.position = position;
  }

  // Travels in a straight line, and stops short if something starts to ring.
  async function rideTo(place, speed) {
    const from = state.position;
    const { east, north } = toOffset(from, place);
    const seconds = Math.ceil(distanceM(from, place) / speed);
    for (let second = 1; second <= seconds && !state.player; second += 1) {
      const share = second / seconds;
      setPosition({
        ...fromOffset(from, { east: east * share, north: north * share }),
        speed,
      });
      await wait(SECOND);
    }
  }

  const notifications = () =>
    [state.alert, state.service, ...Object.values(state.notices)].filter(
      Boolean,
    );

  return {
    state,
    user,
    counts: system.counts,
    device: createDevice(state, { user, observe, onWake: system.onWake }),
    subscribe,

    get sound() {
      return shownSound(state);
    },
    get playing() {
      return heardAlarm(state);
    },
    get notifications() {
      return notifications();
    },

    // `start` runs each time that the app's process does.
    install: system.install,
    kill: system.kill,
    launch: system.launch,
    restartApp() {
      system.kill();
      return system.launch();
    },
    reboot() {
      system.shutDown();
      return system.launch();
    },

    wait,
    runUntil: system.runUntil,
    setPosition,
    rideTo,
    async goTo(place) {
      setPosition(place);
      await wait(TIME_TO_NOTICE);
    },
    isFixWanted: () => isFixWanted(state),
    deliverFix: ({
      lat,
      lng,
      accuracy = 10,
      speed = null,
      takenAt = state.now,
    }) => system.deliverFix({ lat, lng, accuracy, speed, takenAt }),

    announceChange: system.broadcast,
    // Changes any part of the state, and tells the app if it is listening.
    change,
    joinWifi: (wifi) => change({ wifi }),
    setAccess(changes) {
      setAccess(state, changes);
      return system.broadcast();
    },
    setSoundByHand(changes) {
      changeByHand(state, changes);
      return system.broadcast();
    },

    addContact: (contact) => addContact(state, contact),
    receiveCall(number) {
      const isRepeat =
        state.now - lastCallAt.get(number) <= REPEAT_CALLER_WINDOW;
      lastCallAt.set(number, state.now);
      return callOutcome(state, { number, isRepeat });
    },

    // Presses a button on one of the app's notifications.
    press(label) {
      const button = notifications()
        .flatMap((each) => each.buttons ?? [])
        .find((each) => each.label === label);
      if (!button) throw new Error(`No notification has a "${label}" button`);
      if (state.alert?.buttons.includes(button)) stopPlayer(state);
      state.presses.push({
        command: button.command,
        argument: button.argument,
      });
      return system.wake();
    },
  };
}
