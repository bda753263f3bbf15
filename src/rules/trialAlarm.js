import { MINUTE, SECOND } from "./time";

export const TRIAL_ALARM_ID = "trial";
// Time enough to lock the phone and put it down.
export const TRIAL_DELAY = 10 * SECOND;
export const TRIAL_RING = MINUTE;

export function planTrialAlarm(world, { now }, delay) {
  return { ...world, trialAlarm: { dueAt: now + delay, firedAt: null } };
}

export function isTrialSounding({ trialAlarm }) {
  return trialAlarm !== null && trialAlarm.firedAt !== null;
}

export function updateTrialAlarm(world, { now }) {
  if (!world.trialAlarm || now < world.trialAlarm.dueAt) return world;
  const { dueAt, firedAt } = world.trialAlarm;
  const isOver = now - (firedAt ?? dueAt) >= TRIAL_RING;
  return {
    ...world,
    trialAlarm: isOver ? null : { dueAt, firedAt: firedAt ?? now },
  };
}
