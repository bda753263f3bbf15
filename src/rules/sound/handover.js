import isEqual from "fast-deep-equal";

import { withEvent, without } from "../world";
import { zoneEvent } from "../zones";
import { RINGER_SETTINGS } from "./levels";
import { profileOf, rankSoundZones } from "./profile";

const UNTOUCHED = {
  // What the winning zone asks for.
  profile: null,
  // The user's own levels, each noted before the app first changes it.
  snapshot: null,
  // Levels from a finished snapshot that are not back on the phone yet.
  owed: {},
  // For each setting, and for "dndOn" and "dndOff": "done", "failed", "waiting"
  // for the user's Do Not Disturb to end, or "hidden" by the ringer's mode.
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

function handOver(sound, profile, now) {
  const bothLeaveMedia =
    sound.profile?.mediaVol === null && profile?.mediaVol === null;
  const progress = bothLeaveMedia
    ? without(sound.progress, ...RINGER_SETTINGS, "dndOn", "dndOff")
    : {};
  const next = { ...sound, profile, progress };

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
