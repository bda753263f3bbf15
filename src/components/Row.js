import { StyleSheet, View } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";

import Hint from "./Hint";
import IconBadge from "./IconBadge";

// An icon, a title and what belongs under it. `control` is pressed on its own.
export default function Row({
  look,
  icon,
  title,
  subtitle,
  children,
  control,
  onPress,
  hint,
}) {
  const content = (
    <View style={[styles.content, control && styles.besideControl]}>
      <IconBadge look={look} icon={icon} size={44} />
      <View style={styles.texts}>
        <Text variant="titleMedium">{title}</Text>
        {subtitle ? <Hint>{subtitle}</Hint> : null}
        {children}
      </View>
    </View>
  );

  return (
    <View style={[styles.row, control && styles.withControl]}>
      {onPress ? (
        <TouchableRipple
          role="button"
          accessibilityHint={hint}
          onPress={onPress}
          style={styles.main}
        >
          {content}
        </TouchableRipple>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {control}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  withControl: { paddingEnd: 8 },
  main: { flex: 1 },
  content: {
    flexDirection: "row",
    alignItems: "center",
    gap: 14,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  besideControl: { paddingEnd: 4 },
  texts: { flex: 1, gap: 2 },
});
