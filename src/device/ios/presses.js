import * as Notifications from "expo-notifications";
import isEqual from "fast-deep-equal";

function pressedButtons({ actionIdentifier, notification }) {
  const buttons = notification.request.content.data?.buttons ?? [];
  return buttons.filter(({ command }) => command === actionIdentifier);
}

export default function createPresses(wake) {
  // A press that starts the app can arrive before anything listens.
  const first = Notifications.getLastNotificationResponse();
  const presses = first ? pressedButtons(first) : [];

  Notifications.addNotificationResponseReceivedListener((response) => {
    if (!isEqual(response, first)) presses.push(...pressedButtons(response));
    wake();
  });

  return {
    read: () => [...presses],
    clear: (count) => presses.splice(0, count),
  };
}
