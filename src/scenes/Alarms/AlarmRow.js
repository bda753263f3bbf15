import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet } from "react-native";

import ActionButton from "~/components/ActionButton";
import Card from "~/components/Card";
import Row from "~/components/Row";
import Tag from "~/components/Tag";
import { distanceM } from "~/rules/geo";
import { useAlarms, useWords } from "~/stores";

function stateLabel(alarm, latestFix, { t, distance }) {
  if (alarm.state === "disarmed") return t("alarms.disarmed");
  if (alarm.state === "ringing") {
    return t(alarm.snoozeUntil ? "alarms.snoozed" : "alarms.ringing");
  }
  return latestFix
    ? t("alarms.armedAway", { distance: distance(distanceM(alarm, latestFix)) })
    : t("alarms.armedLocating");
}

export default function AlarmRow({ alarm }) {
  const words = useWords();
  const { t } = words;
  const navigation = useNavigation();
  const { latestFix, isFixFresh, askToArm, disarm } = useAlarms();
  const [isArming, setArming] = useState(false);
  const isOff = alarm.state === "disarmed";

  async function arm() {
    setArming(true);
    await askToArm(alarm);
    setArming(false);
  }

  return (
    <Card isList>
      <Row
        look="alarm"
        title={alarm.label}
        subtitle={t("alarms.radius", {
          metres: alarm.radiusM,
          place: words.place(alarm),
        })}
        hint={t("common.opensEditor")}
        onPress={() => navigation.navigate("AlarmEditor", { id: alarm.id })}
        control={
          <ActionButton
            compact
            mode={isOff ? "contained" : "outlined"}
            label={t(isOff ? "alarms.arm" : "alarms.disarm")}
            accessibilityHint={alarm.label}
            loading={isArming}
            onPress={isOff ? arm : () => disarm(alarm.id)}
            style={styles.button}
          />
        }
      >
        <Tag
          tone={isOff ? "neutral" : "good"}
          icon={isOff ? "bell-off-outline" : "bell-ring"}
          label={stateLabel(alarm, isFixFresh ? latestFix : null, words)}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: 76, marginEnd: 4 },
});
