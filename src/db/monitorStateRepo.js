import { defineTable, JSON_TEXT, PLAIN } from "./table";

export default defineTable("monitor_state", { name: PLAIN, value: JSON_TEXT });
