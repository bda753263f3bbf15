import { withEvent } from "../world";
import { zoneEvent } from "../zones";
import { mustSwitchOff, mustSwitchOn } from "./dndRule";
import { dropIfFinished } from "./handover";
import { usesDnd } from "./profile";
import { openSettings } from "./writes";

export function hasSoundWork(sound, facts) {
  if (!sound || !facts.canControlSound) return false;
  return (
    mustSwitchOff(sound) ||
    mustSwitchOn(sound, facts) ||
    openSettings(sound, facts).length > 0
  );
}

function stepsThatAre(outcome, sound) {
  const progress = sound?.progress ?? {};
  return Object.keys(progress).filter((step) => progress[step] === outcome);
}

export function failedSteps(sound) {
  return stepsThatAre("failed", sound);
}

function stepsThatBecame(outcome, before, after) {
  return stepsThatAre(outcome, after).filter(
    (step) => before.progress[step] !== outcome,
  );
}

// How the phone's sound differs from what the zone promises, if it does.
function shortfall(zone, sound, { access }) {
  if (usesDnd(zone) && !access.dnd) {
    return zone.ringerMode === "silent" ? "vibrateForSilent" : "noDndAccess";
  }
  if (!("ringerMode" in sound.seen)) return "ownDnd";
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

// Logs what a round of writes really did. `errors` holds messages by step.
export function reportSound(world, facts, { before, errors }) {
  const events = stepsThatBecame("failed", before, world.sound).map((step) => ({
    type: step === "dndOn" ? "dndRefused" : "soundFailed",
    step,
    error: errors[step] ?? null,
  }));
  if (stepsThatBecame("waiting", before, world.sound).length > 0) {
    events.push({ type: "ringerWaits" });
  }
  if (!hasSoundWork(world.sound, facts))
    events.push(successEvent(world, facts));

  return events.reduce(withEvent, {
    ...world,
    sound: dropIfFinished(world.sound),
  });
}
