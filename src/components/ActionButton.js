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
      // Paper keeps a label to one line, so any larger and it would be cut off.
      maxFontSizeMultiplier={1.4}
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
