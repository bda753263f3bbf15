import { normaliseNumbers } from "~/rules/input/phoneNumbers";
import { SECOND } from "~/rules/time";

import createSimulatedPhone from "../phone";
import { changeByHand } from "../phone/audio";
import { REGION } from "../phone/contacts";
import startHeadless from "../startHeadless";
import recordTimeline from "./recordTimeline";

const BUTTONS = { stop: "Stop", snooze: "Snooze" };

function stepActions(phone, recorder, timeAt) {
  return {
    position: phone.setPosition,
    fix: ({ takenAt, ...fix }) =>
      phone.deliverFix({
        ...fix,
        takenAt: takenAt === undefined ? undefined : timeAt(takenAt),
      }),
    wifi: phone.joinWifi,
    battery: (battery) =>
      phone.change({ battery: { charging: false, ...battery } }),
    sound(changes) {
      changeByHand(phone.state, changes);
      recorder.overlookSoundChange();
      return phone.announceChange();
    },
    call(number) {
      const outcome = phone.receiveCall(normaliseNumbers([number], REGION)[0]);
      recorder.add({ type: "call", number, rang: outcome === "rang", outcome });
    },
    press: (button) =>
      phone.state.alert?.kind === "alarm"
        ? phone.press(BUTTONS[button])
        : recorder.add({ type: "nothingToPress", button }),
    restart: (what) => (what === "phone" ? phone.reboot() : phone.restartApp()),
  };
}

// Plays a scenario through the real monitor. Its `trace` is a list of rows.
export default async function playScenario({
  steps = [],
  trace = [],
  until,
  ...records
}) {
  const phone = createSimulatedPhone({ sendsGeofenceEvents: false });
  const { db } = await startHeadless(records, { phone });
  const start = phone.state.now;
  const timeAt = (seconds) => start + Math.round(seconds * SECOND);

  const recorder = recordTimeline(phone, db);
  await recorder.catchUp();
  const actions = stepActions(phone, recorder, timeAt);
  const stepsLeft = [...steps].sort((a, b) => a.t - b.t).reverse();

  async function playUntil(seconds) {
    while (stepsLeft.at(-1)?.t <= seconds) {
      const { t, ...step } = stepsLeft.pop();
      await phone.runUntil(timeAt(t));
      for (const [name, value] of Object.entries(step)) {
        await actions[name](value);
      }
    }
    await phone.runUntil(timeAt(seconds));
  }

  for (const { t, ...fix } of trace) {
    if (t > until || timeAt(t) < phone.state.now) continue;
    await playUntil(t);
    if (phone.isFixWanted()) await phone.deliverFix(fix);
  }
  await playUntil(until);
  await phone.wait(0);

  await db.closeAsync();
  return recorder.result();
}
