import * as Notifications from "expo-notifications";
import isEqual from "fast-deep-equal";

import { SECOND } from "~/rules/time";

// A notification sounds once, so an alert is a run of them, one to a ring.
// iOS holds 64 for an app, and two runs can be waiting at once.
const MOST_RINGS = 30;
const RINGS = { alarm: MOST_RINGS, call: 9 };
const RING_GAP = 5 * SECOND;
// Gives a running app time to ring by itself and withdraw the scheduled run.
const HEAD_START = 2 * SECOND;

const idsOf = (run) =>
  Array.from({ length: MOST_RINGS }, (_, ring) => `${run}-${ring}`);

async function withdraw(ids) {
  for (const id of ids) {
    await Notifications.cancelScheduledNotificationAsync(id);
    await Notifications.dismissNotificationAsync(id);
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
  const ids = idsOf(run);
  for (const [ring, identifier] of ids.slice(0, RINGS[kind]).entries()) {
    const delay = SECOND + ring * RING_GAP;
    await Notifications.scheduleNotificationAsync({
      identifier,
      content,
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
        seconds: Math.max(1, (from + delay - Date.now()) / SECOND),
      },
    });
  }
  // What is left of a longer run that this one replaces.
  await withdraw(ids.slice(RINGS[kind]));
}

export default function createNotifications() {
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

  return {
    async scheduleAlert(alert) {
      if (isEqual(alert, scheduled)) return;
      await (alert
        ? scheduleRun("coming", alert, alert.at + HEAD_START)
        : withdraw(idsOf("coming")));
      scheduled = alert;
    },
    alerts: {
      show: (alert) => scheduleRun("ringing", alert, Date.now()),
      dismiss: () => withdraw(idsOf("ringing")),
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
  };
}
