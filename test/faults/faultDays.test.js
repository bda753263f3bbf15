import * as fc from "fast-check";

import { without } from "~/rules/collections";

import { day } from "./days";
import liveDay from "./liveDay";

const DAYS = Number(process.env.FAULT_DAYS ?? 25);
const SEED = Number(process.env.FAULT_SEED ?? 1);
const LOUDEST_ZONE_STEP = 1;

function expectNoSilenceOfOurs({ ringerMode = "normal", ...steps }, choices) {
  if (!choices.ringerMode) expect(ringerMode).toBe("normal");
  expect(Math.min(...Object.values(steps))).toBeGreaterThan(LOUDEST_ZONE_STEP);
}

function expectOneCallAVisit(lines) {
  const story = lines
    .filter((line) => /^Entered Party|fake call/.test(line))
    .join("\n");
  expect(story).not.toMatch(/rang\nA fake call/);
}

async function checkAlways({ phone, saved, log }, choices, armedAtStart) {
  const { sound, alarms } = await saved();
  expectNoSilenceOfOurs(
    { ...sound?.owed, ...sound?.snapshot?.levels },
    choices,
  );
  expect(phone.state.userDnd !== null).toBe(choices.dnd ?? false);
  expectOneCallAVisit(await log());
  expect(alarms.filter(({ state }) => state === "armed")).toMatchObject(
    armedAtStart,
  );
}

async function checkOutside({ phone, saved, log }, choices) {
  const { ringerMode, ringerStep, mediaSteps, alarmStep, dndRule } =
    phone.state;
  const levels = { ringerMode, ringerStep, ...mediaSteps };
  expect((await saved()).sound).toBeNull();
  expect({ dndRule, alarmStep }).toEqual({ dndRule: null, alarmStep: 6 });
  expectNoSilenceOfOurs(levels, choices);

  const wasAtHome = (await log()).some((line) => line.includes("Home"));
  if (!wasAtHome && Object.keys(without(choices, "dnd")).length === 0) {
    expect(levels).toEqual({
      ringerMode: "normal",
      ringerStep: 7,
      speaker: 5,
      wired: 5,
      bluetooth: 5,
    });
  }
}

test(
  `the app keeps its promises through ${DAYS} generated days of faults`,
  () =>
    fc.assert(
      fc.asyncProperty(day, (plan) =>
        liveDay(plan, { checkAlways, checkOutside }),
      ),
      { numRuns: DAYS, seed: SEED },
    ),
  DAYS * 5000,
);
