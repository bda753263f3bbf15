import logRepo from "~/db/logRepo";
import { NOTICES, offersRestore, outdatedNotices } from "~/rules/notices";

import { applyOnce } from "./keepInStep";
import { eventNotice, restoreNotice } from "./notifications";

// They wait in the log, so a process that dies before posting loses none.
async function postDueNotices({ db, device, words }) {
  const due = await logRepo.listDueNotices(db);
  if (due.length === 0) return;

  const newestById = new Map(
    due.map((event) => [NOTICES[event.type].id, event]),
  );
  for (const event of newestById.values()) {
    await device.notices.post(eventNotice(event, words));
  }
  await logRepo.markNoticesPosted(db);
}

export default async function matchNotices(wake) {
  const { device, journal, facts, words } = wake;
  await postDueNotices(wake);
  await applyOnce(
    device,
    "notices",
    outdatedNotices(journal.world, facts),
    async (outdated) => {
      for (const id of outdated) await device.notices.clear(id);
      if (offersRestore(journal.world, facts)) {
        await device.notices.post(restoreNotice(words));
      }
    },
  );
}
