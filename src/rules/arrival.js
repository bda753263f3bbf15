import { freshFix, isGood } from "./fixes";
import { contains, distanceM, nearestPassM } from "./geo";
import {
  closingMps,
  expectedArrival,
  legsOf,
  rideOf,
  vagueLegOf,
} from "./journey";
import { MINUTE, SECOND } from "./time";
import { isRiding } from "./track";

// Time to wake up, gather things and reach the door.
const WARNING = 90 * SECOND;
// Near a stop a mast's guess may be all there is, and a missed stop costs more
// than an early ring. Vaguer than this only names the town.
const RING_FIX_M = 2000;
// How long a ring that rests on one odd fix waits for a second fix to deny it.
const DOUBT = 10 * SECOND;
// Two fixes missed in a row at the approach rate.
const SIGNAL_LOST = 30 * SECOND;
// The final approach covers the last two or three stops, by distance or by time.
const APPROACH_M = 4000;
const APPROACH = 7 * MINUTE;
// Three fixes at the approach rate, which is what a pace takes.
const LEARNING_PACE = 30 * SECOND;
// After this long with no ride, fast polling would only drain the battery.
const STAYING_PUT = 3 * MINUTE;

const NEVER = { at: Infinity, reason: null };

export function isAtStop(alarm, fix) {
  return fix !== null && fix.accuracy <= RING_FIX_M && contains(alarm, fix);
}

// A halt's two ends do not show the way that was walked between them.
function crossingLeg(alarm, legs) {
  return legs.find(
    ({ from, to }) =>
      !to.endsHalt &&
      from.takenAt >= alarm.armedAt &&
      nearestPassM(alarm, from, to) <= alarm.radiusM,
  );
}

function isAboutToArrive(alarm, { lastLeg, lastFix }) {
  const reachM = (closingMps(lastLeg, alarm) * WARNING) / SECOND;
  return lastLeg.to === lastFix && distanceM(lastFix, alarm) <= reachM;
}

// A mast may stand well short of the stop that it serves.
function mayBeAboutToArrive(alarm, leg) {
  const { to: fix, seconds } = leg;
  const speed = closingMps(leg, alarm);
  if (speed <= 0 || fix.accuracy > RING_FIX_M) return false;
  // A hop from one mast to the next is too brief to give a pace.
  const reachM = seconds * SECOND < WARNING ? 0 : (speed * WARNING) / SECOND;
  return (
    distanceM(fix, alarm) - fix.accuracy <= Math.max(alarm.radiusM, reachM)
  );
}

function ringOn(fix, reason, isInDoubt) {
  return { at: fix.takenAt + (isInDoubt ? DOUBT : 0), reason, isInDoubt };
}

// When an armed alarm rings if no further fix comes, and why.
export function nextRing(alarm, { fix, legs, ride, vagueLeg }) {
  if (isAtStop(alarm, fix)) return ringOn(fix, "inside", fix.isSuspect);
  if (!alarm.ringEarly) return NEVER;

  const crossing = crossingLeg(alarm, legs);
  if (crossing) return ringOn(crossing.to, "crossed", !ride);
  if (ride && isAboutToArrive(alarm, ride)) {
    return ringOn(ride.lastFix, "closing", false);
  }

  const warnAt = expectedArrival(ride, alarm) - WARNING;
  if (warnAt < Infinity) {
    const at = Math.max(warnAt, ride.lastFix.takenAt + SIGNAL_LOST);
    return { at, reason: "signalLost" };
  }
  return vagueLeg && mayBeAboutToArrive(alarm, vagueLeg)
    ? ringOn(fix, "weakSignal", fix.isSuspect)
    : NEVER;
}

// What `nextRing` needs to know, worked out once for all alarms.
export function travelOf(world, now) {
  const legs = legsOf(world.track);
  const fix = freshFix(world, now);
  return { fix, legs, ride: rideOf(legs), vagueLeg: vagueLegOf(world, fix) };
}

export function isOnFinalApproach(alarms, world, now) {
  const { latestFix, track } = world;
  if (!latestFix) return false;
  // Until the pace is known, any stop could be two minutes away.
  if (track.length > 0 && now - track[0].takenAt < LEARNING_PACE) return true;

  const { legs, ride } = travelOf(world, now);
  const isStayingPut =
    !legs.some(isRiding) &&
    legs.some(({ seconds }) => seconds * SECOND >= STAYING_PUT);
  if (isStayingPut && isGood(latestFix)) return false;

  const lastKnown = [latestFix, ...track.slice(-1)];
  return alarms.some(
    (alarm) =>
      lastKnown.some((fix) => distanceM(fix, alarm) <= APPROACH_M) ||
      expectedArrival(ride, alarm) - now <= APPROACH,
  );
}
