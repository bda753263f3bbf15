import { FAB, useTheme } from "react-native-paper";

import { themedStyles } from "~/theme";

// A list under this button needs this much room at its end.
export const ADD_BUTTON_CLEARANCE = 88;

export default function AddButton({ label, onPress }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <FAB
      icon="plus"
      label={label}
      color={colors.onPrimary}
      onPress={onPress}
      style={styles.button}
    />
  );
}

const useStyles = themedStyles(({ colors }) => ({
  button: {
    position: "absolute",
    right: 16,
    bottom: 16,
    backgroundColor: colors.primary,
  },
}));
