import { StyleSheet } from "react-native";
import { IconButton } from "react-native-paper";

export default function RoundButton({ label, ...props }) {
  return (
    <IconButton accessibilityLabel={label} style={styles.button} {...props} />
  );
}

const styles = StyleSheet.create({
  button: { width: 48, height: 48, borderRadius: 24, margin: 0 },
});
