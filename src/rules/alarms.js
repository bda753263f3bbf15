import { nextRing, travelOf } from "./arrival";
import { upsert } from "./collections";
import { isClearOf } from "./exit";
import { distanceM, nearestPassM } from "./geo";
import { MINUTE, SECOND } from "./time";
import { withEvent } from "./world";

export const ALARM_SOUNDS = ["siren", "bell", "beep"];
export const ALARM_DEFAULTS = {
  label: "",
  radiusM: 500,
  sound: "siren",
  ringEarly: true,
};

export const PREVIEW_LENGTH = 3 * SECOND;
export const SNOOZE = MINUTE;
// Nobody is coming to stop it, and the battery should survive.
export const ALARM_RING = 10 * MINUTE;
// A bus can brush the circle on its way to the stop, but will not cross its middle.
const MIDDLE_SHARE = 0.5;

export const DISARMED = {
  state: "disarmed",
  armedAt: null,
  firedAt: null,
  ringReason: null,
  snoozeUntil: null,
  // The nearest that the ride has come to the stop since the alarm rang.
  closestM: null,
};

export function alarmEvent(type, alarm, detail) {
  return {
    type,
    alarmId: alarm.id,
    name: alarm.label,
    look: "alarm",
    ...detail,
  };
}

export function changeAlarm(world, alarm, changes) {
  return { ...world, alarms: upsert(world.alarms, { ...alarm, ...changes }) };
}

export function liveAlarms({ alarms }) {
  return alarms.filter(({ state }) => state !== "disarmed");
}

export function isSounding(alarm) {
  return alarm.state === "ringing" && alarm.snoozeUntil === null;
}

export function disarm(world, alarm, eventType) {
  const next = changeAlarm(world, alarm, {
    ...DISARMED,
    firedAt: alarm.firedAt,
  });
  return withEvent(next, alarmEvent(eventType, alarm));
}

function closestSoFar(alarm, track) {
  if (track.length === 0) return alarm.closestM;
  const passM = nearestPassM(alarm, track.at(-2) ?? track.at(-1), track.at(-1));
  return Math.min(alarm.closestM ?? Infinity, Math.round(passM));
}

function hasPassedStop(alarm, track) {
  const fix = track.at(-1);
  if (!fix || fix.takenAt <= alarm.firedAt) return false;
  return (
    alarm.closestM <= alarm.radiusM * MIDDLE_SHARE && isClearOf(alarm, fix)
  );
}

function watchArmed(world, alarm, travel, { now, alarmsBlocked }) {
  const { at, reason } = nextRing(alarm, travel);
  if (at > now) return world;

  const closestM =
    reason === "inside"
      ? Math.round(distanceM(alarm, travel.fix))
      : closestSoFar(alarm, world.track);
  const ringing = {
    state: "ringing",
    firedAt: now,
    ringReason: reason,
    closestM,
  };
  return withEvent(
    changeAlarm(world, alarm, ringing),
    alarmEvent("alarm", alarm, { reason, blocked: alarmsBlocked }),
  );
}

function watchRinging(world, ringing, now) {
  const alarm = { ...ringing, closestM: closestSoFar(ringing, world.track) };
  if (isSounding(alarm) && now - alarm.firedAt >= ALARM_RING) {
    return disarm(world, alarm, "alarmUnanswered");
  }
  if (isSounding(alarm) || now < alarm.snoozeUntil) {
    return changeAlarm(world, alarm);
  }

  return hasPassedStop(alarm, world.track)
    ? disarm(world, alarm, "stopPassed")
    : withEvent(
        changeAlarm(world, alarm, { firedAt: now, snoozeUntil: null }),
        alarmEvent("alarm", alarm, { reason: "snooze" }),
      );
}

export function updateAlarms(world, facts) {
  const travel = travelOf(world, facts.now);
  return liveAlarms(world).reduce(
    (next, alarm) =>
      alarm.state === "armed"
        ? watchArmed(next, alarm, travel, facts)
        : watchRinging(next, alarm, facts.now),
    world,
  );
}
