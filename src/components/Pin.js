import { Icon, useTheme } from "react-native-paper";

export const PIN_SIZE = 44;

export default function Pin() {
  const { colors } = useTheme();
  return <Icon source="map-marker" size={PIN_SIZE} color={colors.primary} />;
}
