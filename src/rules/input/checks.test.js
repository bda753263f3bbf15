import { ALARM_DEFAULTS } from "../alarms";
import { ZONE_DEFAULTS } from "../zones";
import { compileCheck } from "./checks";

const VALID = {
  zone: { ...ZONE_DEFAULTS, preset: "custom", name: "Work", lat: 48, lng: 11 },
  alarm: { ...ALARM_DEFAULTS, label: "Stop", lat: 48, lng: 11 },
};

const badFields = (kind, changes) =>
  compileCheck(kind)({ ...VALID[kind], ...changes }).problems.map(
    ({ field }) => field,
  );

test.each([
  ["zone", "radiusM", 50, 2000],
  ["zone", "ringerVol", 0, 100],
  ["zone", "mediaVol", 0, 100],
  ["alarm", "radiusM", 200, 3000],
  ["alarm", "lng", -180, 180],
])("a %s's %s runs from %d to %d", (kind, field, lowest, highest) => {
  const results = [lowest - 1, lowest, highest, highest + 1].map((value) =>
    badFields(kind, { [field]: value }),
  );

  expect(results).toEqual([[field], [], [], [field]]);
});

test("a name is counted in characters, after trimming", () => {
  expect(badFields("zone", { name: ` ${"🏠".repeat(40)} ` })).toEqual([]);
});

test("a bad timer does not block a sound zone, where it cannot be seen", () => {
  expect(badFields("zone", { saveMeMinutes: "soon" })).toEqual([]);
});
