import { alarmSchema, zoneSchema } from "~/rules/input/schemas";
import {
  LATITUDE,
  LONGITUDE,
  MAX_ALARMS,
  MAX_ZONES,
  VOLUME_PERCENT,
} from "~/rules/limits";

const MAX_SECONDS = 366 * 24 * 60 * 60;

const object = (properties, required = []) => ({
  type: "object",
  properties,
  required,
  additionalProperties: false,
});
const list = (items, limits) => ({ type: "array", items, ...limits });

const seconds = { type: "number", minimum: 0, maximum: MAX_SECONDS };
const percent = { type: "number", ...VOLUME_PERCENT };
const text = { type: "string", minLength: 1 };
const flag = { type: "boolean" };

const POSITION_FIELDS = ["lat", "lng", "accuracy"];
const position = {
  lat: { type: "number", ...LATITUDE },
  lng: { type: "number", ...LONGITUDE },
  accuracy: { type: "number", minimum: 0 },
  speed: { type: "number", minimum: 0, nullable: true },
};

const step = object(
  {
    t: seconds,
    position: { ...object(position, POSITION_FIELDS), nullable: true },
    fix: object({ ...position, takenAt: { type: "number" } }, POSITION_FIELDS),
    wifi: { ...text, nullable: true },
    battery: object({ percent, charging: flag }, ["percent"]),
    sound: object({
      ringerMode: { enum: ["normal", "vibrate", "silent"] },
      ringerVol: percent,
      mediaVol: percent,
      dnd: flag,
    }),
    call: text,
    press: { enum: ["stop", "snooze"] },
    restart: { enum: ["process", "phone"] },
  },
  ["t"],
);

export const traceRowSchema = object({ t: { type: "number" }, ...position }, [
  "t",
  ...POSITION_FIELDS,
]);

// Only the names. The editors' own rules check the values when they are saved.
function someFieldsOf(schema, storedFields) {
  const edited = Object.keys(schema.properties).map((field) => [field, true]);
  return object({ ...Object.fromEntries(edited), id: text, ...storedFields });
}

export const scenarioSchema = object(
  {
    zones: list(someFieldsOf(zoneSchema, { createdAt: true }), {
      maxItems: MAX_ZONES,
    }),
    alarms: list(
      someFieldsOf(alarmSchema, {
        state: { enum: ["armed", "disarmed"] },
        armedAt: true,
        firedAt: true,
      }),
      {
        maxItems: MAX_ALARMS,
      },
    ),
    vips: list({
      ...object({ displayName: text, numbers: list(text) }, [
        "displayName",
        "numbers",
      ]),
      additionalProperties: true,
    }),
    trace: text,
    steps: list({ ...step, minProperties: 2 }),
    until: seconds,
  },
  ["until"],
);
