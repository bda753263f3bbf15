import { distanceM } from "./geo";
import { MINUTE } from "./time";
import { canReach, extendTrack } from "./track";

// The system can hand over a fix that it has held since before a reboot.
export const FIX_LIFETIME = 5 * MINUTE;
// Vaguer than this is a cell mast's guess, which cannot place the phone.
const GOOD_FIX_M = 200;
// Further than any train goes between two polls.
const LEAP_M = 10000;

export function isGood(fix) {
  return fix.accuracy <= GOOD_FIX_M;
}

export function freshFix({ latestFix }, now) {
  return latestFix && now - latestFix.takenAt <= FIX_LIFETIME
    ? latestFix
    : null;
}

// Underground, a phone repeats its last position with a growing error.
function isFrozen(fix, previous) {
  return (
    fix.lat === previous?.lat &&
    fix.lng === previous.lng &&
    fix.accuracy > previous.accuracy
  );
}

function isSurprising(fix, previous) {
  if (!previous) return false;
  return (
    distanceM(previous, fix) > LEAP_M || (isGood(previous) && !isGood(fix))
  );
}

export function acceptFix(world, reported, now) {
  const { latestFix, track } = world;
  const fix = { ...reported, takenAt: Math.min(reported.takenAt, now) };
  const isNewer = !latestFix || fix.takenAt > latestFix.takenAt;
  if (!isNewer || now - fix.takenAt > FIX_LIFETIME) return world;

  const known = [latestFix, track.at(-1)].filter(Boolean);
  const hasJumped =
    known.length > 0 && !known.some((from) => canReach(from, fix));

  const joinsTrack = isGood(fix) && !hasJumped && !isFrozen(fix, latestFix);
  return {
    ...world,
    latestFix: { ...fix, isSuspect: hasJumped || isSurprising(fix, latestFix) },
    track: joinsTrack ? extendTrack(track, fix) : track,
    vagueStart:
      joinsTrack || track.length > 0 ? null : (world.vagueStart ?? fix),
  };
}

export function forgetRide(world) {
  return { ...world, track: [], vagueStart: null };
}

export function forgetFixes(world) {
  return { ...forgetRide(world), latestFix: null, fixAskedAt: null };
}
