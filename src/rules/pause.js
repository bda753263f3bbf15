import { DateTime } from "luxon";

import { HOUR } from "./time";
import { withEvent } from "./world";

export const PAUSE_LENGTHS = ["hour", "tomorrow", "resumed"];
// Not midnight: Home would turn the ringer up on someone who is asleep.
const MORNING_HOUR = 6;

function nextMorning({ now, timeZone }) {
  const morning = DateTime.fromMillis(now, { zone: timeZone })
    .set({ hour: MORNING_HOUR })
    .startOf("hour");
  return (
    morning.toMillis() > now ? morning : morning.plus({ days: 1 })
  ).toMillis();
}

function pauseEnd(length, facts) {
  if (length === "hour") return facts.now + HOUR;
  if (length === "tomorrow") return nextMorning(facts);
  return null;
}

export function pause(world, facts, length) {
  const until = pauseEnd(length, facts);
  return withEvent({ ...world, pause: { until } }, { type: "paused", length });
}

export function resume(world) {
  return world.pause
    ? withEvent({ ...world, pause: null }, { type: "resumed" })
    : world;
}

export function updatePause(world, { now }) {
  return now >= (world.pause?.until ?? Infinity) ? resume(world) : world;
}
