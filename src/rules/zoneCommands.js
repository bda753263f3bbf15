import { upsert } from "./collections";
import { isClearOf } from "./exit";
import { forgetFixes } from "./fixes";
import { MAX_ZONES } from "./limits";
import { changeVisit, leave, visitOf } from "./visits";
import { isOnLinkedWifi, borrowsSound } from "./zones";

// Whether an edit took away the circle or the network that the visit rested on.
function losesFooting(before, after, visit) {
  const hasMoved = after.lat !== before.lat || after.lng !== before.lng;
  const isUnlinked = before.ssids.some((ssid) => !after.ssids.includes(ssid));
  return (
    hasMoved ||
    after.radiusM < before.radiusM ||
    (visit.source === "wifi" && isUnlinked)
  );
}

function reviewVisit(world, before, after, wifi) {
  const { latestFix } = world;
  const isStillThere =
    isOnLinkedWifi(after, wifi) || (latestFix && !isClearOf(after, latestFix));
  if (losesFooting(before, after, visitOf(world, after)) && !isStillThere) {
    return leave(world, after, "edited");
  }
  // A new timer counts from now.
  return after.saveMeMinutes === before.saveMeMinutes
    ? world
    : changeVisit(world, after, { saveMeFireAt: null });
}

export function saveZone(world, { now, wifi }, values) {
  const before = world.zones.find(({ id }) => id === values.id);
  if (!before && world.zones.length >= MAX_ZONES) {
    throw new Error(`There can be at most ${MAX_ZONES} zones.`);
  }
  const zone = { createdAt: now, ...before, ...values };
  const next = { ...world, zones: upsert(world.zones, zone) };
  return visitOf(world, zone).inside
    ? reviewVisit(next, before, zone, wifi)
    : next;
}

export function deleteZone(world, facts, id) {
  const zone = world.zones.find((other) => other.id === id);
  if (!zone) return world;
  return {
    ...leave(world, zone, "deleted"),
    zones: world.zones.filter((other) => other !== zone),
  };
}

// The fixes go too, or the last one would put the phone straight back inside.
export function restoreSound(world) {
  return world.zones
    .filter(borrowsSound)
    .reduce((next, zone) => leave(next, zone, "byHand"), forgetFixes(world));
}
