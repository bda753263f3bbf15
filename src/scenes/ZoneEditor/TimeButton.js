import { useState } from "react";
import { StyleSheet } from "react-native";
import {
  en,
  registerTranslation,
  TimePickerModal,
} from "react-native-paper-dates";

import ActionButton from "~/components/ActionButton";
import { toClockTime } from "~/rules/hours";
import { useDevice, useWords } from "~/stores";

registerTranslation("en", en);

// `value` is minutes after midnight.
export default function TimeButton({ label, value, onChange }) {
  const { t, timeOfDay } = useWords();
  const { locale } = useDevice();
  const [isPicking, setPicking] = useState(false);
  const { hour, minute } = toClockTime(value);

  function confirm({ hours, minutes }) {
    setPicking(false);
    onChange((hours % 24) * 60 + minutes);
  }

  return (
    <>
      <ActionButton
        mode="outlined"
        compact
        label={`${label} ${timeOfDay(value)}`}
        onPress={() => setPicking(true)}
        style={styles.button}
      />
      {isPicking && (
        <TimePickerModal
          visible
          locale="en"
          label={label}
          hours={hour}
          minutes={minute}
          use24HourClock={locale.uses24HourClock()}
          confirmLabel={t("common.ok")}
          cancelLabel={t("common.cancel")}
          onConfirm={confirm}
          onDismiss={() => setPicking(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
