import { DateTime } from "luxon";

import { changeVisit, visitOf, zonesInside } from "./visits";

// Days run from 1 (Monday) to 7, and times are minutes after midnight.
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
export const WORKING_HOURS = {
  days: [1, 2, 3, 4, 5],
  start: 9 * 60,
  end: 17 * 60 + 30,
};

export function endsNextDay({ start, end }) {
  return end <= start;
}

export function toClockTime(minutes) {
  return { hour: Math.floor(minutes / 60), minute: minutes % 60 };
}

// The stretch of a zone's hours that is running now, or else the next one.
// An overnight stretch belongs to the day on which it starts.
function comingStretch(hours, { now, timeZone }) {
  // Counted from midnight, so that a time in a repeated hour is always its first.
  const today = DateTime.fromMillis(now, { zone: timeZone }).startOf("day");
  const instant = (daysAhead, minutes) =>
    today.plus({ days: daysAhead }).set(toClockTime(minutes)).toMillis();

  for (let daysAhead = -1; daysAhead <= 7; daysAhead += 1) {
    const weekday = WEEKDAYS.at((today.weekday - 1 + daysAhead) % 7);
    if (!hours.days.includes(weekday)) continue;
    const end = instant(daysAhead + (endsNextDay(hours) ? 1 : 0), hours.end);
    if (end > now) return { start: instant(daysAhead, hours.start), end };
  }
  throw new Error("A zone's hours must name at least one day.");
}

function isWithinHours(hours, facts) {
  return hours === null || comingStretch(hours, facts).start <= facts.now;
}

export function nextHoursChange(hours, facts) {
  const { start, end } = comingStretch(hours, facts);
  return start > facts.now ? start : end;
}

// A zone is active while the phone is inside it during its hours.
export function updateActiveZones(world, facts) {
  return zonesInside(world).reduce((next, zone) => {
    const activeSince = isWithinHours(zone.hours, facts)
      ? (visitOf(world, zone).activeSince ?? facts.now)
      : null;
    return changeVisit(next, zone, { activeSince });
  }, world);
}
