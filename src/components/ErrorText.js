import { Text, useTheme } from "react-native-paper";

export default function ErrorText({ children }) {
  const { colors } = useTheme();
  if (!children) return null;
  return (
    <Text
      variant="bodyMedium"
      role="alert"
      aria-live="polite"
      style={{ color: colors.error }}
    >
      {children}
    </Text>
  );
}
