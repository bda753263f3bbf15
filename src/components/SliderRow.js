import Slider from "@react-native-community/slider";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text, useTheme } from "react-native-paper";

import RoundButton from "./RoundButton";

export default function SliderRow({
  label,
  value,
  range,
  step,
  format,
  onChange,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const nudge = (by) =>
    onChange(Math.min(range.maximum, Math.max(range.minimum, value + by)));

  return (
    <View>
      <View style={styles.heading}>
        <Text variant="bodyLarge" style={styles.fill}>
          {label}
        </Text>
        <Text variant="titleMedium">{format(value)}</Text>
      </View>
      <View style={styles.track}>
        <RoundButton
          icon="minus"
          label={t("common.lower", { label })}
          onPress={() => nudge(-step)}
        />
        <Slider
          accessibilityLabel={label}
          accessibilityValue={{ text: format(value) }}
          value={value}
          minimumValue={range.minimum}
          maximumValue={range.maximum}
          step={step}
          onValueChange={onChange}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.outline}
          thumbTintColor={colors.primary}
          style={styles.slider}
        />
        <RoundButton
          icon="plus"
          label={t("common.raise", { label })}
          onPress={() => nudge(step)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center", gap: 8 },
  fill: { flex: 1 },
  track: { flexDirection: "row", alignItems: "center", marginHorizontal: -12 },
  slider: { flex: 1, height: 48 },
});
