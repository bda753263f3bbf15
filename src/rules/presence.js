import { watchForEntry } from "./entry";
import { watchForExit } from "./exit";
import { confirmInside, enter, leave, visitOf } from "./visits";
import { isOnLinkedWifi } from "./zones";

function watchZone(world, zone, facts) {
  if (!zone.enabled) return leave(world, zone, "switchedOff");
  const { inside } = visitOf(world, zone);
  if (isOnLinkedWifi(zone, facts.wifi)) {
    return inside
      ? confirmInside(world, zone, "wifi")
      : enter(world, zone, "wifi", facts.now);
  }
  return inside
    ? watchForExit(world, zone, facts)
    : watchForEntry(world, zone, facts);
}

export function updatePresence(world, facts) {
  return world.zones.reduce(
    (next, zone) => watchZone(next, zone, facts),
    world,
  );
}
