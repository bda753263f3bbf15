import { liveAlarms } from "./alarms";
import { isWatching } from "./service";
import { isRefused } from "./sound/dndRule";
import { failedTasks } from "./sound/outcome";
import { rankSoundZones } from "./sound/profile";
import { visitOf } from "./visits";

// The ringer as a caller would find it, which can fall short of the zone's wish.
function audibleRinger(zone, sound) {
  if (sound.profile.remindsOnly) return "untouched";
  const hasDnd = sound.profile.dndRule !== null && !isRefused(sound);
  if (isRefused(sound) || (zone.ringerMode === "silent" && !hasDnd)) {
    return "vibrate";
  }
  return zone.ringerMode === "normal" && hasDnd ? "dnd" : zone.ringerMode;
}

// A level that waits for headphones is worth a headline only if it is all that is left.
function isRestoring(world) {
  if (world.sound?.profile !== null) return false;
  return (
    "ringerMode" in world.sound.owed ||
    failedTasks(world.sound).length > 0 ||
    !isWatching(world)
  );
}

// What is in force and why, for the "Right now" card and the quiet notification.
export function situationOf(world) {
  const [winner, ...outranked] = world.pause ? [] : rankSoundZones(world);
  const inForce = winner && {
    zone: winner,
    ringer: audibleRinger(winner, world.sound),
    since: visitOf(world, winner).activeSince,
    source: visitOf(world, winner).source,
  };
  return {
    inForce: inForce ?? null,
    outranked,
    pause: world.pause,
    isRestoring: isRestoring(world),
    hasSoundZones: world.zones.some(
      (zone) => zone.enabled && zone.kind === "sound",
    ),
    armedLabels: liveAlarms(world).map((alarm) => alarm.label),
  };
}
