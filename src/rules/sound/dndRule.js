import { without } from "../collections";
import { RINGER_SETTINGS } from "./levels";
import { isOpen, mark } from "./writes";

export function mustSwitchOn(sound, { restartedAt, dndRuleDroppedAt }) {
  if (!sound.profile?.dndRule) return false;
  // A reboot, an update or an unreadable database can have switched it off.
  const lostAt = Math.max(restartedAt, dndRuleDroppedAt);
  return sound.progress.dndOn !== "done" || sound.dndRuleOnAt < lostAt;
}

// The ringer can be neither read nor written from under the rule.
export function mustSwitchOff(sound, facts) {
  if (sound.dndRuleOnAt === null) return false;
  return (
    !sound.profile?.dndRule ||
    RINGER_SETTINGS.some((setting) => isOpen(sound, setting, facts))
  );
}

export function isRefused(sound) {
  return sound.progress.dndOn === "failed";
}

export function afterSwitchingOff(sound, took) {
  if (!took) return mark(sound, "dndOff", "failed");
  const outdated = isRefused(sound) ? ["dndOff"] : ["dndOff", "dndOn"];
  return {
    ...sound,
    dndRuleOnAt: null,
    progress: without(sound.progress, ...outdated),
  };
}

export function beforeSwitchingOn(sound, now) {
  return { ...sound, dndRuleOnAt: sound.dndRuleOnAt ?? now };
}

// Vibrate stands in for a refused rule, so a new outcome reopens the ringer.
export function afterSwitchingOn(sound, took, now) {
  const next = mark(
    { ...sound, dndRuleOnAt: now },
    "dndOn",
    took ? "done" : "failed",
  );
  return isRefused(next) === isRefused(sound)
    ? next
    : { ...next, progress: without(next.progress, ...RINGER_SETTINGS) };
}
