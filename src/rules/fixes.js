import { distanceM } from "./geo";
import { MINUTE, SECOND } from "./time";

// The system can hand over a fix that it has held since before a reboot.
export const FIX_LIFETIME = 5 * MINUTE;
// Vaguer than this is a cell mast's guess, which cannot place the phone.
const GOOD_FIX_M = 200;
// 430 km/h: faster than any train.
const TOP_SPEED_MPS = 120;
// Three minutes at the approach rate, so the pace outlasts a station stop.
export const TRACK_LENGTH = 12;

export function isGood(fix) {
  return fix.accuracy <= GOOD_FIX_M;
}

export function freshFix({ latestFix }, now) {
  return latestFix && now - latestFix.takenAt <= FIX_LIFETIME
    ? latestFix
    : null;
}

function canReach(from, to) {
  const metres = distanceM(from, to) - from.accuracy - to.accuracy;
  return metres <= (TOP_SPEED_MPS * (to.takenAt - from.takenAt)) / SECOND;
}

// Underground, a phone repeats its last position with a growing error.
function isFrozen(fix, previous) {
  return (
    fix.lat === previous?.lat &&
    fix.lng === previous.lng &&
    fix.accuracy > previous.accuracy
  );
}

function extendTrack({ track, latestFix }, fix) {
  if (fix.jumped || !isGood(fix) || isFrozen(fix, latestFix)) return track;
  // Two fixes agree with each other and not with the track: the track is wrong.
  if (track.length > 0 && !canReach(track.at(-1), fix)) return [fix];
  return [...track, fix].slice(-TRACK_LENGTH);
}

export function acceptFix(world, reported, now) {
  const takenAt = Math.min(reported.takenAt, now);
  const isNewer = !world.latestFix || takenAt > world.latestFix.takenAt;
  if (!isNewer || now - takenAt > FIX_LIFETIME) return world;

  const stamped = { ...reported, takenAt };
  const known = [world.latestFix, world.track.at(-1)].filter(Boolean);
  const jumped =
    known.length > 0 && !known.some((from) => canReach(from, stamped));
  const fix = { ...stamped, jumped };
  return { ...world, latestFix: fix, track: extendTrack(world, fix) };
}

export function forgetFixes(world) {
  return { ...world, latestFix: null, track: [], fixAskedAt: null };
}
