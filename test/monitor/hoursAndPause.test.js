import { WEEKDAYS, WORKING_HOURS } from "~/rules/hours";
import { HOUR, MINUTE } from "~/rules/time";

import { movedTo, party, stop, work } from "../support/places";
import startApp from "../support/startApp";

// The phone lies still on Work's network, so no fix ever wakes the app.
function startAtWork(hours, time = "2027-01-04T08:00+01:00") {
  const state = { wifi: "WorkNet", now: Date.parse(time) };
  return startApp({ zones: [{ ...work, ssids: ["WorkNet"], hours }], state });
}

// The moments, in UTC, at which the phone goes silent or loud.
async function changesDuring(phone, length) {
  const changes = [];
  let wasSilent = phone.sound.dnd;
  phone.subscribe(() => {
    if (phone.sound.dnd !== wasSilent) {
      changes.push(new Date(phone.state.now).toISOString().slice(5, 16));
    }
    wasSilent = phone.sound.dnd;
  });
  await phone.wait(length);
  return changes;
}

describe("hours", () => {
  test("start and end on the minute, and skip the weekend", async () => {
    const { phone } = await startAtWork(
      WORKING_HOURS,
      "2027-01-08T07:07+01:00",
    );

    expect(await changesDuring(phone, 76 * HOUR)).toEqual([
      "01-08T08:00",
      "01-08T16:30",
      "01-11T08:00",
    ]);
  });

  test("that run overnight belong to the day on which they start", async () => {
    const { phone } = await startAtWork(
      { days: [7], start: 22 * 60, end: 6 * 60 },
      "2027-01-09T12:07+01:00",
    );

    expect(await changesDuring(phone, 72 * HOUR)).toEqual([
      "01-10T21:00",
      "01-11T05:00",
    ]);
  });

  test.each([
    ["starts", "2027-03-27T12:07+01:00", ["03-27T21:00", "03-28T05:00"]],
    ["ends", "2027-10-30T12:07+02:00", ["10-30T20:00", "10-31T06:00"]],
  ])(
    "follow the clock on the night that daylight saving %s",
    async (_, time, changes) => {
      const { phone } = await startAtWork(
        { days: WEEKDAYS, start: 22 * 60, end: 7 * 60 },
        time,
      );

      expect(await changesDuring(phone, 24 * HOUR)).toEqual(changes);
    },
  );

  test("that end in the repeated hour end once", async () => {
    const { phone } = await startAtWork(
      { days: WEEKDAYS, start: 22 * 60, end: 2 * 60 + 30 },
      "2027-10-30T12:07+02:00",
    );

    expect(await changesDuring(phone, 24 * HOUR)).toHaveLength(2);
  });

  test("follow a change of time zone", async () => {
    const { phone } = await startAtWork(WORKING_HOURS);
    expect(phone.sound.dnd).toBe(false);

    await phone.change({ timeZone: "Asia/Kolkata" });

    expect(phone.sound.dnd).toBe(true);
  });

  test("start on time after a reboot", async () => {
    const { phone } = await startAtWork(
      WORKING_HOURS,
      "2027-01-04T08:07+01:00",
    );

    await phone.reboot();

    expect(await changesDuring(phone, 2 * HOUR)).toEqual(["01-04T08:00"]);
  });
});

describe("a pause from the notification", () => {
  test.each([
    ["Pause 1 hour", ["01-04T08:00"]],
    ["Till tomorrow", ["01-05T05:00"]],
    ["Till resumed", []],
  ])(
    "%s restores the sound for that long, across a reboot",
    async (button, changes) => {
      const { phone } = await startAtWork(null);

      await phone.press(button);
      await phone.reboot();

      expect(phone.sound).toMatchObject({ dnd: false, mediaVol: 50 });
      expect(await changesDuring(phone, 48 * HOUR)).toEqual(changes);
    },
  );

  test("Resume silences the phone again", async () => {
    const { phone } = await startAtWork(null);
    await phone.press("Till resumed");

    await phone.press("Resume");

    expect(phone.sound.dnd).toBe(true);
  });

  test("does not stop an armed alarm", async () => {
    const { phone } = await startApp({ zones: [work], alarms: [stop] });
    await phone.press("Pause 1 hour");

    await phone.goTo(stop);

    expect(phone.playing.sound).toBe("siren");
  });

  test("does not stop Save Me", async () => {
    const { phone } = await startApp({ zones: [work, movedTo(party, work)] });
    await phone.press("Pause 1 hour");

    await phone.deliverFix(work);
    await phone.wait(MINUTE);

    expect(phone.playing.sound).toBe("ringtone");
  });
});
