import { View } from "react-native";
import { Text, useTheme } from "react-native-paper";

export default function ErrorText({ children }) {
  const { colors } = useTheme();
  if (!children) return null;
  return (
    <View role="alert" aria-live="polite">
      <Text variant="bodyMedium" style={{ color: colors.error }}>
        {children}
      </Text>
    </View>
  );
}
