import isEqual from "fast-deep-equal";

import { withEvent } from "../world";
import { zoneEvent } from "../zones";
import { mustSwitchOff, mustSwitchOn } from "./dndRule";
import { dropIfFinished } from "./handover";
import { usesDnd } from "./profile";
import { openSettings } from "./writes";

export function hasSoundWork(sound, facts) {
  if (!sound || !facts.canControlSound) return false;
  return (
    mustSwitchOff(sound, facts) ||
    mustSwitchOn(sound, facts) ||
    openSettings(sound, facts).length > 0
  );
}

function tasksThatAre(outcome, sound) {
  const progress = sound?.progress ?? {};
  return Object.keys(progress).filter((task) => progress[task] === outcome);
}

export function failedTasks(sound) {
  return tasksThatAre("failed", sound);
}

function tasksThatBecame(outcome, before, after) {
  return tasksThatAre(outcome, after).filter(
    (task) => before.progress[task] !== outcome,
  );
}

// How the phone's sound differs from what the zone promises, if it does.
function shortfall(zone, sound, { access }) {
  if (usesDnd(zone) && !access.dnd) {
    return zone.ringerMode === "silent" ? "vibrateForSilent" : "noDndAccess";
  }
  if (sound.progress.ringerMode === "covered") return "ownDnd";
  if (sound.seen.ringerMode === "silent") return "muted";
  return null;
}

function successEvent({ sound, zones }, facts) {
  if (!sound.profile) return { type: "restored" };
  const zone = zones.find(({ id }) => id === sound.profile.zoneId);
  return zoneEvent("applied", zone, {
    shortfall: shortfall(zone, sound, facts),
  });
}

// Logs what a round of writes really did. `errors` holds messages by task.
export function reportSound(world, facts, { before, errors }) {
  const events = tasksThatBecame("failed", before, world.sound).map((task) => ({
    type: task === "dndOn" ? "dndRefused" : "soundFailed",
    task,
    error: errors[task] ?? null,
  }));
  if (tasksThatBecame("waiting", before, world.sound).length > 0) {
    events.push({ type: "ringerWaits" });
  }
  const isRepeat =
    before.profile && isEqual(before.progress, world.sound.progress);
  if (!isRepeat && !hasSoundWork(world.sound, facts)) {
    events.push(successEvent(world, facts));
  }

  return events.reduce(withEvent, {
    ...world,
    sound: dropIfFinished(world.sound),
  });
}
