import { liveAlarms, updateAlarms } from "./alarms";
import { updateCalls } from "./calls";
import { runCommand } from "./commands";
import { acceptFix, forgetFixes, forgetRide } from "./fixes";
import { wantsFix } from "./fixRequests";
import { updateHealth } from "./health";
import { updateActiveZones } from "./hours";
import { updatePause } from "./pause";
import { updatePresence } from "./presence";
import { isWatching } from "./service";
import { updateSound } from "./sound/handover";
import { updateTrialAlarm } from "./trialAlarm";

function keepOnlyNeededFixes(world) {
  if (!isWatching(world)) return forgetFixes(world);
  return liveAlarms(world).length > 0 ? world : forgetRide(world);
}

// In order: each rule sees what the ones above it decided.
const RULES = [
  updatePresence,
  updateActiveZones,
  updatePause,
  updateSound,
  updateAlarms,
  updateTrialAlarm,
  updateCalls,
  updateHealth,
  keepOnlyNeededFixes,
];

function runRules(world, facts) {
  return RULES.reduce((next, rule) => rule(next, facts), world);
}

// Works out what should now be true.
export default function decide(
  saved,
  facts,
  { fixes = [], presses = [], commands = [], promptsFix = false },
) {
  // After the clock is set back, saved fixes would outdate every new one.
  const clockWentBack =
    saved.health !== null && facts.now < saved.health.checkedAt;
  let world = clockWentBack ? forgetFixes(saved) : saved;

  // An iPhone rings a scheduled alert by itself, so a press may be ahead of the rules.
  if (presses.length > 0) world = runRules(world, facts);
  for (const command of [...presses, ...commands]) {
    world = runCommand(world, facts, command);
  }

  if (fixes.length === 0) world = runRules(world, facts);
  for (const fix of fixes) {
    world = runRules(acceptFix(world, fix, facts.now), facts);
  }

  const asksForFix = isWatching(world) && wantsFix(world, facts, promptsFix);
  return {
    world: asksForFix ? { ...world, fixAskedAt: facts.now } : world,
    asksForFix,
  };
}
