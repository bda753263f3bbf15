import { View } from "react-native";
import { Icon, Text, useTheme } from "react-native-paper";

import { themedStyles } from "~/theme";

export const PLACE_LABEL_WIDTH = 150;

// Names a circle on a map.
export default function PlaceLabel({ look, name }) {
  const styles = useStyles();
  const { icon, color } = useTheme().looks[look];
  return (
    <View style={[styles.label, { borderColor: color }]}>
      <Icon source={icon} size={16} color={color} />
      <Text variant="labelMedium" numberOfLines={1} style={styles.name}>
        {name}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  label: {
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    maxWidth: PLACE_LABEL_WIDTH,
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: 14,
    borderWidth: 1,
    backgroundColor: colors.surface,
  },
  name: { flexShrink: 1 },
}));
