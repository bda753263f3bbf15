import { contains } from "~/rules/geo";
import { MINUTE, SECOND } from "~/rules/time";

const SINGLE_FIX_DELAY = SECOND;
// Android reports a crossing two or three minutes after it happens.
const GEOFENCE_DELAY = 3 * MINUTE;
const APPROXIMATE_ACCURACY_M = 2000;

function mayLocate({ access, inFront }) {
  const isAllowed = access.location && (access.backgroundLocation || inFront);
  return isAllowed && access.locationOn && access.playServices;
}

export function presentFix(state) {
  if (!state.position || !mayLocate(state)) return null;
  const { lat, lng, accuracy, speed = null } = state.position;
  return {
    lat,
    lng,
    accuracy: state.access.preciseLocation ? accuracy : APPROXIMATE_ACCURACY_M,
    speed,
    takenAt: state.now,
  };
}

function pollDueAt({ sampling, lastFixAt, now }) {
  if (!sampling) return Infinity;
  return lastFixAt === null ? now : lastFixAt + sampling.intervalS * SECOND;
}

export function isFixWanted(state) {
  return state.fixAskedAt !== null || pollDueAt(state) <= state.now;
}

export function nextFixAt(state) {
  if (!presentFix(state)) return null;
  return Math.min(
    pollDueAt(state),
    (state.fixAskedAt ?? Infinity) + SINGLE_FIX_DELAY,
  );
}

export function noteGeofenceCrossing(state, to) {
  const from = state.position;
  if (!from || !to) return;
  if (
    state.geofences.some(
      (fence) => contains(fence, from) !== contains(fence, to),
    )
  ) {
    state.geofenceEventAt ??= state.now + GEOFENCE_DELAY;
  }
}

export function createLocation(state, observe) {
  return {
    async setSampling(sampling) {
      state.sampling = sampling;
    },
    async setGeofences(geofences) {
      state.geofences = geofences;
    },
    async requestFix() {
      state.fixAskedAt ??= state.now;
    },
    current: async () => presentFix(state),
    follow: (listener) =>
      observe(
        () => presentFix(state) && state.position,
        (position) => position && listener(presentFix(state)),
      ),
  };
}
