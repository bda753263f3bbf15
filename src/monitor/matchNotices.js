import logRepo from "~/db/logRepo";
import { NOTICES, SOUND_FAILURE_NOTICE } from "~/rules/notices";
import { failedSteps } from "~/rules/sound/outcome";

import { keepInStep } from "./keepInStep";
import {
  eventNotice,
  restoreNotice,
  RESTORE_NOTICE,
  STALLED_NOTICE,
} from "./notifications";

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
  const { device, faults, journal, facts, words } = wake;
  const { sound } = journal.world;
  const { post, clear } = device.notices;

  await faults.attempt("notices", () => postDueNotices(wake));

  // The app may never see the exit, so the way back to sound stays in view.
  const offersRestore =
    Boolean(sound?.snapshot && sound.profile.borrows) &&
    !facts.access.backgroundLocation;
  await keepInStep(wake, "restoreNotice", offersRestore, () =>
    offersRestore ? post(restoreNotice(words)) : clear(RESTORE_NOTICE),
  );

  const soundWorks = failedSteps(sound).length === 0;
  await keepInStep(
    wake,
    "failureNotice",
    soundWorks,
    () => soundWorks && clear(SOUND_FAILURE_NOTICE),
  );
  await keepInStep(wake, "stalledNotice", false, () => clear(STALLED_NOTICE));
}
