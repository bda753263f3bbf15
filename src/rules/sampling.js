import { canTakeFixes } from "./access";
import { liveAlarms } from "./alarms";
import { isOnFinalApproach } from "./arrival";
import { pendingCalls } from "./calls";
import { distanceM } from "./geo";
import { MINUTE } from "./time";
import { isOnLinkedWifi } from "./zones";

export const RATES = {
  saver: { intervalS: 300, accuracy: "low" },
  normal: { intervalS: 60, accuracy: "balanced" },
  // Between stations only satellites can place a train.
  armed: { intervalS: 60, accuracy: "high" },
  approach: { intervalS: 15, accuracy: "high" },
  countdown: { intervalS: 10, accuracy: "high" },
};

// Long enough to see an exit, and to confirm it, before a Save Me call.
export const FINAL_COUNTDOWN = 2 * MINUTE;
// A zone this near could be reached without leaving the network.
const NEIGHBOUR_M = 500;

function areNeighbours(a, b) {
  return distanceM(a, b) - a.radiusM - b.radiusM <= NEIGHBOUR_M;
}

function zonesNeedFixes(world, wifi) {
  const enabled = world.zones.filter((zone) => zone.enabled);
  const held = enabled.filter((zone) => isOnLinkedWifi(zone, wifi));
  if (held.length === 0) return enabled.length > 0;
  return enabled
    .filter((zone) => !isOnLinkedWifi(zone, wifi))
    .some(
      (zone) =>
        zone.id in world.visits ||
        held.some((other) => areNeighbours(zone, other)),
    );
}

function isInFinalCountdown(world, { now, wifi }) {
  return pendingCalls(world).some(
    ({ zone, dueAt }) =>
      zone && !isOnLinkedWifi(zone, wifi) && dueAt - now <= FINAL_COUNTDOWN,
  );
}

export function isSavingBattery({ settings, battery }) {
  if (!settings.batterySaver || battery.percent === null) return false;
  return !battery.charging && battery.percent <= settings.batteryThreshold;
}

function neededRate(world, facts) {
  if (isInFinalCountdown(world, facts)) return RATES.countdown;
  const alarms = liveAlarms(world);
  if (alarms.length > 0) {
    return isOnFinalApproach(alarms, world, facts.now)
      ? RATES.approach
      : RATES.armed;
  }
  if (!zonesNeedFixes(world, facts.wifi)) return null;
  return isSavingBattery(facts) ? RATES.saver : RATES.normal;
}

export function canTakeFixNow({ access, inFront }) {
  return canTakeFixes(access) && (access.backgroundLocation || inFront);
}

// How the phone should poll its position, or null if it should not.
export function samplingFor(world, facts) {
  const rate = canTakeFixNow(facts) ? neededRate(world, facts) : null;
  return rate && { ...rate, inBackground: facts.access.backgroundLocation };
}
