import { isSounding } from "./alarms";
import { FIX_LIFETIME } from "./fixes";
import { HOUR, MINUTE, SECOND } from "./time";
import { isTrialSounding } from "./trialAlarm";
import { changeVisit, visitOf, zonesInside } from "./visits";
import { withEvent } from "./world";

export const PLANNED_CALL_ID = "planned";
export const CALL_DELAYS = [10 * SECOND, MINUTE, 5 * MINUTE];
// About as long as a real call rings before voicemail.
const CALL_RING = 45 * SECOND;
// Ends a call that was answered and then pocketed.
const LONGEST_CALL = HOUR;
// Later than this the moment has passed, and a call would only surprise.
const CALL_OVERDUE = 10 * MINUTE;

function callEvent(type, { zone, callerName }) {
  return { type, zoneId: zone?.id, name: callerName, look: "saveme" };
}

// Save Me countdowns and the call asked for by hand, the soonest first.
export function pendingCalls(world) {
  const ofZones = zonesInside(world)
    .filter((zone) => visitOf(world, zone).saveMeFireAt !== null)
    .map((zone) => ({
      id: zone.id,
      zone,
      dueAt: visitOf(world, zone).saveMeFireAt,
      callerName: zone.fakeCallerName,
      callerLabel: zone.fakeCallerLabel,
    }));
  const byHand = world.plannedCall
    ? [{ id: PLANNED_CALL_ID, zone: null, ...world.plannedCall }]
    : [];
  return [...ofZones, ...byHand].sort((a, b) => a.dueAt - b.dueAt);
}

function markCallDone(world, { zone }) {
  return zone
    ? changeVisit(world, zone, { saveMeFireAt: null, saveMeFired: true })
    : { ...world, plannedCall: null };
}

function updateCountdown(world, zone, now) {
  const { activeSince, saveMeFired, saveMeFireAt } = visitOf(world, zone);
  const isCounting =
    zone.kind === "saveme" && activeSince !== null && !saveMeFired;
  return changeVisit(world, zone, {
    saveMeFireAt: isCounting
      ? (saveMeFireAt ?? now + zone.saveMeMinutes * MINUTE)
      : null,
  });
}

function seemsToHaveLeft(world, { zone, dueAt }) {
  const leavingSince = zone && visitOf(world, zone).leavingSince;
  return leavingSince !== null && dueAt - leavingSince <= FIX_LIFETIME;
}

function isLineBusy(world, { inCall }) {
  return inCall || world.alarms.some(isSounding) || isTrialSounding(world);
}

export function callEndsAt({ ringingSince, answeredAt }) {
  return answeredAt === null
    ? ringingSince + CALL_RING
    : answeredAt + LONGEST_CALL;
}

function ringIfDue(world, pending, facts) {
  const { now } = facts;
  if (now < pending.dueAt) return world;
  if (now - pending.dueAt > CALL_OVERDUE) {
    return withEvent(
      markCallDone(world, pending),
      callEvent("callDropped", pending),
    );
  }
  if (
    world.call ||
    isLineBusy(world, facts) ||
    seemsToHaveLeft(world, pending)
  ) {
    return world;
  }

  const { callerName, callerLabel } = pending;
  const call = { callerName, callerLabel, ringingSince: now, answeredAt: null };
  return withEvent(
    { ...markCallDone(world, pending), call },
    callEvent("fakeCall", pending),
  );
}

export function endCall(world) {
  return { ...world, call: null };
}

export function updateCalls(world, facts) {
  const isOver =
    world.call &&
    (facts.now >= callEndsAt(world.call) || isLineBusy(world, facts));
  const counted = zonesInside(world).reduce(
    (next, zone) => updateCountdown(next, zone, facts.now),
    isOver ? endCall(world) : world,
  );
  return pendingCalls(counted).reduce(
    (next, pending) => ringIfDue(next, pending, facts),
    counted,
  );
}

export function answerCall(world, { now }) {
  if (!world.call) return world;
  return {
    ...world,
    call: { ...world.call, answeredAt: world.call.answeredAt ?? now },
  };
}

export function planCall(world, facts, { delay, callerName, callerLabel }) {
  const plannedCall = { dueAt: facts.now + delay, callerName, callerLabel };
  return { ...cancelCall(world, facts, PLANNED_CALL_ID), plannedCall };
}

export function cancelCall(world, facts, id) {
  const pending = pendingCalls(world).find((call) => call.id === id);
  return pending
    ? withEvent(
        markCallDone(world, pending),
        callEvent("callCancelled", pending),
      )
    : world;
}
