import { canTakeFixesInBackground } from "~/rules/access";
import { comingAlert } from "~/rules/alert";
import { nextCheckAt } from "~/rules/deadlines";
import { geofencesFor } from "~/rules/geofences";
import { samplingFor } from "~/rules/sampling";
import { needsService } from "~/rules/service";

import { forgetApplied, keepInStep } from "./keepInStep";
import matchAlert from "./matchAlert";
import matchNotices from "./matchNotices";
import matchSound from "./matchSound";
import { alertNotification, statusNotification } from "./notifications";
import { starVips } from "./vips";

async function matchService(wake) {
  const { device, journal, facts, words } = wake;
  if (!facts.runsOwnService) return;

  const usesLocation = canTakeFixesInBackground(facts.access);
  const status = needsService(journal.world)
    ? { ...statusNotification(journal.world, words), usesLocation }
    : null;
  await keepInStep(wake, "service", status, () =>
    status ? device.background.start(status) : device.background.stop(),
  );
}

// A VIP may have been unstarred in Contacts since the last time that it mattered.
function matchStars(wake) {
  const profile = wake.journal.world.sound?.profile;
  const zoneId =
    profile?.dndRule?.allowStarred && wake.facts.access.contacts
      ? profile.zoneId
      : null;
  return keepInStep(wake, "stars", zoneId, () => zoneId && starVips(wake));
}

async function matchLocation(wake) {
  const { device, faults, journal, facts, asksForFix } = wake;
  const { setSampling, setGeofences, requestFix } = device.location;
  await keepInStep(
    wake,
    "polling",
    samplingFor(journal.world, facts),
    setSampling,
  );
  await keepInStep(
    wake,
    "geofences",
    geofencesFor(journal.world, facts),
    setGeofences,
  );
  await faults.attempt("fix", () => asksForFix && requestFix());
}

// Set on every wake, because the system forgets an alarm once it has fired.
async function setDeadlines({ device, faults, journal, facts, words }) {
  const alert = comingAlert(journal.world, facts.now);
  await faults.attempt("ringTime", () =>
    device.background.ringAt(
      alert && { at: alert.at, ...alertNotification(alert, words) },
    ),
  );
  const checkAt = nextCheckAt(journal.world, facts, faults.list().length > 0);
  await faults.attempt("checkTime", () => device.background.checkAt(checkAt));
}

// Makes the phone match the saved world.
export default async function matchPhone(wake) {
  const { device, faults, journal, presses, failure } = wake;
  if (presses.length > 0) {
    // A button silences the player by itself, whatever was decided since.
    forgetApplied(device, "player");
    await faults.attempt("buttons", () => device.presses.clear(presses.length));
  }

  // First, because Android ignores sound calls from an app with no service.
  await matchService(wake);
  await matchAlert(wake);
  await faults.attempt("sound", () => matchSound(wake));
  await faults.attempt("save", journal.save);
  await matchStars(wake);
  await matchLocation(wake);
  await faults.attempt("notices", () => matchNotices(wake));
  // Again, because a finished restore may have left nothing to run it for.
  await matchService(wake);
  if (failure) {
    // The phone has reported that something it accepted failed later. The next wake redoes it.
    faults.record(failure.part, failure.error);
    forgetApplied(device, failure.part);
  }
  await setDeadlines(wake);
  await journal.save();
}
