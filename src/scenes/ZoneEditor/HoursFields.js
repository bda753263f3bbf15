import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import Card from "~/components/Card";
import Choices from "~/components/Choices";
import ErrorText from "~/components/ErrorText";
import Hint from "~/components/Hint";
import Toggle from "~/components/Toggle";
import { endsNextDay, WEEKDAYS, WORKING_HOURS } from "~/rules/hours";
import { useWords } from "~/stores";

import TimeButton from "./TimeButton";

export default function HoursFields() {
  const { t } = useWords();
  const {
    field: { value: hours, onChange },
    fieldState: { error },
  } = useController({ name: "hours" });
  const bind = (part) => ({
    value: hours[part],
    onChange: (value) => onChange({ ...hours, [part]: value }),
  });

  return (
    <Card title={t("hours.title")}>
      <Toggle
        label={t("hours.limit")}
        value={hours !== null}
        onChange={(isOn) => onChange(isOn ? WORKING_HOURS : null)}
      />
      {hours ? (
        <>
          <Choices
            label={t("hours.days")}
            options={WEEKDAYS.map((day) => ({
              value: day,
              label: t(`days.short.${day}`),
              spokenLabel: t(`days.long.${day}`),
            }))}
            {...bind("days")}
          />
          <ErrorText>{error?.message}</ErrorText>
          <View style={styles.times}>
            <TimeButton label={t("hours.from")} {...bind("start")} />
            <TimeButton label={t("hours.to")} {...bind("end")} />
          </View>
          {endsNextDay(hours) && <Hint>{t("hours.overnight")}</Hint>}
        </>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  times: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
});
