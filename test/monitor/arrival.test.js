import { distanceM, fromOffset } from "~/rules/geo";
import { HOUR, MINUTE, SECOND } from "~/rules/time";

import { stop, work } from "../support/places";
import { before, past, startRideAt } from "../support/rides";
import startApp from "../support/startApp";

describe("on a fast train", () => {
  const rides = [200, 300].flatMap((kmh) =>
    [0, 7, 14, 22, 29, 37, 44, 52, 59].map((phaseS) => ({ kmh, phaseS })),
  );

  test.each(rides)(
    "at $kmh km/h and $phaseS s out of step, it rings a minute before a stop that it runs through",
    async ({ kmh, phaseS }) => {
      const speed = kmh / 3.6;
      const { phone } = await startRideAt(before(50000 + phaseS * speed));

      await phone.rideTo(past(20000), speed);

      expect(phone.state.position.lat).toBeLessThanOrEqual(
        before(60 * speed).lat,
      );
      expect(phone.state.position.lat).toBeGreaterThan(before(120 * speed).lat);
    },
  );

  test("armed only two minutes out, it still rings a minute before", async () => {
    const speed = 300 / 3.6;
    const { phone } = await startRideAt(before(120 * speed));

    await phone.rideTo(past(20000), speed);

    expect(phone.state.position.lat).toBeLessThanOrEqual(
      before(60 * speed).lat,
    );
  });

  test("it rings within 10 s when the path between two fixes crossed the circle", async () => {
    const { phone } = await startApp({ alarms: [stop] });
    await phone.deliverFix(before(1500));
    await phone.wait(MINUTE);

    await phone.deliverFix(past(1500));
    await phone.wait(10 * SECOND);

    expect(phone.state.alert.body).toMatch(/may have just passed/);
  });

  test("with early ringing off, it rings only inside the radius", async () => {
    const { phone } = await startRideAt(before(8000), {
      ...stop,
      ringEarly: false,
    });

    await phone.rideTo(stop, 20);

    expect(phone.playing).not.toBeNull();
    expect(distanceM(phone.state.position, stop)).toBeLessThanOrEqual(500);
  });
});

describe("on a walk around the stop, outside its circle", () => {
  const WALKING_MPS = 1.4;

  async function walkAroundStop() {
    const app = await startRideAt(before(900));
    await app.phone.rideTo(fromOffset(stop, { east: 900 }), WALKING_MPS);
    await app.phone.rideTo(past(900), WALKING_MPS);
    return app;
  }

  test("it does not ring as if the circle had been crossed", async () => {
    const { phone, log } = await walkAroundStop();

    await phone.wait(MINUTE);

    expect(await log()).toEqual(["Armed My stop"]);
  });

  test("half an hour takes under two fixes a minute", async () => {
    const { phone } = await walkAroundStop();

    expect(phone.counts.fixes).toBeLessThan(60);
  });
});

describe("when the signal ends", () => {
  test("and returns an hour later beyond the stop, it rings", async () => {
    const { phone } = await startRideAt(before(1500));
    await phone.wait(5 * MINUTE);
    phone.setPosition(null);
    await phone.wait(HOUR);

    phone.setPosition(past(1500));
    await phone.rideTo(past(1600), 1);

    expect(phone.state.alert.body).toMatch(/may have just passed/);
  });

  test("4 km out at 15 m/s, it rings before arrival and says that it is an estimate", async () => {
    const { phone } = await startRideAt(before(12000));
    await phone.rideTo(before(4000), 15);

    phone.setPosition(null);
    await phone.wait((4000 / 15 - 60) * SECOND);

    expect(phone.state.alert.body).toMatch(/This is an estimate/);
  });

  test.each([
    ["a wait at a station", (phone) => phone.wait(4 * MINUTE)],
    [
      "a bend",
      (phone) => phone.rideTo(fromOffset(before(4000), { east: 600 }), 15),
    ],
  ])("just after %s, it still rings", async (_, lastThingSeen) => {
    const { phone } = await startRideAt(before(12000));
    await phone.rideTo(before(4000), 15);
    await lastThingSeen(phone);

    phone.setPosition(null);
    await phone.wait((4000 / 15 - 60) * SECOND);

    expect(phone.playing).not.toBeNull();
  });

  test("on an express, a long tunnel gets no allowance for stops", async () => {
    const { phone } = await startRideAt(before(80000));
    await phone.rideTo(before(50000), 50);

    phone.setPosition(null);
    await phone.wait((50000 / 50 - 60) * SECOND);

    expect(phone.playing).not.toBeNull();
  });

  test("a quarter of an hour after the ride has ended, it does not ring", async () => {
    const { phone, log } = await startRideAt(before(12000));
    await phone.rideTo(before(4000), 15);
    await phone.wait(15 * MINUTE);

    phone.setPosition(null);
    await phone.wait(HOUR);

    expect(await log()).toEqual(["Armed My stop"]);
  });

  test("at a desk 2 km from the stop, an hour passes with no ring", async () => {
    const { phone, log } = await startRideAt(before(2000));
    await phone.wait(2 * MINUTE);

    phone.setPosition(null);
    await phone.wait(HOUR);

    expect(await log()).toEqual(["Armed My stop"]);
  });

  test("on a ride away from the stop, it does not ring", async () => {
    const { phone, log } = await startRideAt(before(1000));
    await phone.rideTo(before(4000), 15);

    phone.setPosition(null);
    await phone.wait(HOUR);

    expect(await log()).toEqual(["Armed My stop"]);
  });

  test("a frozen position with a growing error is not taken for a halt", async () => {
    const { phone } = await startRideAt(before(12000));
    await phone.rideTo(before(4000), 15);

    for (let accuracy = 20; accuracy <= 200; accuracy += 13) {
      phone.setPosition({ ...before(4000), accuracy });
      await phone.wait(15 * SECOND);
    }

    expect(phone.playing).not.toBeNull();
  });
});

