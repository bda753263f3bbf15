import { without } from "../collections";
import { MINUTE } from "../time";
import {
  levelOf,
  RINGER_SETTINGS,
  targetRingerMode,
  wantedLevel,
} from "./levels";

// The end of the user's Do Not Disturb shows only if our rule is lifted to look.
const LOOK_UNDER_RULE = 5 * MINUTE;

export function mark(sound, task, outcome) {
  return { ...sound, progress: { ...sound.progress, [task]: outcome } };
}

function noteLevel(sound, setting, level) {
  return { ...sound, seen: { ...sound.seen, [setting]: level } };
}

function settle(sound, setting) {
  return {
    ...mark(sound, setting, "done"),
    owed: without(sound.owed, setting),
  };
}

export function isOpen(sound, setting, { now, isRingerNormal }) {
  const outcome = sound.progress[setting];
  if (outcome === "hidden") return isRingerNormal;
  if (outcome === "covered") {
    return now - (sound.dndRuleOnAt ?? 0) >= LOOK_UNDER_RULE;
  }
  return sound.profile ? outcome !== "done" : setting in sound.owed;
}

// The ring volume can be set only while the ringer is normal: so after the
// mode on the way to normal, and before it on the way to vibrate.
export function openSettings(sound, facts) {
  const ringer =
    targetRingerMode(sound) === "normal"
      ? ["ringerMode", "ringerStep"]
      : ["ringerStep", "ringerMode"];
  // During a call the media level may be the earpiece's, so media waits.
  const media = facts.inCall ? [] : [facts.audioOutput];

  return [...ringer, ...media].filter((setting) =>
    isOpen(sound, setting, facts),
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
  return mark(sound, setting, sound.profile?.dndRule ? "covered" : "waiting");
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
    return {
      sound: settle(noteLevel(next, setting, present), setting),
      level: null,
    };
  }
  // If the process dies mid-write, the result must not pass for the user's doing.
  return { sound: { ...next, seen: without(next.seen, setting) }, level };
}

export function checkWrite(sound, setting, level, phone) {
  const present = levelOf(setting, phone);
  if (present === null) return sound;
  const next = noteLevel(sound, setting, present);
  return present === level
    ? settle(next, setting)
    : mark(next, setting, "failed");
}
