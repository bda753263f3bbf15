import {
  alarmEvent,
  changeAlarm,
  disarm,
  DISARMED,
  isSounding,
  liveAlarms,
  SNOOZE,
} from "./alarms";
import { MAX_ALARMS } from "./limits";
import { planTrialAlarm, TRIAL_ALARM_ID } from "./trialAlarm";
import { withEvent } from "./world";

const findById = (alarms, id) => alarms.find((alarm) => alarm.id === id);

export function saveAlarm(world, { now }, values) {
  const before = findById(world.alarms, values.id);
  if (!before && world.alarms.length >= MAX_ALARMS) {
    throw new Error(`There can be at most ${MAX_ALARMS} alarms.`);
  }
  const alarm = before ?? DISARMED;
  // Armed afresh, or a stop moved onto the path so far would count as crossed.
  return changeAlarm(world, alarm, {
    ...values,
    armedAt: alarm.armedAt && now,
  });
}

export function deleteAlarm(world, facts, id) {
  return { ...world, alarms: world.alarms.filter((alarm) => alarm.id !== id) };
}

export function armAlarm(world, { now }, id) {
  const alarm = findById(world.alarms, id);
  if (alarm?.state !== "disarmed") return world;
  const armed = { ...DISARMED, state: "armed", armedAt: now };
  return withEvent(
    changeAlarm(world, alarm, armed),
    alarmEvent("armed", alarm),
  );
}

export function disarmAlarm(world, facts, id) {
  if (id === TRIAL_ALARM_ID) return { ...world, trialAlarm: null };
  const alarm = findById(liveAlarms(world), id);
  return alarm ? disarm(world, alarm, "disarmed") : world;
}

export function snoozeAlarm(world, facts, id) {
  if (id === TRIAL_ALARM_ID) return planTrialAlarm(world, facts, SNOOZE);
  const alarm = findById(world.alarms.filter(isSounding), id);
  if (!alarm) return world;
  const snoozed = changeAlarm(world, alarm, {
    snoozeUntil: facts.now + SNOOZE,
  });
  return withEvent(snoozed, alarmEvent("snoozed", alarm));
}
