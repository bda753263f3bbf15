import { blindCause } from "./access";
import { liveAlarms } from "./alarms";
import { isSavingBattery, RATES } from "./sampling";
import { isWatching } from "./service";
import { HOUR } from "./time";
import { withEvent } from "./world";

// The heartbeat is every 15 minutes, and a sleeping phone may hold it back.
const LONG_GAP = HOUR;
const GAP_SHOWN_FOR = 24 * HOUR;

const FIRST_CHECK = {
  checkedAt: null,
  gap: null,
  saverIntervalS: null,
  alarmsBlindCause: null,
};

function changeHealth(world, changes) {
  return { ...world, health: { ...world.health, ...changes } };
}

function noteCheck(world, { now, restartedAt, runsOwnService }) {
  const { checkedAt, gap } = world.health;
  // Time that the phone spent switched off is nobody's fault.
  const from = Math.max(checkedAt ?? now, restartedAt);
  if (runsOwnService && now - from > LONG_GAP) {
    const hours = Math.round((now - from) / HOUR);
    const next = changeHealth(world, {
      checkedAt: now,
      gap: { hours, endedAt: now },
    });
    return withEvent(next, { type: "gap", hours });
  }
  const isRecent = gap && now - gap.endedAt < GAP_SHOWN_FOR;
  return changeHealth(world, { checkedAt: now, gap: isRecent ? gap : null });
}

function noteSaver(world, facts) {
  const forAlarm = liveAlarms(world).length > 0;
  const { intervalS } = forAlarm ? RATES.armed : RATES.saver;
  const saverIntervalS = isSavingBattery(facts) ? intervalS : null;
  if (saverIntervalS === world.health.saverIntervalS) return world;

  const event =
    saverIntervalS === null
      ? { type: "saverOff", intervalS: RATES.normal.intervalS }
      : { type: forAlarm ? "saverHeld" : "saverOn", intervalS };
  return withEvent(changeHealth(world, { saverIntervalS }), event);
}

function noteBlindAlarms(world, { access }) {
  const cause = liveAlarms(world).length > 0 ? blindCause(access) : null;
  const next = changeHealth(world, { alarmsBlindCause: cause });
  const isNew = cause !== null && cause !== world.health.alarmsBlindCause;
  return isNew ? withEvent(next, { type: "alarmsBlind", cause }) : next;
}

// Notes how well the phone is being watched, and logs each change in that.
export function updateHealth(world, facts) {
  if (!isWatching(world)) return { ...world, health: null };
  return [noteCheck, noteSaver, noteBlindAlarms].reduce(
    (next, rule) => rule(next, facts),
    {
      ...world,
      health: world.health ?? FIRST_CHECK,
    },
  );
}

export function dismissGap(world) {
  return world.health ? changeHealth(world, { gap: null }) : world;
}
