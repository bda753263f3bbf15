import { HEARTBEAT } from "./background";
import { bootState, processState } from "./initialState";
import { nextFixAt, presentFix } from "./location";
import { stopPlayer } from "./soundControl";

// The phone's operating system: it keeps time, and starts, wakes and kills the app.
export default function createSystem(state, { onChange }) {
  let startApp = null;
  let wakeApp = null;
  const counts = { fixes: 0 };

  async function wake(input = {}) {
    await wakeApp?.(input);
    await onChange();
  }

  // Only a running service or an open app hears of changes around the phone.
  async function broadcast() {
    await (state.service || state.inFront ? wake() : onChange());
  }

  function deliverFix(fix) {
    counts.fixes += 1;
    Object.assign(state, { lastFixAt: state.now, fixAskedAt: null });
    return wake({ fixes: [fix] });
  }

  function fire(changes, input) {
    Object.assign(state, changes);
    return wake(input);
  }

  // Of those due at one instant, the first in this list goes first.
  const comingEvents = () => [
    { at: nextFixAt(state), run: () => deliverFix(presentFix(state)) },
    {
      at: state.geofenceEventAt,
      run: () => fire({ geofenceEventAt: null }, { promptsFix: true }),
    },
    { at: state.ring?.at, run: () => fire({ ring: null }) },
    { at: state.checkAt, run: () => fire({ checkAt: null }) },
    {
      at: state.heartbeatAt,
      run: () => fire({ heartbeatAt: state.now + HEARTBEAT }),
    },
    { at: state.player?.endsAt, run: () => stopPlayer(state) },
  ];

  function nextEvent() {
    return comingEvents()
      .map(({ at, run }) => ({ at: Math.max(at ?? Infinity, state.now), run }))
      .reduce((first, event) => (event.at < first.at ? event : first));
  }

  // Runs all that is due before `time`, and leaves the clock there.
  async function runUntil(time) {
    for (let event = nextEvent(); event.at < time; event = nextEvent()) {
      state.now = event.at;
      await event.run();
    }
    state.now = Math.max(state.now, time);
  }

  async function runDue() {
    for (let event = nextEvent(); event.at <= state.now; event = nextEvent()) {
      await event.run();
    }
    await onChange();
  }

  function kill() {
    wakeApp = null;
    Object.assign(state, processState());
    if (!state.sampling?.inBackground) state.sampling = null;
  }

  function shutDown() {
    kill();
    // Even here a reboot comes strictly after all that went before it.
    state.now += 1;
    Object.assign(state, bootState(), { restartedAt: state.now });
  }

  // The service is sticky, and a receiver starts it after a reboot.
  async function launch() {
    startApp();
    state.service = state.wantedService;
    if (state.service) state.heartbeatAt = state.now + HEARTBEAT;
    await broadcast();
  }

  return {
    counts,
    wake,
    broadcast,
    deliverFix,
    runUntil,
    runDue,
    kill,
    shutDown,
    launch,
    install(start) {
      startApp = start;
      return launch();
    },
    onWake(listener) {
      wakeApp = listener;
    },
  };
}
