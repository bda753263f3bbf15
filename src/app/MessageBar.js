import { Snackbar } from "react-native-paper";

import { SECOND } from "~/rules/time";
import { useMessages, useWords } from "~/stores";

// Clear of the tab bar, and of the button at the foot of a form.
const ABOVE_CONTROLS = { bottom: 76 };

export default function MessageBar() {
  const { t } = useWords();
  const { message, dismiss } = useMessages();
  if (!message) return null;

  return (
    <Snackbar
      key={message}
      visible
      duration={8 * SECOND}
      action={{ label: t("common.ok") }}
      onDismiss={dismiss}
      wrapperStyle={ABOVE_CONTROLS}
    >
      {message}
    </Snackbar>
  );
}
