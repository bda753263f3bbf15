import { liveAlarms } from "./alarms";
import { visitOf } from "./presence";
import { isRefused } from "./sound/dndRule";
import { rankSoundZones } from "./sound/profile";

// The ringer as a caller would find it, which can fall short of the zone's wish.
function audibleRinger(zone, sound) {
  if (sound.profile.remindsOnly) return "untouched";
  const hasDnd = sound.profile.dndRule !== null && !isRefused(sound);
  if (isRefused(sound) || (zone.ringerMode === "silent" && !hasDnd))
    return "vibrate";
  return zone.ringerMode === "normal" && hasDnd ? "dnd" : zone.ringerMode;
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
    isRestoring: world.sound?.profile === null,
    hasSoundZones: world.zones.some(
      (zone) => zone.enabled && zone.kind === "sound",
    ),
    armedLabels: liveAlarms(world).map((alarm) => alarm.label),
  };
}
