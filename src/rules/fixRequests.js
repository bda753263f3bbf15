import { nextRing, travelOf } from "./arrival";
import { canShowEntry, PASSING_WAIT } from "./entry";
import { isClearOf } from "./exit";
import { isGood } from "./fixes";
import { canTakeFixNow, samplingFor } from "./sampling";
import { MINUTE, SECOND } from "./time";
import { visitOf } from "./visits";
import { isOnLinkedWifi } from "./zones";

// Long enough for a stray position to correct itself.
const EXIT_CONFIRMATION = 15 * SECOND;
// Under the saver's five minutes, so that each of its vague fixes gets one
// better try, while a building with no signal does not keep the GPS running.
const BETTER_FIX_REST = 4 * MINUTE;
// Two polls missed at the slowest rate: the system has stopped delivering.
const POLLING_STALLED = 11 * MINUTE;
// Geofence events come in bursts, one for each circle.
const BURST = 10 * SECOND;

// The moments at which visits want one fix outside the regular polling.
export function visitFixTimes(world) {
  return Object.values(world.visits)
    .flatMap(({ wifiLostAt, leavingSince, passingSince }) => [
      wifiLostAt,
      leavingSince && leavingSince + EXIT_CONFIRMATION,
      passingSince && passingSince + PASSING_WAIT,
    ])
    .filter((time) => time !== null);
}

function leavesZoneInDoubt(world, wifi) {
  const fix = world.latestFix;
  return world.zones.some((zone) => {
    const isUsable = visitOf(world, zone).inside
      ? isGood(fix)
      : canShowEntry(fix);
    if (isUsable || !zone.enabled || isOnLinkedWifi(zone, wifi)) return false;
    return visitOf(world, zone).inside || !isClearOf(zone, fix);
  });
}

function latestFixNeedsAnother(world, facts, askedAt) {
  const fix = world.latestFix;
  if (!fix || fix.takenAt <= askedAt) return false;
  const travel = travelOf(world, facts.now);
  const armed = world.alarms.filter(({ state }) => state === "armed");
  if (armed.some((alarm) => nextRing(alarm, travel).isInDoubt)) return true;
  return (
    facts.now - askedAt >= BETTER_FIX_REST &&
    leavesZoneInDoubt(world, facts.wifi)
  );
}

function hasPollingStalled(world, facts, askedAt) {
  const lastHeardAt = Math.max(askedAt, world.latestFix?.takenAt ?? 0);
  return (
    facts.now - lastHeardAt >= POLLING_STALLED &&
    samplingFor(world, facts) !== null
  );
}

// `prompted` is a hint from outside, such as a geofence event or an edit.
export function wantsFix(world, facts, prompted) {
  if (!canTakeFixNow(facts)) return false;
  const askedAt = world.fixAskedAt ?? 0;
  return (
    (prompted && facts.now - askedAt >= BURST) ||
    visitFixTimes(world).some((time) => time > askedAt && time <= facts.now) ||
    latestFixNeedsAnother(world, facts, askedAt) ||
    hasPollingStalled(world, facts, askedAt)
  );
}
