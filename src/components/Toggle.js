import { StyleSheet, View } from "react-native";
import { Switch, Text, TouchableRipple } from "react-native-paper";

import Hint from "./Hint";

// The whole row is the switch. `isBare` keeps the label for screen readers only.
export default function Toggle({ label, hint, value, onChange, isBare }) {
  return (
    <TouchableRipple
      role="switch"
      aria-checked={value}
      aria-label={label}
      accessibilityHint={hint}
      onPress={() => onChange(!value)}
    >
      <View style={[styles.row, isBare && styles.bare]}>
        {!isBare && (
          <View style={styles.texts}>
            <Text variant="bodyLarge">{label}</Text>
            {hint ? <Hint>{hint}</Hint> : null}
          </View>
        )}
        <View aria-hidden style={styles.inert}>
          <Switch value={value} />
        </View>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 16, minHeight: 48 },
  bare: { paddingHorizontal: 8 },
  texts: { flex: 1 },
  inert: { pointerEvents: "none" },
});
