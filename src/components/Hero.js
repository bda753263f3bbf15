import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import Hint from "./Hint";
import IconBadge from "./IconBadge";

// A large icon with a few words under it, for a screen with one thing to say.
export default function Hero({ picture, look, icon, title, text, children }) {
  return (
    <View style={styles.hero}>
      {picture ?? <IconBadge look={look} icon={icon} size={96} />}
      <Text variant="headlineSmall" role="heading" style={styles.centred}>
        {title}
      </Text>
      <Hint variant="bodyLarge" style={styles.centred}>
        {text}
      </Hint>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 14,
    padding: 12,
  },
  centred: { textAlign: "center", maxWidth: "100%" },
});
