import { RETRY } from "~/rules/deadlines";

import { keepInStep } from "./keepInStep";
import { stalledNotice } from "./notifications";

export const DND_RULE_DROPPED_AT = "dndRuleDroppedAt";

// With no database the app can never learn that a zone has ended.
async function dropDndRule(device) {
  device.processMemory.set(DND_RULE_DROPPED_AT, String(device.clock.now()));
  await device.sound.setDnd(false);
}

export default async function reportFailedWake(context, error) {
  const { device, db, faults, words } = context;
  faults.record("check", error);

  if (!db && device.abilities.canControlSound) {
    await faults.attempt("sound", () => dropDndRule(device));
  }
  await keepInStep(context, "notices", "stalled", () =>
    device.notices.post(stalledNotice(error, words)),
  );
  await faults.attempt("checkTime", () =>
    device.background.checkAt(device.clock.now() + RETRY),
  );
}
