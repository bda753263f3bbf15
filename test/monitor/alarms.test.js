import { fromOffset } from "~/rules/geo";
import { MINUTE, SECOND } from "~/rules/time";

import { movedTo, stop, work } from "../support/places";
import { before, past, startRideAt } from "../support/rides";

async function startRinging(options) {
  const app = await startRideAt(before(300), stop, options);
  await app.phone.wait(0);
  return app;
}

describe("Snooze", () => {
  test("is quiet for a minute, then rings again inside the radius", async () => {
    const { phone } = await startRinging();
    await phone.press("Snooze");

    await phone.wait(MINUTE - SECOND);
    expect(phone.playing).toBeNull();
    await phone.wait(SECOND);
    expect(phone.playing).not.toBeNull();
  });

  test("rings again after an early alarm, although the stop is still ahead", async () => {
    const { phone } = await startRideAt(before(20000));
    await phone.rideTo(stop, 30);
    await phone.press("Snooze");

    phone.setPosition(fromOffset(phone.state.position, { east: 1500 }));
    await phone.wait(MINUTE);

    expect(phone.playing).not.toBeNull();
  });

  test("rings again on a bus that brushed the circle and looped out of it", async () => {
    const { phone } = await startRinging();
    await phone.press("Snooze");

    await phone.goTo(fromOffset(before(300), { east: 700 }));

    expect(phone.playing).not.toBeNull();
  });

  test("past the stop, it disarms with an urgent notification", async () => {
    const { phone, saved } = await startRinging();
    await phone.press("Snooze");

    await phone.rideTo(past(1500), 25);

    expect((await saved()).alarms[0].state).toBe("disarmed");
    expect(phone.notifications).toMatchObject([
      { title: "You have passed your stop", urgent: true },
    ]);
  });
});

describe("ringing", () => {
  test("is heard inside an Office zone", async () => {
    const { phone } = await startRinging({
      zones: [movedTo(work, before(300))],
    });

    expect(phone.sound.dnd).toBe(true);
    expect(phone.playing.volume).toBe(100);
  });

  test("stops by itself after ten minutes, with a notice", async () => {
    const { phone } = await startRinging();

    await phone.wait(10 * MINUTE);

    expect(phone.playing).toBeNull();
    expect(phone.notifications).toMatchObject([
      { title: "You missed an alarm" },
    ]);
  });

  test("only vibrates during a real call, and sounds when it ends", async () => {
    const { phone } = await startRinging({ state: { inCall: true } });
    expect(phone.playing.sound).toBe("vibration");

    phone.state.inCall = false;
    await phone.wait(10 * SECOND);

    expect(phone.playing.sound).toBe("siren");
  });

  test("goes on after the process is killed", async () => {
    const { phone } = await startRinging();

    await phone.restartApp();

    expect(phone.playing).not.toBeNull();
  });

  test("under a Do Not Disturb that blocks alarms is logged as such", async () => {
    const { log } = await startRinging({ state: { userDnd: "total" } });

    expect((await log()).at(-1)).toBe(
      "The alarm for My stop rang, but your own Do Not Disturb blocks alarms",
    );
  });
});

test("switching location off under an armed alarm raises an urgent notification", async () => {
  const { phone } = await startRideAt(before(20000));

  await phone.setAccess({ locationOn: false });

  expect(phone.state.notices.alarmsBlind).toMatchObject({
    title: "Your alarm may not ring",
    urgent: true,
  });
});
