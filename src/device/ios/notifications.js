import * as Notifications from "expo-notifications";
import isEqual from "fast-deep-equal";

import { SECOND } from "~/rules/time";

// A notification sounds once, so an alert is a run of them, one to a ring.
const RING_DELAYS = [1, 6, 11, 16, 21, 26, 31, 36, 41].map(
  (seconds) => seconds * SECOND,
);
// Gives a running app time to ring by itself and withdraw the scheduled run.
const HEAD_START = 2 * SECOND;

async function withdrawRun(run) {
  for (const delay of RING_DELAYS) {
    await Notifications.cancelScheduledNotificationAsync(`${run}-${delay}`);
    await Notifications.dismissNotificationAsync(`${run}-${delay}`);
  }
}

async function scheduleRun(run, { title, body, kind, sound, buttons }, from) {
  const actions = buttons.map(({ command, label }) => ({
    identifier: command,
    buttonTitle: label,
    options: { opensAppToForeground: true },
  }));
  await Notifications.setNotificationCategoryAsync(kind, actions);

  const content = {
    title,
    body,
    sound: `${sound}.wav`,
    categoryIdentifier: kind,
    interruptionLevel: "timeSensitive",
    data: { buttons },
  };
  for (const delay of RING_DELAYS) {
    await Notifications.scheduleNotificationAsync({
      identifier: `${run}-${delay}`,
      content,
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
        seconds: Math.max(1, (from + delay - Date.now()) / SECOND),
      },
    });
  }
}

export default function createNotifications(wake) {
  const presses = [];
  let scheduled;

  // An app that is in view shows and plays an alert itself.
  Notifications.setNotificationHandler({
    async handleNotification({ request }) {
      const isNotice = !request.content.data?.buttons;
      return {
        shouldShowBanner: isNotice,
        shouldShowList: isNotice,
        shouldPlaySound: isNotice,
        shouldSetBadge: false,
      };
    },
  });

  Notifications.addNotificationResponseReceivedListener(
    ({ actionIdentifier, notification }) => {
      const buttons = notification.request.content.data?.buttons ?? [];
      presses.push(
        ...buttons.filter(({ command }) => command === actionIdentifier),
      );
      wake();
    },
  );

  return {
    async scheduleAlert(alert) {
      if (isEqual(alert, scheduled)) return;
      await (alert
        ? scheduleRun("coming", alert, alert.at + HEAD_START)
        : withdrawRun("coming"));
      scheduled = alert;
    },
    alerts: {
      show: (alert) => scheduleRun("ringing", alert, Date.now()),
      dismiss: () => withdrawRun("ringing"),
    },
    notices: {
      post: ({ id, title, body, urgent }) =>
        Notifications.scheduleNotificationAsync({
          identifier: id,
          content: {
            title,
            body,
            sound: urgent ? "bell.wav" : true,
            interruptionLevel: urgent ? "timeSensitive" : "active",
          },
          trigger: null,
        }),
      clear: (id) => Notifications.dismissNotificationAsync(id),
    },
    presses: {
      read: () => [...presses],
      clear: (count) => presses.splice(0, count),
    },
  };
}
