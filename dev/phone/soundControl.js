import { isDndOn, setRingerStep, shownRingerMode, VOLUME_STEPS } from "./audio";

// SoundControl with Android's traps left in, so that what would fail on a phone
// fails here.
export default function createSoundControl(state) {
  // Android 17 drops these calls, with no error, unless the app is in view or
  // runs a foreground service.
  const isHeeded = () => state.inFront || state.service !== null;
  const takesWrites = () => isHeeded() && !state.ignoresVolumeWrites;

  function requireDndAccess() {
    if (!state.access.dnd) {
      throw new Error("Not allowed to change Do Not Disturb state");
    }
  }

  return {
    hasDndAccess: async () => state.access.dnd,

    getState: async () => ({
      ringerMode: shownRingerMode(state),
      ringerStep: shownRingerMode(state) === "normal" ? state.ringerStep : 0,
      ringerMax: VOLUME_STEPS,
      mediaStep: state.mediaSteps[state.output],
      mediaMax: VOLUME_STEPS,
      output: state.output,
      dndOn: isDndOn(state),
    }),

    async setRinger(mode, step) {
      if (mode === "silent" || shownRingerMode(state) === "silent") {
        requireDndAccess();
      }
      if (!takesWrites()) return;
      // The ringer and Do Not Disturb are tied: each request moves both.
      if (mode === "silent") {
        state.userDnd = "priority";
        return;
      }
      Object.assign(state, { ringerMode: mode, userDnd: null, dndRule: null });
      if (step !== null) setRingerStep(state, step);
    },

    async setMedia(step) {
      if (takesWrites() && state.userDnd !== "total") {
        state.mediaSteps[state.output] = step;
      }
    },

    async setDnd(on, allowStarred, allowRepeatCallers) {
      if (on) requireDndAccess();
      if (on && !state.hasDndRules) {
        throw new Error("This phone has no Do Not Disturb rules");
      }
      state.dndRule = on ? { allowStarred, allowRepeatCallers } : null;
    },

    async removeDndRules() {
      state.dndRule = null;
    },

    async playAlarm(sound, { volume, length }) {
      if (!isHeeded()) return;
      state.savedAlarmStep ??= state.alarmStep;
      state.alarmStep = (VOLUME_STEPS * volume) / 100;
      state.player = { sound, output: "speaker", endsAt: state.now + length };
    },

    stopAlarm: async () => stopPlayer(state),
  };
}

export function stopPlayer(state) {
  state.player = null;
  state.alarmStep = state.savedAlarmStep ?? state.alarmStep;
  state.savedAlarmStep = null;
}
