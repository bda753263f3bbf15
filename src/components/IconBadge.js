import { StyleSheet, View } from "react-native";
import { Icon, useTheme } from "react-native-paper";

// A tinted disc with an icon: a look's own, or any icon in the brand's colour.
export default function IconBadge({ look, icon, size = 48 }) {
  const { looks, colors } = useTheme();
  const brand = {
    color: colors.onPrimaryContainer,
    tint: colors.primaryContainer,
  };
  const style = look ? looks[look] : brand;
  const disc = {
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: style.tint,
  };

  return (
    <View aria-hidden style={[styles.centred, disc]}>
      <Icon
        source={icon ?? style.icon}
        size={Math.round(size * 0.54)}
        color={style.color}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: "center", justifyContent: "center" },
});
