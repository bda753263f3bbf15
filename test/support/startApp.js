import logRepo from "~/db/logRepo";
import settingsRepo from "~/db/settingsRepo";
import worldRepo from "~/db/worldRepo";
import createWords from "~/i18n/createWords";
import { describeEvent } from "~/i18n/sentences";

import createSimulatedPhone from "../../dev/phone";
import initialState from "../../dev/phone/initialState";
import startHeadless from "../../dev/startHeadless";

// The app with no screen mounted. `state` overrides any part of the phone.
export default async function startApp({
  state,
  sound = {},
  access = {},
  settings,
  adaptDevice,
  ...records
} = {}) {
  const phone = createSimulatedPhone({
    state: { ...initialState(), ...state },
  });
  await phone.setSoundByHand(sound);
  await phone.setAccess(access);

  const app = await startHeadless(records, { phone, adaptDevice });
  await settingsRepo.change(app.storage.flags, {
    onboardingDone: true,
    ...settings,
  });
  const words = createWords(phone.device);

  return {
    phone,
    db: app.db,
    running: app,
    command: (...values) => app.monitor.command(...values),
    saved: () => worldRepo.load(app.db),
    // The activity log's sentences, the oldest first.
    log: async () =>
      (await logRepo.list(app.db))
        .reverse()
        .map((event) => describeEvent(event, words)),
  };
}

export async function countRows(db) {
  let total = 0;
  for (const { name } of await db.getAllAsync(
    "SELECT name FROM sqlite_master WHERE type = 'table'",
  )) {
    total += (await db.getFirstAsync(`SELECT count(*) AS count FROM ${name}`))
      .count;
  }
  return total;
}
