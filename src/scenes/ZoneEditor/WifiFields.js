import { useState } from "react";
import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { Icon, Text } from "react-native-paper";

import ActionButton from "~/components/ActionButton";
import Card from "~/components/Card";
import ErrorText from "~/components/ErrorText";
import Hint from "~/components/Hint";
import RoundButton from "~/components/RoundButton";
import { linkProblem } from "~/rules/input/networks";
import { MAX_NETWORKS_PER_ZONE } from "~/rules/limits";
import { useWifi, useWords } from "~/stores";

export default function WifiFields() {
  const { t } = useWords();
  const { value: ssids, onChange } = useController({ name: "ssids" }).field;
  const { wifi, readAfresh } = useWifi();
  const [problem, setProblem] = useState(null);
  const isNameHidden = wifi.status === "hidden";

  async function link() {
    const current = await readAfresh();
    const found = linkProblem(current, ssids);
    setProblem(found);
    if (!found) onChange([...ssids, current.ssid]);
  }

  function unlink(ssid) {
    setProblem(null);
    onChange(ssids.filter((other) => other !== ssid));
  }

  return (
    <Card title={t("wifi.title")}>
      <Hint>{t(isNameHidden ? "wifi.nameHidden" : "wifi.text")}</Hint>
      {ssids.map((ssid) => (
        <View key={ssid} style={styles.network}>
          <Icon source="wifi" size={22} />
          <Text variant="bodyLarge" style={styles.name}>
            {ssid}
          </Text>
          <RoundButton
            icon="close"
            label={t("wifi.unlink", { ssid })}
            onPress={() => unlink(ssid)}
          />
        </View>
      ))}
      <ActionButton
        mode="outlined"
        icon="wifi-plus"
        label={t("wifi.link")}
        disabled={isNameHidden}
        onPress={link}
      />
      <ErrorText>
        {problem &&
          t(`wifi.problems.${problem}`, { limit: MAX_NETWORKS_PER_ZONE })}
      </ErrorText>
    </Card>
  );
}

const styles = StyleSheet.create({
  network: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    marginVertical: -6,
    marginEnd: -12,
  },
  name: { flex: 1 },
});
