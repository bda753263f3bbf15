import { isGood } from "./fixes";
import { distanceM } from "./geo";
import { MINUTE, SECOND } from "./time";
import { isRiding, legBetween } from "./track";

// One stray fix can fake one leg, but not two that lead somewhere.
const MIN_RIDING_LEGS = 2;
// Further than fixes wander around a phone that lies still.
const MIN_RIDE_M = 500;
// About the longest that a stopping service keeps its pace.
const NONSTOP_RUN = 5 * MINUTE;
// Beyond that, its stops add about a third to the time.
const ADDED_BY_STOPS = 1 / 3;
// A leg with a stop in it falls below this share of the fastest.
const STEADY_SHARE = 0.75;
// A vague fix can be out by twice its stated error.
const VAGUE_ERRORS = 2;

export function legsOf(track) {
  return track.slice(1).map((to, index) => legBetween(track[index], to));
}

// The ride that a track's legs show, or null if they show none.
export function rideOf(allLegs) {
  const legs = allLegs.filter(isRiding);
  if (legs.length < MIN_RIDING_LEGS) return null;
  const whole = legBetween(legs[0].from, allLegs.at(-1).to);
  if (whole.metres < MIN_RIDE_M) return null;

  const speeds = legs
    .map((leg) => leg.metres / leg.seconds)
    .sort((a, b) => a - b);
  const isSteady =
    legs.length === allLegs.length && speeds[0] >= speeds.at(-1) * STEADY_SHARE;
  return {
    whole,
    isExpress: isSteady && whole.seconds * SECOND >= NONSTOP_RUN,
    lastFix: whole.to,
    lastLeg: legs.at(-1),
    paceMps: speeds[Math.floor(speeds.length / 2)],
  };
}

// The way from the last good fix to a vague one, or null if the phone may not have moved.
export function vagueLegOf({ track, vagueStart }, fix) {
  const from = track.at(-1) ?? vagueStart;
  if (!from || !fix || isGood(fix)) return null;
  const leg = legBetween(from, fix);
  return leg.metres > leg.errorM * VAGUE_ERRORS ? leg : null;
}

// How fast a leg neared a place. Negative when it led away.
export function closingMps({ from, to, seconds }, place) {
  return (distanceM(from, place) - distanceM(to, place)) / seconds;
}

export function expectedArrival(ride, place) {
  if (!ride) return Infinity;
  const { whole, lastFix, lastLeg, paceMps, isExpress } = ride;
  // One bend does not mean that the ride leads away.
  if (closingMps(lastLeg, place) <= 0 && closingMps(whole, place) <= 0) {
    return Infinity;
  }

  const atPace = (distanceM(lastFix, place) / paceMps) * SECOND;
  const forStops = isExpress
    ? 0
    : Math.max(0, atPace - NONSTOP_RUN) * ADDED_BY_STOPS;
  return Math.round(lastFix.takenAt + atPace + forStops);
}
