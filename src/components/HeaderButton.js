import { StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";

import ActionButton from "./ActionButton";

export default function HeaderButton(props) {
  const { colors } = useTheme();
  return (
    <ActionButton
      mode="text"
      textColor={colors.onAppBar}
      style={styles.button}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  button: { marginEnd: 4 },
});
