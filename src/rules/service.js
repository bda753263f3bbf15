import { liveAlarms } from "./alarms";

export function isWatching(world) {
  return (
    world.zones.some((zone) => zone.enabled) || liveAlarms(world).length > 0
  );
}

// The one policy for when the foreground service runs.
export function needsService(world) {
  const { sound, plannedCall, call, trialAlarm } = world;
  return (
    isWatching(world) || [sound, plannedCall, call, trialAlarm].some(Boolean)
  );
}
