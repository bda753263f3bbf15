import { View } from "react-native";
import { Icon, Text } from "react-native-paper";

import { themedStyles } from "~/theme";

import ActionButton from "./ActionButton";

export default function Warning({
  icon = "alert-outline",
  title,
  text,
  actionLabel,
  onAction,
}) {
  const styles = useStyles();
  return (
    <View role="alert" style={styles.box}>
      <View style={styles.message}>
        <Icon source={icon} size={22} color={styles.ink.color} />
        <View style={styles.texts}>
          {title ? (
            <Text variant="titleSmall" style={styles.ink}>
              {title}
            </Text>
          ) : null}
          <Text variant="bodyMedium" style={styles.ink}>
            {text}
          </Text>
        </View>
      </View>
      {onAction ? (
        <ActionButton
          mode="text"
          label={actionLabel}
          accessibilityHint={title}
          textColor={styles.ink.color}
          onPress={onAction}
          style={styles.action}
        />
      ) : null}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  box: { backgroundColor: colors.warningContainer, borderRadius: 12 },
  message: { flexDirection: "row", gap: 10, padding: 12 },
  texts: { flex: 1, gap: 2 },
  ink: { color: colors.onWarningContainer },
  action: { alignSelf: "flex-end", marginTop: -12, marginEnd: 4 },
}));
