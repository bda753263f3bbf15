import { visitOf } from "../visits";
import { borrowsSound } from "../zones";

// The active sound zones, the winner first.
export function rankSoundZones(world) {
  const activeSince = (zone) => visitOf(world, zone).activeSince;
  return world.zones
    .filter((zone) => zone.kind === "sound" && activeSince(zone) !== null)
    .sort(
      (a, b) =>
        b.priority - a.priority ||
        activeSince(b) - activeSince(a) ||
        a.radiusM - b.radiusM,
    );
}

// "Silent" is made with Do Not Disturb, because a muted ringer mutes VIPs too.
export function usesDnd({ dnd, ringerMode }) {
  return dnd || ringerMode === "silent";
}

function realRingerMode(zone, hasDndAccess) {
  if (zone.ringerMode !== "silent") return zone.ringerMode;
  if (!hasDndAccess) return "vibrate";
  return zone.vipPass ? "normal" : null;
}

// What a zone asks of the phone, in Android's terms. Null leaves a setting be.
export function profileOf(zone, { access, settings, canControlSound }) {
  const dndRule = {
    allowStarred: zone.vipPass,
    allowRepeatCallers: settings.repeatCallers,
  };
  return {
    zoneId: zone.id,
    borrows: borrowsSound(zone),
    remindsOnly: !canControlSound,
    isQuiet: zone.ringerMode !== "normal",
    ringerMode: realRingerMode(zone, access.dnd),
    ringerVol: zone.ringerMode === "normal" ? zone.ringerVol : null,
    mediaVol: zone.mediaVol,
    dndRule: usesDnd(zone) && access.dnd ? dndRule : null,
  };
}
