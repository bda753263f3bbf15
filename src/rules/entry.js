import { blindCause } from "./access";
import { freshFix } from "./fixes";
import { contains } from "./geo";
import { MINUTE } from "./time";
import { changeVisit, enter, leave, startOfRun, visitOf } from "./visits";

// A vaguer fix could as well be in the next street.
const ENTRY_FIX_M = 100;
// 25 km/h: anyone faster is probably riding past.
const VEHICLE_SPEED_MPS = 25 / 3.6;
// A vehicle that is still inside after this long is not just crossing.
export const PASSING_WAIT = MINUTE;

export function canShowEntry(fix) {
  return fix.accuracy <= ENTRY_FIX_M;
}

export function watchForEntry(world, zone, { now, access }) {
  const fix = freshFix(world, now);
  if (!fix || !canShowEntry(fix) || blindCause(access)) return world;
  if (!contains(zone, fix)) return leave(world, zone, "moved");

  const passingSince = startOfRun(visitOf(world, zone).passingSince, fix);
  const isPassing =
    fix.speed > VEHICLE_SPEED_MPS && fix.takenAt - passingSince < PASSING_WAIT;
  return isPassing
    ? changeVisit(world, zone, { passingSince })
    : enter(world, zone, "gps", now);
}
