import { ALARM_DEFAULTS, ALARM_RING, isSounding, liveAlarms } from "./alarms";
import { nextRing, travelOf } from "./arrival";
import { callEndsAt, pendingCalls } from "./calls";
import { isTrialSounding, TRIAL_ALARM_ID, TRIAL_RING } from "./trialAlarm";

// A call at full blast would not pass for an ordinary one.
const VOLUME_PERCENT = { alarm: 100, call: 80 };

const TRIAL_ALERT = {
  kind: "alarm",
  id: TRIAL_ALARM_ID,
  name: null,
  sound: ALARM_DEFAULTS.sound,
  reason: "trial",
};

function alarmAlert({ id, label, sound }, reason) {
  return { kind: "alarm", id, name: label, sound, reason };
}

function callAlert({ callerName, callerLabel }) {
  return {
    kind: "call",
    id: "call",
    name: callerName,
    callerLabel,
    sound: "ringtone",
  };
}

// The one alarm or call that has the screen now, if any.
export function presentAlert(world) {
  const alarm = world.alarms.find(isSounding);
  if (alarm) {
    return {
      ...alarmAlert(alarm, alarm.ringReason),
      endsAt: alarm.firedAt + ALARM_RING,
    };
  }
  if (isTrialSounding(world)) {
    return { ...TRIAL_ALERT, endsAt: world.trialAlarm.firedAt + TRIAL_RING };
  }
  const { call } = world;
  return (
    call && {
      ...callAlert(call),
      answeredAt: call.answeredAt,
      endsAt: callEndsAt(call),
    }
  );
}

export function ringingAlert(world) {
  const alert = presentAlert(world);
  return alert?.answeredAt ? null : alert;
}

// What the app's own player should be doing, if anything.
export function playbackFor(world, { inCall, inFront, canControlSound }) {
  const alert = ringingAlert(world);
  // Out of view, an iPhone lets only notifications make a sound.
  if (!alert || !(canControlSound || inFront)) return null;
  return {
    // A siren in the middle of a real call would go straight into an ear.
    sound: inCall ? "vibration" : alert.sound,
    volume: VOLUME_PERCENT[alert.kind],
    endsAt: alert.endsAt,
  };
}

function comingAlarm(alarm, travel) {
  const { at, reason } =
    alarm.state === "armed"
      ? nextRing(alarm, travel)
      : { at: alarm.snoozeUntil ?? Infinity, reason: alarm.ringReason };
  return { ...alarmAlert(alarm, reason), at };
}

// The alarm or call that rings next if nothing changes, with its time as `at`.
export function comingAlert(world, now) {
  const travel = travelOf(world, now);
  const alerts = [
    ...liveAlarms(world).map((alarm) => comingAlarm(alarm, travel)),
    ...pendingCalls(world).map((call) => ({
      ...callAlert(call),
      at: call.dueAt,
    })),
    { ...TRIAL_ALERT, at: world.trialAlarm?.dueAt ?? Infinity },
  ];
  const [soonest] = alerts
    .filter(({ at }) => at > now && at < Infinity)
    .sort((a, b) => a.at - b.at);
  return soonest ?? null;
}
