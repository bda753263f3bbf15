import {
  afterSwitchingOff,
  afterSwitchingOn,
  beforeSwitchingOn,
  isRefused,
  mustSwitchOff,
  mustSwitchOn,
} from "~/rules/sound/dndRule";
import { hasSoundWork, reportSound } from "~/rules/sound/outcome";
import { checkWrite, openSettings, planWrite } from "~/rules/sound/writes";

function setSound(journal, sound) {
  journal.world = { ...journal.world, sound };
}

// A task that throws must not stop the next. Its message goes to the log.
async function tryTask({ errors }, task, action) {
  try {
    await action();
    return true;
  } catch (error) {
    errors[task] = error.message;
    return false;
  }
}

function writeLevel(control, setting, level) {
  if (setting === "ringerMode") return control.setRinger(level, null);
  if (setting === "ringerStep") return control.setRinger("normal", level);
  return control.setMedia(level);
}

async function applySetting(round, setting) {
  const { control, journal } = round;
  const { sound, level } = planWrite(
    journal.world.sound,
    setting,
    await control.getState(),
  );
  setSound(journal, sound);
  if (level === null) return;

  // The user's own level is on disk before the phone is touched.
  await journal.save();
  await tryTask(round, setting, () => writeLevel(control, setting, level));
  setSound(
    journal,
    checkWrite(sound, setting, level, await control.getState()),
  );
}

async function switchRuleOff(round) {
  const { control, journal } = round;
  const took = await tryTask(round, "dndOff", () => control.setDnd(false));
  setSound(journal, afterSwitchingOff(journal.world.sound, took));
}

async function switchRuleOn(round) {
  const { control, journal, facts } = round;
  const { allowStarred, allowRepeatCallers } =
    journal.world.sound.profile.dndRule;

  // Saved first, so that a rule can never be on without the app knowing.
  setSound(journal, beforeSwitchingOn(journal.world.sound, facts.now));
  await journal.save();
  const wasAccepted = await tryTask(round, "dndOn", () =>
    control.setDnd(true, allowStarred, allowRepeatCallers),
  );
  const { dndOn } = await control.getState();
  setSound(
    journal,
    afterSwitchingOn(journal.world.sound, wasAccepted && dndOn, facts.now),
  );
}

async function writeRound(round) {
  const { journal, facts } = round;
  if (mustSwitchOff(journal.world.sound, facts)) await switchRuleOff(round);
  for (const setting of openSettings(journal.world.sound, facts)) {
    await applySetting(round, setting);
  }
  if (mustSwitchOn(journal.world.sound, facts)) await switchRuleOn(round);
}

export default async function matchSound({ device, journal, facts }) {
  const before = journal.world.sound;
  if (!hasSoundWork(before, facts)) return;

  const round = { control: device.sound, journal, facts, errors: {} };
  await writeRound(round);
  // The ringer depends on whether the rule took, which is known only now.
  if (isRefused(journal.world.sound) !== isRefused(before)) {
    await writeRound(round);
  }
  journal.world = reportSound(journal.world, facts, {
    before,
    errors: round.errors,
  });
}
