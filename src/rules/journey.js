import { distanceM } from "./geo";
import { MINUTE, SECOND } from "./time";

// Slower than this is walking, or waiting at a stop.
const RIDING_MPS = 2;
// One stray fix can fake one leg, but not two that lead somewhere.
const MIN_RIDING_LEGS = 2;
// Further than fixes wander around a phone that lies still.
const MIN_RIDE_M = 500;
// About the longest that a vehicle keeps its pace without calling at a stop.
const NONSTOP_RUN = 5 * MINUTE;
// Beyond that, stops and bends add about a third to the time.
const STOPS_AND_BENDS = 1 / 3;

export const FIXES_FOR_PACE = MIN_RIDING_LEGS + 1;

// The steps between consecutive fixes in which the phone was surely riding.
export function ridingLegs(track) {
  return track
    .slice(1)
    .map((to, index) => {
      const from = track[index];
      const seconds = (to.takenAt - from.takenAt) / SECOND;
      return { from, to, seconds, metres: distanceM(from, to) };
    })
    .filter(
      ({ from, to, seconds, metres }) =>
        metres > from.accuracy + to.accuracy && metres / seconds >= RIDING_MPS,
    );
}

// The ride that a track shows, or null if it shows none.
export function rideOf(track) {
  const legs = ridingLegs(track);
  if (legs.length < MIN_RIDING_LEGS) return null;
  if (distanceM(track[0], track.at(-1)) < MIN_RIDE_M) return null;

  const speeds = legs
    .map((leg) => leg.metres / leg.seconds)
    .sort((a, b) => a - b);
  return {
    lastFix: track.at(-1),
    lastLeg: legs.at(-1),
    paceMps: speeds[Math.floor(speeds.length / 2)],
  };
}

// How fast the last leg neared a place. Negative when it led away.
export function closingMps({ lastLeg }, place) {
  const gainedM = distanceM(lastLeg.from, place) - distanceM(lastLeg.to, place);
  return gainedM / lastLeg.seconds;
}

export function expectedArrival(ride, place) {
  if (!ride || closingMps(ride, place) <= 0) return Infinity;
  const atPace = (distanceM(ride.lastFix, place) / ride.paceMps) * SECOND;
  const delay = Math.max(0, atPace - NONSTOP_RUN) * STOPS_AND_BENDS;
  return Math.round(ride.lastFix.takenAt + atPace + delay);
}
