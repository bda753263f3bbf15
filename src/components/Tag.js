import { View } from "react-native";
import { Icon, Text } from "react-native-paper";

import { themedStyles } from "~/theme";

// A short state beside a name. `tone` is "good", "warning" or "neutral".
export default function Tag({ label, icon, tone = "good" }) {
  const styles = useStyles();
  const { color, backgroundColor } = styles[tone];
  return (
    <View style={[styles.tag, { backgroundColor }]}>
      <Icon source={icon} size={14} color={color} />
      <Text variant="labelMedium" style={[styles.label, { color }]}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  tag: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "flex-start",
    maxWidth: "100%",
    gap: 4,
    marginTop: 2,
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: 6,
  },
  label: { flexShrink: 1 },
  good: {
    color: colors.onPrimaryContainer,
    backgroundColor: colors.primaryContainer,
  },
  warning: {
    color: colors.onWarningContainer,
    backgroundColor: colors.warningContainer,
  },
  neutral: {
    color: colors.onSurfaceVariant,
    backgroundColor: colors.surfaceVariant,
  },
}));
