import { defineTable, FLAG, PLAIN, TIME } from "./table";

export default defineTable("alarms", {
  id: PLAIN,
  label: PLAIN,
  lat: PLAIN,
  lng: PLAIN,
  radiusM: PLAIN,
  sound: PLAIN,
  ringEarly: FLAG,
  state: PLAIN,
  armedAt: TIME,
  firedAt: TIME,
  ringReason: PLAIN,
  snoozeUntil: TIME,
  closestM: PLAIN,
});
