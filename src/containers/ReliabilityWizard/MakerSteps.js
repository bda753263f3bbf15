import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import ActionButton from "~/components/ActionButton";
import Card from "~/components/Card";
import Hint from "~/components/Hint";
import { makerOf } from "~/rules/makers";
import { useAccess, useDevice, useWords } from "~/stores";

export default function MakerSteps() {
  const { t } = useWords();
  const { openAutoStart } = useAccess();
  const maker = makerOf(useDevice().maker.name());
  const { title, steps } = t(`makers.${maker}`, { returnObjects: true });

  return (
    <Card title={title}>
      {steps.map((step, index) => (
        <View key={step} style={styles.step}>
          <Text variant="titleSmall">{index + 1}.</Text>
          <Text variant="bodyMedium" style={styles.text}>
            {step}
          </Text>
        </View>
      ))}
      <Hint>{t("reliability.makerNote")}</Hint>
      <ActionButton
        mode="outlined"
        icon="open-in-new"
        label={t(
          maker === "other"
            ? "reliability.openAppInfo"
            : "reliability.openAutoStart",
        )}
        onPress={openAutoStart}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: "row", gap: 8 },
  text: { flex: 1 },
});
