import { without } from "../world";
import {
  levelOf,
  RINGER_SETTINGS,
  targetRingerMode,
  wantedLevel,
} from "./levels";

export function mark(sound, step, outcome) {
  return { ...sound, progress: { ...sound.progress, [step]: outcome } };
}

function see(sound, setting, level) {
  return { ...sound, seen: { ...sound.seen, [setting]: level } };
}

function settle(sound, setting) {
  return {
    ...mark(sound, setting, "done"),
    owed: without(sound.owed, setting),
  };
}

export function isOpen(sound, setting) {
  return sound.profile
    ? sound.progress[setting] !== "done"
    : setting in sound.owed;
}

// The ring volume can be set only while the ringer is normal: so after the
// mode on the way to normal, and before it on the way to vibrate.
export function openSettings(sound, { audioOutput, inCall, isRingerNormal }) {
  const ringer =
    targetRingerMode(sound) === "normal"
      ? ["ringerMode", "ringerStep"]
      : ["ringerStep", "ringerMode"];
  // During a call the media level may be the earpiece's, so media waits.
  const media = inCall ? [] : [audioOutput];
  const isOutOfReach = (setting) =>
    sound.progress[setting] === "hidden" && !isRingerNormal;
  return [...ringer, ...media].filter(
    (setting) => isOpen(sound, setting) && !isOutOfReach(setting),
  );
}

// A level enters the snapshot the first time that it can be read, and stays.
function remember(sound, setting, level) {
  if (!sound.snapshot) return sound;
  const levels = { [setting]: level, ...sound.snapshot.levels };
  return { ...sound, snapshot: { ...sound.snapshot, levels } };
}

function wasChangedByHand(sound, setting, level) {
  const isRetry = setting in sound.progress;
  return isRetry && setting in sound.seen && sound.seen[setting] !== level;
}

// Vibrate and mute hide the ring volume. If a zone's level is left under them,
// the user's own waits until the ringer is next normal.
function passOverRingVolume(sound) {
  const { owed, seen, progress } = sound;
  if (progress.ringerMode === "failed") return sound;
  const isOurs = "ringerStep" in owed && owed.ringerStep !== seen.ringerStep;
  return isOurs
    ? mark(sound, "ringerStep", "hidden")
    : settle(sound, "ringerStep");
}

function passOverHidden(sound, setting, phone) {
  if (!RINGER_SETTINGS.includes(setting)) return sound;
  if (!phone.dndOn) return passOverRingVolume(sound);
  const isOurDnd = sound.dndRuleOnAt !== null;
  if (isOurDnd) return sound;
  // Under our own rule, the end of the user's Do Not Disturb cannot be seen.
  return sound.profile?.dndRule
    ? settle(sound, setting)
    : mark(sound, setting, "waiting");
}

// Returns the level to write, if any, and the state to save before writing it.
export function planWrite(sound, setting, phone) {
  const present = levelOf(setting, phone);
  if (present === null) {
    return { sound: passOverHidden(sound, setting, phone), level: null };
  }
  const next = remember(sound, setting, present);
  const level = wantedLevel(next, setting, phone) ?? present;
  if (level === present || wasChangedByHand(next, setting, present)) {
    return { sound: settle(see(next, setting, present), setting), level: null };
  }
  // If the process dies mid-write, the result must not pass for the user's doing.
  return { sound: { ...next, seen: without(next.seen, setting) }, level };
}

export function checkWrite(sound, setting, level, phone) {
  const present = levelOf(setting, phone);
  if (present === null) return sound;
  const next = see(sound, setting, present);
  return present === level
    ? settle(next, setting)
    : mark(next, setting, "failed");
}
