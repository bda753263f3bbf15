import { canTakeFixesInBackground } from "./access";
import { liveAlarms } from "./alarms";
import { distanceM } from "./geo";

// The system misses crossings of anything smaller.
const MIN_GEOFENCE_M = 150;

// The circles for the system to watch as a backup: armed alarms first, then
// the nearest zones.
export function geofencesFor(world, { access, geofenceLimit }) {
  if (!canTakeFixesInBackground(access)) return [];

  const { latestFix } = world;
  const nearestZones = world.zones
    .filter((zone) => zone.enabled)
    .map((zone) => ({
      zone,
      awayM: latestFix ? distanceM(zone, latestFix) - zone.radiusM : 0,
    }))
    .sort((a, b) => a.awayM - b.awayM)
    .map(({ zone }) => zone);

  return (
    [...liveAlarms(world), ...nearestZones]
      .slice(0, geofenceLimit)
      .map(({ id, lat, lng, radiusM }) => ({
        id,
        lat,
        lng,
        radiusM: Math.max(radiusM, MIN_GEOFENCE_M),
      }))
      // In a fixed order, so that moving about does not look like a new set.
      .sort((a, b) => (a.id < b.id ? -1 : 1))
  );
}
