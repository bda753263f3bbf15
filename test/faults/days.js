import * as fc from "fast-check";

import { WEEKDAYS } from "~/rules/hours";
import { PAUSE_LENGTHS } from "~/rules/pause";
import { MINUTE, SECOND } from "~/rules/time";

import { HIDDEN_SSID } from "../../dev/phone/access";
import {
  gym,
  home,
  metresFrom,
  movedTo,
  party,
  stop,
  street,
  work,
} from "../support/places";

// Only zones use the levels 0 and 10, and only the user or Home use higher ones.
// So a low level anywhere else can only be the app's own silence, left behind.
const library = {
  ...movedTo(work, metresFrom(work, -200)),
  id: "library",
  name: "Library",
  preset: "custom",
  ringerMode: "normal",
  ringerVol: 10,
  mediaVol: 10,
  dnd: false,
};

export const ZONES = [
  { ...work, ssids: ["WorkNet"] },
  { ...home, ssids: ["HomeNet"] },
  movedTo(gym, metresFrom(work, 200)),
  library,
  movedTo(party, metresFrom(work, 300)),
];

const PLACES = [
  ...[-200, -100, 0, 100, 200, 400].map((north) => metresFrom(work, north)),
  street,
  metresFrom(home, 0),
];

// Too far for any estimate to reach within a day.
const distantStop = { ...stop, lng: 100 };

const oneOf = (...values) => fc.constantFrom(...values);
const action = (name, value) => fc.record({ name: fc.constant(name), value });

const minuteOfMorning = fc.integer({ min: 8 * 60, max: 12 * 60 });
const zoneChanges = fc.oneof(
  fc.record({ enabled: fc.boolean() }),
  fc.record({ priority: oneOf(0, 1, 2) }),
  fc.record({ vipPass: fc.boolean() }),
  fc.record({ radiusM: oneOf(60, 150, 400) }),
  fc.record({
    hours: fc.option(
      fc.record({
        days: fc.constant(WEEKDAYS),
        start: minuteOfMorning,
        end: minuteOfMorning,
      }),
    ),
  }),
  oneOf(...PLACES.slice(0, 6)),
);
const zoneId = oneOf(...ZONES.map(({ id }) => id));

const handChange = oneOf(
  { ringerVol: 40 },
  { ringerVol: 90 },
  { mediaVol: 30 },
  { mediaVol: 90 },
  { ringerMode: "vibrate" },
  { ringerMode: "silent" },
  { dnd: true },
  { dnd: false },
);
const permission = oneOf(
  "location",
  "backgroundLocation",
  "locationOn",
  "dnd",
  "notifications",
  "contacts",
);

const anyAction = fc.oneof(
  { weight: 14, arbitrary: action("move", oneOf(...PLACES, null)) },
  {
    weight: 5,
    arbitrary: action(
      "wifi",
      oneOf(null, null, "WorkNet", "HomeNet", HIDDEN_SSID),
    ),
  },
  {
    weight: 5,
    arbitrary: action("edit", fc.record({ id: zoneId, changes: zoneChanges })),
  },
  { weight: 4, arbitrary: action("changeByHand", handChange) },
  {
    weight: 3,
    arbitrary: action("plugIn", oneOf("speaker", "wired", "bluetooth")),
  },
  { weight: 2, arbitrary: action("ignoreWrites", fc.boolean()) },
  { weight: 2, arbitrary: action("grantAll", fc.constant(null)) },
  action("withdraw", permission),
  action("delete", zoneId),
  action("pause", oneOf(...PAUSE_LENGTHS)),
  action("resume", fc.constant(null)),
  action("kill", fc.constant(null)),
  action("reboot", fc.constant(null)),
);

const step = fc.record({
  action: anyAction,
  trap: fc.option(
    fc.record({
      callsLeft: fc.noBias(fc.integer({ min: 1, max: 90 })),
      kills: fc.boolean(),
    }),
    { freq: 2 },
  ),
  wait: oneOf(
    0,
    SECOND,
    20 * SECOND,
    80 * SECOND,
    80 * SECOND,
    3 * MINUTE,
    12 * MINUTE,
    40 * MINUTE,
  ),
});

export const day = fc.record({
  // An armed alarm keeps polling and the service on, so half of the days have none.
  alarms: oneOf([], [distantStop]),
  steps: fc.array(step, { minLength: 1, maxLength: 40, size: "max" }),
});
