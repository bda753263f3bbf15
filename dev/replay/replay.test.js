import fs from "fs";
import os from "os";
import path from "path";

import playScenario from "./playScenario";
import readScenario from "./readScenario";

const place = { lat: 48, lng: 11, accuracy: 10 };
const zones = [{ name: "Work", lat: 48, lng: 11 }];
const alarms = [{ label: "Stop", lat: 48, lng: 11 }];

const folder = fs.mkdtempSync(path.join(os.tmpdir(), "replay-"));
afterAll(() => fs.rmSync(folder, { recursive: true }));

async function playFiles(scenario, trace = "") {
  fs.writeFileSync(
    path.join(folder, "scenario.json"),
    JSON.stringify(scenario),
  );
  fs.writeFileSync(path.join(folder, "trace.csv"), trace);
  return playScenario(readScenario(path.join(folder, "scenario.json")));
}

const timesOf = (type, { timeline }) =>
  timeline.filter((entry) => entry.type === type).map(({ t }) => t);

test("the example silences the phone and then restores it", async () => {
  const { timeline } = await playScenario(
    readScenario(path.join(__dirname, "examples/office.json")),
  );

  expect(timeline.filter(({ type }) => type === "sound")).toMatchObject([
    { t: 60, ringerMode: "silent" },
    { t: 200, ringerMode: "normal" },
  ]);
});

test("a row of a trace is delivered only when the app wants a fix", async () => {
  const trace = [0, 20, 40, 61, 80, 120, 121].map((t) => ({ t, ...place }));

  expect((await playScenario({ zones, trace, until: 200 })).fixes).toBe(3);
});

test("a position is reported when the next fix is due", async () => {
  const steps = [
    { t: 0, position: { ...place, lat: 49 } },
    { t: 70, position: place },
  ];

  expect(
    timesOf("entered", await playScenario({ zones, steps, until: 200 })),
  ).toEqual([120]);
});

test("a change by hand is not listed as the app's", async () => {
  const result = await playScenario({
    zones,
    steps: [{ t: 5, sound: { mediaVol: 20 } }],
    until: 10,
  });

  expect(result).toMatchObject({ timeline: [], sound: { mediaVol: 20 } });
});

test("a snoozed alarm rings again across a reboot", async () => {
  const steps = [
    { t: 10, fix: place },
    { t: 20, press: "snooze" },
    { t: 30, restart: "phone" },
  ];

  expect(
    timesOf("alarm", await playScenario({ alarms, steps, until: 100 })),
  ).toEqual([10, 80]);
});

test("fixes are counted up to the first alarm", async () => {
  expect(
    (
      await playScenario({
        alarms,
        steps: [{ t: 0, position: place }],
        until: 300,
      })
    ).fixes,
  ).toBe(1);
});

test("a trace as a spreadsheet saves it plays like a clean one", async () => {
  const result = await playFiles(
    { zones, trace: "trace.csv", until: 10 },
    '\ufeffT, Lat ,lng,accuracy\r\n"5",48,11,10\r\n,,,\r\n',
  );

  expect(timesOf("entered", result)).toEqual([5]);
});

test.each([
  [{}, "", "must have required property 'until'"],
  [
    { until: 9, steps: [{ t: 1, wfi: "x" }] },
    "",
    "steps/0 must NOT have additional properties: wfi",
  ],
  [
    { until: 9, zones: [{ ...zones[0], radiusM: 10 }] },
    "",
    "zones/0/radiusM must be >= 50",
  ],
  [
    { until: 9, zones: [{ ...zones[0], radius: 300 }] },
    "",
    "zones/0 must NOT have additional properties: radius",
  ],
  [
    { until: 9, trace: "trace.csv" },
    "t,lat,lng,accuracy\n1,,11,10",
    "trace.csv: line 2/lat must be number",
  ],
])("%j is refused, naming the cause", async (scenario, trace, cause) => {
  await expect(playFiles(scenario, trace)).rejects.toThrow(cause);
});
