import {
  armAlarm,
  deleteAlarm,
  disarmAlarm,
  saveAlarm,
  snoozeAlarm,
} from "./alarmCommands";
import { answerCall, cancelCall, endCall, planCall } from "./calls";
import { dismissGap } from "./health";
import { pause, resume } from "./pause";
import { giveUpRestore } from "./sound/handover";
import { planTrialAlarm } from "./trialAlarm";
import { EMPTY_WORLD } from "./world";
import { deleteZone, restoreSound, saveZone } from "./zoneCommands";

// The sound state stays until the phone has its sound back.
function forgetEverything(world) {
  return { ...EMPTY_WORLD, sound: world.sound };
}

// All that a user can ask for, from a screen or from a notification's button.
// Each takes the world, the facts and one argument.
const COMMANDS = {
  saveZone,
  deleteZone,
  restoreSound,
  giveUpRestore,
  saveAlarm,
  deleteAlarm,
  armAlarm,
  disarmAlarm,
  snoozeAlarm,
  planTrialAlarm,
  planCall,
  cancelCall,
  answerCall,
  endCall,
  pause,
  resume,
  dismissGap,
  forgetEverything,
};

export function runCommand(world, facts, { command, argument }) {
  return COMMANDS[command](world, facts, argument);
}
