import { ringingAlert } from "~/rules/alert";

import { keepInStep } from "./keepInStep";
import { alertNotification } from "./notifications";

// The sound and the notification are separate, so either works without the other.
export default async function matchAlert(wake) {
  const { device, journal, facts, words } = wake;
  const alert = ringingAlert(journal.world);

  // A siren in the middle of a real call would go straight into an ear.
  const playing = alert && {
    sound: facts.inCall ? "vibration" : alert.sound,
    endsAt: alert.endsAt,
  };
  await keepInStep(wake, "player", playing, () =>
    playing
      ? device.sound.playAlarm(playing.sound, playing.endsAt - facts.now)
      : device.sound.stopAlarm(),
  );

  await keepInStep(wake, "alert", alert, () =>
    alert
      ? device.alerts.show(alertNotification(alert, words))
      : device.alerts.dismiss(),
  );
}
