import { DateTime } from "luxon";

import { changeVisit, visitOf, zonesInside } from "./visits";

// Days run from 1 (Monday) to 7, and times are minutes after midnight.
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
export const WORKING_HOURS = {
  days: [1, 2, 3, 4, 5],
  start: 9 * 60,
  end: 17 * 60 + 30,
};

const DAY_MINUTES = 24 * 60;
const WEEK_MINUTES = 7 * DAY_MINUTES;

export function endsNextDay({ start, end }) {
  return end <= start;
}

export function toClockTime(minutes) {
  return { hour: Math.floor(minutes / 60), minute: minutes % 60 };
}

// When the clocks go back, the hour that comes again counts as over.
function wallClock({ now, timeZone }) {
  const clock = DateTime.fromMillis(now, { zone: timeZone });
  const isRepeat = clock.minus({ hours: 1 }).hour === clock.hour;
  return clock.set({
    minute: isRepeat ? 59 : clock.minute,
    second: 0,
    millisecond: 0,
  });
}

// An overnight stretch belongs to the day on which it starts.
function isWithinHours(hours, { weekday, hour, minute }) {
  const length =
    hours.end - hours.start + (endsNextDay(hours) ? DAY_MINUTES : 0);
  return hours.days.some((day) => {
    const sinceStart =
      (weekday - day) * DAY_MINUTES + hour * 60 + minute - hours.start;
    return (sinceStart + WEEK_MINUTES) % WEEK_MINUTES < length;
  });
}

// When the clock next shows the start or end of a zone that the phone is in.
export function nextHoursChange(world, facts) {
  const edges = zonesInside(world).flatMap(({ hours }) =>
    hours ? [hours.start, hours.end] : [],
  );
  if (edges.length === 0) return null;

  const clock = wallClock(facts);
  const laterToday = edges.filter(
    (edge) => edge > clock.hour * 60 + clock.minute,
  );
  const next =
    laterToday.length > 0
      ? clock.set(toClockTime(Math.min(...laterToday)))
      : clock.plus({ days: 1 }).set(toClockTime(Math.min(...edges)));
  return next.toMillis();
}

// A zone is active while the phone is inside it during its hours.
export function updateActiveZones(world, facts) {
  const zones = zonesInside(world);
  const clock = zones.some(({ hours }) => hours) ? wallClock(facts) : null;
  return zones.reduce((next, zone) => {
    const isActive = !zone.hours || isWithinHours(zone.hours, clock);
    const activeSince = isActive
      ? (visitOf(world, zone).activeSince ?? facts.now)
      : null;
    return changeVisit(next, zone, { activeSince });
  }, world);
}
