import { View } from "react-native";

import { themedStyles } from "~/theme";

export const POSITION_DOT_SIZE = 20;

export default function PositionDot() {
  const styles = useStyles();
  return <View style={styles.dot} />;
}

const useStyles = themedStyles(({ colors, looks }) => ({
  dot: {
    width: POSITION_DOT_SIZE,
    height: POSITION_DOT_SIZE,
    borderRadius: POSITION_DOT_SIZE / 2,
    borderWidth: 3,
    borderColor: colors.surface,
    backgroundColor: looks.alarm.color,
  },
}));
