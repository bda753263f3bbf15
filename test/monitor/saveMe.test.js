import { HOUR, MINUTE, SECOND } from "~/rules/time";

import { movedTo, party, stop, street, work } from "../support/places";
import startApp from "../support/startApp";

const countCalls = async (log) =>
  (await log()).filter((line) => line === "A fake call from Robin rang").length;

// There is no signal after the entry, unless a test gives one.
async function startAtParty(options) {
  const app = await startApp({ zones: [party], ...options });
  await app.phone.deliverFix(party);
  return app;
}

test("the call comes once a visit", async () => {
  const { phone, log } = await startApp({ zones: [party] });

  await phone.goTo(party);
  await phone.wait(HOUR);

  expect(await countCalls(log)).toBe(1);
});

test("the next visit gets a call of its own", async () => {
  const { phone, log } = await startApp({ zones: [party] });
  await phone.goTo(party);
  await phone.goTo(street);

  await phone.goTo(party);
  await phone.wait(MINUTE);

  expect(await countCalls(log)).toBe(2);
});

test("the last two minutes are sampled every 10 s", async () => {
  const { phone } = await startAtParty({
    zones: [{ ...party, saveMeMinutes: 10 }],
  });
  expect(phone.state.sampling.intervalS).toBe(60);

  await phone.wait(8 * MINUTE);

  expect(phone.state.sampling.intervalS).toBe(10);
});

test("one unconfirmed fix outside holds the call back", async () => {
  const { phone, log } = await startAtParty();
  await phone.wait(55 * SECOND);

  await phone.deliverFix(street);
  await phone.wait(HOUR);

  expect(await countCalls(log)).toBe(0);
});

test("it rings for 45 seconds", async () => {
  const { phone } = await startAtParty();

  await phone.wait(MINUTE + 44 * SECOND);
  expect(phone.state.alert).not.toBeNull();
  await phone.wait(SECOND);
  expect(phone.state.alert).toBeNull();
});

test("it is heard inside an Office zone", async () => {
  const { phone } = await startAtParty({
    zones: [party, movedTo(work, party)],
  });

  await phone.wait(MINUTE);

  expect(phone.sound).toMatchObject({ dnd: true, mediaVol: 0 });
  expect(phone.playing.sound).toBe("ringtone");
});

test("no notification gives it away", async () => {
  const { phone } = await startAtParty();

  await phone.wait(MINUTE);

  expect(phone.state.alert).toMatchObject({
    title: "Robin",
    body: "Incoming call · Mobile",
  });
  expect(JSON.stringify(phone.notifications)).not.toMatch(
    /save me|fake|party/i,
  );
});

test("it waits for a real call to end", async () => {
  const { phone } = await startAtParty({ state: { inCall: true } });
  await phone.wait(3 * MINUTE);
  expect(phone.playing).toBeNull();

  phone.state.inCall = false;
  await phone.wait(10 * SECOND);

  expect(phone.playing.sound).toBe("ringtone");
});

test("it waits for a transit alarm to be stopped", async () => {
  const { phone } = await startAtParty({ alarms: [movedTo(stop, party)] });
  await phone.wait(2 * MINUTE);
  expect(phone.playing.sound).toBe("siren");

  await phone.press("Stop");

  expect(phone.playing.sound).toBe("ringtone");
});

test("a call over ten minutes overdue is dropped", async () => {
  const { phone, log } = await startAtParty();
  phone.kill();
  await phone.wait(12 * MINUTE);

  await phone.launch();

  expect((await log()).at(-1)).toMatch(/^Dropped the call from Robin/);
});

test("the countdown survives a reboot", async () => {
  const { phone } = await startAtParty();
  await phone.wait(30 * SECOND);

  await phone.reboot();
  await phone.wait(30 * SECOND);

  expect(phone.playing.sound).toBe("ringtone");
});
