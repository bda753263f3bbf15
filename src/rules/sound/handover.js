import isEqual from "fast-deep-equal";

import { withEvent } from "../world";
import { zoneEvent } from "../zones";
import { isRefused } from "./dndRule";
import { MEDIA_SETTINGS, RINGER_SETTINGS } from "./levels";
import { profileOf, rankSoundZones } from "./profile";

const UNTOUCHED = {
  // What the winning zone asks for.
  profile: null,
  // The user's own levels, each noted before the app first changes it.
  snapshot: null,
  // Levels from a finished snapshot that are not back on the phone yet.
  owed: {},
  // For each setting, and for "dndOn" and "dndOff": "done", "failed", "waiting"
  // for the user's Do Not Disturb to end, "covered" by both that and our rule,
  // or "hidden" by the ringer's mode.
  progress: {},
  // Each level as the app last left it, to tell a later change by hand.
  seen: {},
  // When the app's own Do Not Disturb rule was switched on, if it may be on.
  dndRuleOnAt: null,
};

// What is still owed is the user's own sound. The phone may be showing ours.
function takeSnapshot(sound, now) {
  return { ...sound, snapshot: { takenAt: now, levels: sound.owed }, owed: {} };
}

function endSnapshot(sound) {
  return { ...sound, snapshot: null, owed: sound.snapshot.levels };
}

// What the new profile asks no differently is not written again, so that a
// change by hand survives an unrelated edit.
function keptProgress(sound, profile) {
  if (!sound.profile || !profile) return {};
  const same = (...fields) =>
    fields.every((field) => sound.profile[field] === profile[field]);
  const keepsRinger =
    same("zoneId", "ringerMode", "ringerVol", "isQuiet") && !isRefused(sound);
  const keepsMedia =
    same("mediaVol") && (same("zoneId") || profile.mediaVol === null);

  const kept = [
    ...(keepsRinger ? RINGER_SETTINGS : []),
    ...(keepsMedia ? MEDIA_SETTINGS : []),
  ];
  return Object.fromEntries(
    kept
      .filter((setting) => sound.progress[setting] === "done")
      .map((setting) => [setting, "done"]),
  );
}

function handOver(sound, profile, now) {
  const next = { ...sound, profile, progress: keptProgress(sound, profile) };
  if (profile?.borrows && !sound.snapshot) return takeSnapshot(next, now);
  if (!profile && sound.snapshot) return endSnapshot(next);
  return next;
}

// Where an app may not change the sound, the user is asked to.
function remind(world, winner, profile) {
  const next = { ...world, sound: profile && { ...UNTOUCHED, profile } };
  if (winner) {
    return withEvent(
      next,
      zoneEvent("reminded", winner, { ringerMode: winner.ringerMode }),
    );
  }
  return world.sound.profile.borrows
    ? withEvent(next, { type: "remindedToRestore" })
    : next;
}

export function dropIfFinished(sound) {
  const isFinished =
    !sound.profile &&
    sound.dndRuleOnAt === null &&
    Object.keys(sound.owed).length === 0;
  return isFinished ? null : sound;
}

export function giveUpRestore(world) {
  return {
    ...world,
    sound: world.sound && dropIfFinished({ ...world.sound, owed: {} }),
  };
}

// Gives the sound to the winning zone, or back to the user.
export function updateSound(world, facts) {
  const winner = world.pause ? null : rankSoundZones(world)[0];
  const profile = winner ? profileOf(winner, facts) : null;
  const sound = world.sound ?? UNTOUCHED;

  if (isEqual(profile, sound.profile)) return world;
  if (!facts.canControlSound) return remind(world, winner, profile);
  return {
    ...world,
    sound: dropIfFinished(handOver(sound, profile, facts.now)),
  };
}
