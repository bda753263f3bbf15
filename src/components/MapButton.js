import { useTheme } from "react-native-paper";

import RoundButton from "./RoundButton";

export default function MapButton(props) {
  const { colors } = useTheme();
  return (
    <RoundButton
      mode="outlined"
      containerColor={colors.surface}
      iconColor={colors.primary}
      {...props}
    />
  );
}
