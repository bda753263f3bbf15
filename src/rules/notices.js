import { blindCause } from "./access";
import { failedTasks } from "./sound/outcome";

// The log events that also reach the user as a notification. One that shares
// its id with an earlier one replaces it.
export const NOTICES = {
  soundFailed: { id: "soundFailure", urgent: false },
  dndRefused: { id: "soundFailure", urgent: false },
  released: { id: "released", urgent: false },
  reminded: { id: "reminder", urgent: false },
  remindedToRestore: { id: "reminder", urgent: false },
  alarmsBlind: { id: "alarmsBlind", urgent: true },
  alarmUnanswered: { id: "alarm", urgent: false },
  stopPassed: { id: "alarm", urgent: true },
};
export const RESTORE_NOTICE = "restore";
export const STALLED_NOTICE = "stalled";

// The app may never see the exit, so the way back to sound stays in view.
export function offersRestore({ sound }, { access }) {
  return (
    Boolean(sound?.snapshot && sound.profile.borrows) &&
    !access.backgroundLocation
  );
}

// The ids of notices whose cause is over. A wake that gets this far has not stalled.
export function outdatedNotices(world, facts) {
  const canSee = !blindCause(facts.access);
  return [
    STALLED_NOTICE,
    !offersRestore(world, facts) && RESTORE_NOTICE,
    failedTasks(world.sound).length === 0 && NOTICES.soundFailed.id,
    canSee && NOTICES.released.id,
    canSee && NOTICES.alarmsBlind.id,
  ].filter(Boolean);
}
