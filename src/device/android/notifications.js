import { Notifier } from "../../../modules/phone-control";
import { isInFront } from "../app";

export default {
  alerts: {
    // An app that is in view shows the alert itself.
    show: (alert) => Notifier.showAlert(JSON.stringify(alert), !isInFront()),
    dismiss: () => Notifier.dismissAlert(),
    closeScreen: () => Notifier.closeAlertScreen(),
  },
  notices: {
    post: ({ id, urgent = false, ...message }) =>
      Notifier.postNotice(id, JSON.stringify(message), urgent),
    clear: (id) => Notifier.clearNotice(id),
  },
  presses: {
    read: async () =>
      (await Notifier.readPresses()).map((button) => JSON.parse(button)),
    clear: (count) => Notifier.clearPresses(count),
  },
};
