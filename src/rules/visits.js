import { without } from "./collections";
import { MINUTE } from "./time";
import { withEvent } from "./world";
import { zoneEvent } from "./zones";

// Two polls at the slowest rate. Fixes further apart are about different events.
const SAME_EVENT = 11 * MINUTE;

const OUTSIDE = {
  inside: false,
  source: null,
  enteredAt: null,
  // When the zone took effect: later than the entry if it waited for its hours.
  activeSince: null,
  // The first fix inside at vehicle speed.
  passingSince: null,
  // The first fix outside, not yet confirmed.
  leavingSince: null,
  // The first of a run of vague fixes that are all far away.
  vaguelyAwaySince: null,
  wifiLostAt: null,
  saveMeFireAt: null,
  saveMeFired: false,
};

export function visitOf(world, zone) {
  return world.visits[zone.id] ?? OUTSIDE;
}

export function zonesInside(world) {
  return world.zones.filter((zone) => visitOf(world, zone).inside);
}

export function changeVisit(world, zone, changes) {
  const before = visitOf(world, zone);
  if (Object.keys(changes).every((field) => changes[field] === before[field])) {
    return world;
  }
  const visit = { ...before, ...changes };
  return { ...world, visits: { ...world.visits, [zone.id]: visit } };
}

export function enter(world, zone, source, now) {
  const visit = { ...OUTSIDE, inside: true, source, enteredAt: now };
  return withEvent(
    changeVisit(world, zone, visit),
    zoneEvent("entered", zone, { source }),
  );
}

export function confirmInside(world, zone, source) {
  return changeVisit(world, zone, {
    source,
    leavingSince: null,
    vaguelyAwaySince: null,
    wifiLostAt: null,
  });
}

export function leave(world, zone, cause) {
  if (!(zone.id in world.visits)) return world;
  const next = { ...world, visits: without(world.visits, zone.id) };
  return visitOf(world, zone).inside
    ? withEvent(next, zoneEvent("left", zone, { cause }))
    : next;
}

// When the run of like fixes began: at `since` if this fix continues it, or else at this fix.
export function startOfRun(since, { takenAt }) {
  const continues =
    since !== null && since <= takenAt && takenAt - since <= SAME_EVENT;
  return continues ? since : takenAt;
}
