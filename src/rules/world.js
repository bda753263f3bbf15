// Everything that the monitor saves. A rule takes a world and the phone's
// present facts, and returns the next world.
export const EMPTY_WORLD = {
  zones: [],
  // By zone id. A zone that the phone is nowhere near has no visit.
  visits: {},
  alarms: [],
  latestFix: null,
  // The last few good fixes, kept only while an alarm is armed.
  track: [],
  // Where a ride began, for as long as it has had no good fix.
  vagueStart: null,
  fixAskedAt: null,
  sound: null,
  pause: null,
  plannedCall: null,
  call: null,
  trialAlarm: null,
  health: null,
  // What has happened since the last save, on its way to the activity log.
  events: [],
};

export function withEvent(world, event) {
  return { ...world, events: [...world.events, event] };
}
