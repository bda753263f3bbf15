import { defineTable, FLAG, PLAIN, TIME } from "./table";

export default defineTable("visits", {
  zoneId: PLAIN,
  inside: FLAG,
  source: PLAIN,
  enteredAt: TIME,
  activeSince: TIME,
  passingSince: TIME,
  leavingSince: TIME,
  vaguelyAwaySince: TIME,
  wifiLostAt: TIME,
  saveMeFireAt: TIME,
  saveMeFired: FLAG,
});
