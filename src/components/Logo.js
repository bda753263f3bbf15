import { Image } from "react-native";

export default function Logo({ size }) {
  return (
    <Image
      aria-hidden
      source={require("~/assets/images/icon.png")}
      style={{ width: size, height: size, borderRadius: size / 4 }}
    />
  );
}
