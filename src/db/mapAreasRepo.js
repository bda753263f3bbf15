import { defineTable, JSON_TEXT, PLAIN } from "./table";

export default defineTable("map_areas", { id: PLAIN, bounds: JSON_TEXT });
