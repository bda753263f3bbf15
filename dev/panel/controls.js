import color from "open-color";
import { Pressable, StyleSheet, Text, View } from "react-native";

export function Key({ label, isOn, onPress }) {
  return (
    <Pressable
      role={isOn === undefined ? "button" : "switch"}
      aria-checked={isOn}
      onPress={onPress}
      style={({ pressed }) => [styles.key, (isOn || pressed) && styles.lit]}
    >
      <Text style={styles.text}>{label}</Text>
    </Pressable>
  );
}

export function Group({ title, children }) {
  return (
    <View role="group" aria-label={title} style={styles.group}>
      <Text style={styles.title}>{title}</Text>
      {children}
    </View>
  );
}

export function Reading({ name, value }) {
  return (
    <Text style={[styles.text, styles.reading]}>
      {value ? `${name}: ${value}` : name}
    </Text>
  );
}

const styles = StyleSheet.create({
  key: {
    height: 32,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 10,
    borderRadius: 4,
    backgroundColor: color.gray[8],
  },
  lit: { backgroundColor: color.teal[9] },
  text: { color: color.gray[0], fontSize: 13 },
  reading: { minWidth: 160, maxWidth: "100%" },
  group: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: 6,
  },
  title: {
    width: "100%",
    color: color.gray[5],
    fontSize: 12,
    fontWeight: "bold",
  },
});
