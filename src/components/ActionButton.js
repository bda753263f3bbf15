import { StyleSheet } from "react-native";
import { Button, useTheme } from "react-native-paper";

// Paper's button, tall enough for a thumb.
export default function ActionButton({
  label,
  mode = "contained",
  isDestructive,
  ...props
}) {
  const { colors } = useTheme();
  return (
    <Button
      mode={mode}
      accessibilityLabel={label}
      textColor={isDestructive ? colors.error : undefined}
      contentStyle={styles.content}
      labelStyle={styles.label}
      {...props}
    >
      {label}
    </Button>
  );
}

const styles = StyleSheet.create({
  content: { minHeight: 48 },
  label: { fontSize: 15 },
});