describe("with bad fixes", () => {
  test("one that jumps 30 km onto the stop, with the next one back, does not ring", async () => {
    const { phone, log } = await startRideAt(before(30000));
    await phone.wait(200 * SECOND);

    await phone.deliverFix(stop);
    await phone.wait(10 * MINUTE);

    expect(await log()).toEqual(["Armed My stop"]);
  });

  test("such a jump rings within 10 s if nothing denies it", async () => {
    const { phone } = await startApp({ alarms: [stop] });
    await phone.deliverFix(before(30000));
    await phone.wait(MINUTE);

    await phone.deliverFix(stop);
    await phone.wait(10 * SECOND);

    expect(phone.playing).not.toBeNull();
  });

  test.each([
    ["halfway to the stop", before(1100)],
    ["beyond the stop", past(700)],
    ["on the stop but vague", { ...stop, accuracy: 1200 }],
  ])("one stray fix %s does not ring at a desk", async (_, stray) => {
    const { phone, log } = await startRideAt(before(2000));
    await phone.wait(350 * SECOND);

    await phone.deliverFix(stray);
    await phone.wait(10 * MINUTE);

    expect(await log()).toEqual(["Armed My stop"]);
  });

  test("fixes good only to 800 m still ring near the stop", async () => {
    const { phone } = await startRideAt({ ...before(1500), accuracy: 800 });
    await phone.wait(MINUTE);

    await phone.goTo({ ...before(400), accuracy: 800 });

    expect(phone.playing).not.toBeNull();
  });
});

describe("with only masts to go by", () => {
  const mast = (metres) => ({ ...before(metres), accuracy: 800 });

  // A minute near each mast, given by its distance before the stop.
  async function ridePastMasts([first, ...others], alarm) {
    const app = await startRideAt(mast(first), alarm);
    for (const metres of [first, ...others]) {
      app.phone.setPosition(mast(metres));
      await app.phone.wait(MINUTE);
    }
    return app;
  }

  test("it rings as an estimate, although no mast is inside the radius", async () => {
    const { phone } = await ridePastMasts([5000, 4000, 3000, 2000, 1000]);

    expect(phone.state.alert.body).toMatch(/estimate: the signal is weak/);
  });

  test("a fast ride rings further out", async () => {
    const { phone } = await ridePastMasts([11000, 9000, 7000, 5000, 3000]);

    expect(phone.playing).not.toBeNull();
  });

  test.each([
    ["while the stop is minutes away", [9000, 8000, 7000, 6000, 5000, 4000]],
    ["between neighbouring masts", [2500, 1000, 2500, 1000]],
    ["on a ride away from the stop", [1000, 3000, 5000, 7000]],
  ])("it does not ring %s", async (_, masts) => {
    const { log } = await ridePastMasts(masts);

    expect(await log()).toEqual(["Armed My stop"]);
  });

  test.each([
    ["one quick hop, far out", before(10000), mast(8000)],
    [
      "a fix that only names the town",
      before(20000),
      { ...before(3000), accuracy: 3000 },
    ],
    [
      "a mast by the stop that is no nearer than the phone was",
      before(600),
      { ...past(700), accuracy: 250 },
    ],
  ])("it does not ring on %s", async (_, start, vagueFix) => {
    const { phone, log } = await startRideAt(start);
    await phone.wait(10 * SECOND);

    await phone.goTo(vagueFix);

    expect(await log()).toEqual(["Armed My stop"]);
  });

  test("with early ringing off, it waits for a mast inside the radius", async () => {
    const { log } = await ridePastMasts([5000, 4000, 3000, 2000, 1000], {
      ...stop,
      ringEarly: false,
    });

    expect(await log()).toEqual(["Armed My stop"]);
  });

  test("it rings after a first ride, above ground, that led away", async () => {
    const { phone } = await startRideAt(before(3000));
    await phone.rideTo(before(5000), 10);

    await phone.goTo(mast(3000));
    await phone.goTo(mast(1000));

    expect(phone.playing).not.toBeNull();
  });

  test("the ride's first position is forgotten on disarming", async () => {
    const { phone, command, saved } = await startRideAt(mast(9000), stop, {
      zones: [work],
    });
    await phone.wait(MINUTE);
    expect((await saved()).vagueStart).toMatchObject(mast(9000));

    await command("disarmAlarm", stop.id);

    expect((await saved()).vagueStart).toBeNull();
  });
});

describe("polling", () => {
  test("is fast and precise on the final approach", async () => {
    const { phone } = await startRideAt(before(20000));

    await phone.rideTo(before(3000), 15);

    expect(phone.state.sampling).toMatchObject({
      intervalS: 15,
      accuracy: "high",
    });
  });

  test("slows down again for a phone that stays put near the stop", async () => {
    const { phone } = await startRideAt(before(2000));

    await phone.wait(5 * MINUTE);

    expect(phone.state.sampling.intervalS).toBe(60);
  });
});
