// The phone's sound as its owner meets it: what it shows, and what they can set.
export const VOLUME_STEPS = 10;

const toPercent = (step) => (step * 100) / VOLUME_STEPS;
const toStep = (percent) => Math.round((percent * VOLUME_STEPS) / 100);

export function isDndOn(state) {
  return state.userDnd !== null || state.dndRule !== null;
}

export function shownRingerMode(state) {
  return isDndOn(state) ? "silent" : state.ringerMode;
}

export function shownSound(state) {
  return {
    ringerMode: shownRingerMode(state),
    ringerVol: toPercent(state.ringerStep),
    mediaVol: toPercent(state.mediaSteps[state.output]),
    dnd: isDndOn(state),
  };
}

export function setRingerStep(state, step) {
  if (step === 0) state.ringerMode = "vibrate";
  else Object.assign(state, { ringerMode: "normal", ringerStep: step });
}

export function changeByHand(state, { ringerMode, ringerVol, mediaVol, dnd }) {
  if (ringerVol !== undefined) setRingerStep(state, toStep(ringerVol));
  if (ringerMode !== undefined) state.ringerMode = ringerMode;
  if (mediaVol !== undefined) state.mediaSteps[state.output] = toStep(mediaVol);
  if (dnd !== undefined) state.userDnd = dnd ? "priority" : null;
}

// What the alarm player can be heard doing, if anything.
export function heardAlarm(state) {
  if (!state.player || state.userDnd === "total") return null;
  return {
    sound: state.player.sound,
    output: state.player.output,
    volume: toPercent(state.alarmStep),
  };
}

// Do Not Disturb only lets a call reach the ringer, which may itself be quiet.
export function callOutcome(state, { number, isRepeat }) {
  const { dndRule, userDnd, contacts, ringerMode } = state;
  const isStarred = contacts.some(
    (contact) => contact.starred && contact.dialled.includes(number),
  );
  const passesRule =
    !dndRule ||
    (dndRule.allowStarred && isStarred) ||
    (dndRule.allowRepeatCallers && isRepeat);
  if (userDnd || !passesRule || ringerMode === "silent") return "silent";
  return ringerMode === "vibrate" ? "vibrated" : "rang";
}
