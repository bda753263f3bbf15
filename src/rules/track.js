import { distanceM } from "./geo";
import { MINUTE, SECOND } from "./time";

// Enough legs for a steady median, and too few to be a history.
const TRACK_LENGTH = 12;
// 430 km/h: faster than any train.
const TOP_SPEED_MPS = 120;
// Slower than this is walking, or waiting at a stop.
const RIDING_MPS = 2;
// Further than anyone walks between two polls.
const STEP_M = 200;
// Longer than a train waits at a platform: the ride is over.
const LONGEST_HALT = 10 * MINUTE;
// A phone may hand out one position again for this long while it finds the next.
const REPEAT = MINUTE;

export function legBetween(from, to) {
  const seconds = (to.takenAt - from.takenAt) / SECOND;
  const metres = distanceM(from, to);
  return { from, to, seconds, metres, errorM: from.accuracy + to.accuracy };
}

export function isRiding({ metres, seconds, errorM }) {
  return metres > errorM && metres / seconds >= RIDING_MPS;
}

export function canReach(from, to) {
  const { metres, seconds, errorM } = legBetween(from, to);
  return metres - errorM <= TOP_SPEED_MPS * seconds;
}

// Waiting or walking, with the phone in view all along.
function isHalt(leg) {
  const wasFollowed = leg.to.endsHalt || leg.metres - leg.errorM <= STEP_M;
  return wasFollowed && !isRiding(leg);
}

// Adds a good fix. A halt keeps only its first and last fix, so that waiting at
// a station does not push out the ride that led there.
export function extendTrack(track, fix) {
  if (track.length === 0) return [fix];
  const leg = legBetween(track.at(-1), fix);
  if (leg.metres === 0 && leg.seconds * SECOND < REPEAT) return track;
  // The fix before agreed with this one, so it is the track that is wrong.
  if (!canReach(leg.from, fix)) return [fix];
  if (track.length === 1) return [...track, fix];

  const legBefore = legBetween(track.at(-2), leg.from);
  const both = legBetween(legBefore.from, fix);
  if (isHalt(legBefore) && isHalt(leg)) {
    const isRideOver = both.seconds * SECOND > LONGEST_HALT;
    const kept = isRideOver ? [both.from] : track.slice(0, -1);
    return [...kept, { ...fix, endsHalt: true }];
  }
  const wasStray = both.metres < legBefore.metres / 2;
  if (wasStray) return [...track.slice(0, -1), fix];
  return [...track, fix].slice(-TRACK_LENGTH);
}
