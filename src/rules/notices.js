export const SOUND_FAILURE_NOTICE = "soundFailure";

// The log events that also reach the user as a notification. One that shares
// its id with an earlier one replaces it.
export const NOTICES = {
  soundFailed: { id: SOUND_FAILURE_NOTICE, urgent: false },
  dndRefused: { id: SOUND_FAILURE_NOTICE, urgent: false },
  released: { id: "released", urgent: false },
  reminded: { id: "reminder", urgent: false },
  remindedToRestore: { id: "reminder", urgent: false },
  alarmsBlind: { id: "alarm", urgent: true },
  alarmUnanswered: { id: "alarm", urgent: false },
  stopPassed: { id: "alarm", urgent: true },
};
