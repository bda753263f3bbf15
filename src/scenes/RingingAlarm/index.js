import color from "open-color";
import { ScrollView, StyleSheet, View } from "react-native";
import { Icon, Text } from "react-native-paper";
import { SafeAreaView } from "react-native-safe-area-context";

import ActionButton from "~/components/ActionButton";
import { describeAlert } from "~/i18n/sentences";
import { distanceM } from "~/rules/geo";
import { useAlarms, useWords } from "~/stores";

const GROUND = color.blue[9];

export default function RingingAlarm({ alert }) {
  const words = useWords();
  const { t, distance } = words;
  const { alarms, latestFix, disarm, snooze } = useAlarms();
  const alarm = alarms.find(({ id }) => id === alert.id);
  const { title, body } = describeAlert(alert, words);
  const distanceKey =
    alert.reason === "signalLost" ? "ringing.lastSeen" : "ringing.away";
  const large = { contentStyle: styles.button, labelStyle: styles.buttonLabel };

  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView role="alert" contentContainerStyle={styles.message}>
        <View style={styles.disc}>
          <Icon source="train" size={64} color={GROUND} />
        </View>
        <Text variant="headlineLarge" role="heading" style={styles.text}>
          {title}
        </Text>
        {alarm && latestFix ? (
          <Text variant="headlineSmall" style={styles.text}>
            {t(distanceKey, {
              distance: distance(distanceM(alarm, latestFix)),
            })}
          </Text>
        ) : null}
        <Text variant="bodyLarge" style={styles.text}>
          {body}
        </Text>
      </ScrollView>
      <View style={styles.buttons}>
        <ActionButton
          {...large}
          mode="outlined"
          label={t("ringing.snooze")}
          textColor={color.white}
          style={styles.outlined}
          onPress={() => snooze(alert.id)}
        />
        <ActionButton
          {...large}
          label={t("ringing.stop")}
          buttonColor={color.white}
          textColor={GROUND}
          onPress={() => disarm(alert.id)}
        />
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: GROUND },
  message: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 12,
    padding: 24,
  },
  disc: {
    padding: 24,
    marginBottom: 12,
    borderRadius: 56,
    backgroundColor: color.blue[1],
  },
  text: { color: color.white, textAlign: "center", maxWidth: "100%" },
  buttons: { gap: 16, padding: 24 },
  button: { minHeight: 68 },
  buttonLabel: { fontSize: 22, lineHeight: 30 },
  outlined: { borderColor: color.white },
});
