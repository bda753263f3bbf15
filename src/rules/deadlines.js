import { presentAlert, ringingAlert } from "./alert";
import { pendingCalls } from "./calls";
import { WIFI_GRACE } from "./exit";
import { visitFixTimes } from "./fixRequests";
import { nextHoursChange } from "./hours";
import { FINAL_COUNTDOWN } from "./sampling";
import { failedTasks, hasSoundWork } from "./sound/outcome";
import { MINUTE, SECOND } from "./time";
import { visitOf, zonesInside } from "./visits";

// Nothing announces the start or end of a real call, so alerts look for it.
const LINE_CHECK = 10 * SECOND;
// A failed device call should not wait a quarter of an hour for the heartbeat.
export const RETRY = MINUTE;

function zoneTimes(world) {
  return zonesInside(world).flatMap((zone) => {
    const { wifiLostAt, saveMeFireAt } = visitOf(world, zone);
    return [
      wifiLostAt && wifiLostAt + WIFI_GRACE,
      saveMeFireAt && saveMeFireAt - FINAL_COUNTDOWN,
    ];
  });
}

// When the monitor must next look, even if nothing else wakes it. The time of
// the next ring is not among these: it gets a system alarm of its own.
export function nextCheckAt(world, facts, hasFaults) {
  const { now } = facts;
  const watchesLine =
    ringingAlert(world) ||
    pendingCalls(world).some(({ dueAt }) => dueAt <= now);
  const waitsForCallToEnd =
    facts.inCall && hasSoundWork(world.sound, { ...facts, inCall: false });
  const mustRetry =
    hasFaults || waitsForCallToEnd || failedTasks(world.sound).length > 0;

  const times = [
    ...visitFixTimes(world),
    ...zoneTimes(world),
    nextHoursChange(world, facts),
    world.pause?.until,
    presentAlert(world)?.endsAt,
    watchesLine && now + LINE_CHECK,
    mustRetry && now + RETRY,
  ].filter((time) => time && time > now);
  return times.length > 0 ? Math.min(...times) : null;
}
