import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import Card from "~/components/Card";
import Hint from "~/components/Hint";
import Logo from "~/components/Logo";
import { useDevice, useWords } from "~/stores";

export default function About() {
  const { t } = useWords();
  const { version } = useDevice().app;

  return (
    <Card title={t("about.title")}>
      <View style={styles.identity}>
        <Logo size={48} />
        <View>
          <Text variant="titleMedium">{t("about.name")}</Text>
          <Hint>{t("about.version", { version })}</Hint>
        </View>
      </View>
      <Text variant="bodyLarge">{t("about.motto")}</Text>
      <Hint variant="bodySmall">{t("about.credits")}</Hint>
    </Card>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: "row", alignItems: "center", gap: 14 },
});
