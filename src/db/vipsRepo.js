import { defineTable, FLAG, JSON_TEXT, PLAIN } from "./table";

export default defineTable("vips", {
  id: PLAIN,
  contactId: PLAIN,
  lookupKey: PLAIN,
  displayName: PLAIN,
  numbers: JSON_TEXT,
  starredByApp: FLAG,
});
