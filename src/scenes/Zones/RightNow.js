import { StyleSheet, View } from "react-native";
import { Text, useTheme } from "react-native-paper";

import Card from "~/components/Card";
import Hint from "~/components/Hint";
import { describeSituation } from "~/i18n/sentences";
import { useStatus, useWords } from "~/stores";

import PauseButton from "./PauseButton";
import Problems from "./Problems";

export default function RightNow() {
  const words = useWords();
  const { t, time } = words;
  const { colors } = useTheme();
  const { situation, checkedAt } = useStatus();
  const { headline, details } = describeSituation(situation, words);

  return (
    <Card>
      <View aria-live="polite" style={styles.texts}>
        <Text
          variant="titleSmall"
          role="heading"
          style={{ color: colors.primary }}
        >
          {t("now.title")}
        </Text>
        <Text variant="titleLarge" style={styles.headline}>
          {headline}
        </Text>
        {details.map((detail) => (
          <Hint key={detail}>{detail}</Hint>
        ))}
      </View>
      <Problems />
      <View style={styles.foot}>
        <Hint style={styles.checked}>
          {checkedAt
            ? t("now.checked", { time: time(checkedAt) })
            : t("now.nothingToCheck")}
        </Hint>
        <PauseButton />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { gap: 4 },
  headline: { fontSize: 17, lineHeight: 24 },
  foot: { flexDirection: "row", alignItems: "center", gap: 8 },
  checked: { flex: 1 },
});
