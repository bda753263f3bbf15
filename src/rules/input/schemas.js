import { ALARM_SOUNDS } from "../alarms";
import { WEEKDAYS } from "../hours";
import {
  ALARM_RADIUS_M,
  LATITUDE,
  LONGITUDE,
  MAX_NAME_LENGTH,
  MAX_NETWORKS_PER_ZONE,
  MAX_SSID_LENGTH,
  SAVE_ME_MINUTES,
  VOLUME_PERCENT,
  ZONE_RADIUS_M,
} from "../limits";
import { PRESET_NAMES } from "../zones";

const record = (properties) => ({
  type: "object",
  properties,
  required: Object.keys(properties),
  additionalProperties: false,
});
const nullable = (schema) => ({ ...schema, nullable: true });

const flag = { type: "boolean" };
const caption = { type: "string", maxLength: MAX_NAME_LENGTH };
const name = { ...caption, minLength: 1 };
const ssid = { type: "string", minLength: 1, maxLength: MAX_SSID_LENGTH };
const volume = { type: "integer", ...VOLUME_PERCENT };
const minuteOfDay = { type: "integer", minimum: 0, maximum: 24 * 60 - 1 };
const centre = {
  lat: { type: "number", ...LATITUDE },
  lng: { type: "number", ...LONGITUDE },
};

const hours = record({
  days: { type: "array", minItems: 1, items: { enum: WEEKDAYS } },
  start: minuteOfDay,
  end: minuteOfDay,
});

export const zoneSchema = record({
  name,
  kind: { enum: ["sound", "saveme"] },
  ...centre,
  radiusM: { type: "integer", ...ZONE_RADIUS_M },
  preset: { enum: PRESET_NAMES },
  ringerMode: { enum: ["normal", "vibrate", "silent"] },
  ringerVol: volume,
  mediaVol: nullable(volume),
  dnd: flag,
  vipPass: flag,
  saveMeMinutes: nullable({ type: "integer", ...SAVE_ME_MINUTES }),
  fakeCallerName: nullable(name),
  fakeCallerLabel: nullable(caption),
  ssids: {
    type: "array",
    maxItems: MAX_NETWORKS_PER_ZONE,
    uniqueItems: true,
    items: ssid,
  },
  hours: nullable(hours),
  priority: { type: "integer" },
  enabled: flag,
});

export const alarmSchema = record({
  label: name,
  ...centre,
  radiusM: { type: "integer", ...ALARM_RADIUS_M },
  sound: { enum: ALARM_SOUNDS },
  ringEarly: flag,
});

export const callSchema = record({
  callerName: name,
  callerLabel: caption,
  delay: { type: "integer" },
});
