import { freshFix, TRACK_LENGTH } from "./fixes";
import { contains, distanceM, nearestPassM } from "./geo";
import {
  closingMps,
  expectedArrival,
  FIXES_FOR_PACE,
  rideOf,
  ridingLegs,
} from "./journey";
import { MINUTE, SECOND } from "./time";

// Time to wake up, gather things and reach the door.
const WARNING = 90 * SECOND;
// Near a stop a mast's guess may be all there is, and a missed stop costs more
// than an early ring. Vaguer than this only names the town.
const RING_FIX_M = 2000;
// How long a jump into the radius waits for a second fix to deny it.
const JUMP_WAIT = 10 * SECOND;
// Three fixes missed in a row at the approach rate.
const SIGNAL_LOST = 45 * SECOND;
// The final approach covers the last two or three stops, by distance or by time.
const APPROACH_M = 4000;
const APPROACH = 7 * MINUTE;

const NEVER = { at: Infinity, reason: null };

export function isAtStop(alarm, fix) {
  return fix !== null && fix.accuracy <= RING_FIX_M && contains(alarm, fix);
}

function hasCrossed(alarm, track) {
  const [from, to] = track.slice(-2);
  if (!to || from.takenAt < alarm.armedAt) return false;
  return nearestPassM(alarm, from, to) <= alarm.radiusM;
}

function isAboutToArrive(alarm, ride) {
  const isMoving = ride.lastLeg.to === ride.lastFix;
  const reachM = (closingMps(ride, alarm) * WARNING) / SECOND;
  return isMoving && distanceM(ride.lastFix, alarm) <= reachM;
}

// When an armed alarm rings if no further fix comes, and why.
export function nextRing(alarm, { fix, track, ride }) {
  if (isAtStop(alarm, fix)) {
    return { at: fix.takenAt + (fix.jumped ? JUMP_WAIT : 0), reason: "inside" };
  }
  if (!alarm.ringEarly) return NEVER;
  if (hasCrossed(alarm, track))
    return { at: track.at(-1).takenAt, reason: "crossed" };
  if (!ride) return NEVER;
  if (isAboutToArrive(alarm, ride))
    return { at: ride.lastFix.takenAt, reason: "closing" };

  const at = Math.max(
    expectedArrival(ride, alarm) - WARNING,
    ride.lastFix.takenAt + SIGNAL_LOST,
  );
  return { at, reason: "signalLost" };
}

// What `nextRing` needs to know, worked out once for all alarms.
export function travelOf(world, now) {
  return {
    fix: freshFix(world, now),
    track: world.track,
    ride: rideOf(world.track),
  };
}

export function isOnFinalApproach(alarms, { latestFix, track }, now) {
  if (!latestFix) return false;
  const hasSignal = track.at(-1)?.takenAt === latestFix.takenAt;
  // Until the pace is known, any stop could be two minutes away.
  if (hasSignal && track.length < FIXES_FOR_PACE) return true;
  const isStayingPut =
    track.length === TRACK_LENGTH && ridingLegs(track).length === 0;
  if (hasSignal && isStayingPut) return false;

  const ride = rideOf(track);
  const lastKnown = [latestFix, ...track.slice(-1)];
  return alarms.some(
    (alarm) =>
      lastKnown.some((fix) => distanceM(fix, alarm) <= APPROACH_M) ||
      expectedArrival(ride, alarm) - now <= APPROACH,
  );
}
