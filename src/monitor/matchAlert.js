import { playbackFor, ringingAlert } from "~/rules/alert";

import { keepInStep } from "./keepInStep";
import { alertNotification } from "./notifications";

// The sound and the notification are separate, so either works without the other.
export default async function matchAlert(wake) {
  const { device, journal, facts, words } = wake;
  const alert = ringingAlert(journal.world);
  const playback = playbackFor(journal.world, facts);

  await keepInStep(wake, "player", playback, () => {
    if (!playback) return device.sound.stopAlarm();
    const { sound, volume, endsAt } = playback;
    return device.sound.playAlarm(sound, {
      volume,
      length: endsAt - facts.now,
    });
  });

  await keepInStep(wake, "alert", alert, () =>
    alert
      ? device.alerts.show(alertNotification(alert, words))
      : device.alerts.dismiss(),
  );
}
