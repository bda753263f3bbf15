import Constants from "expo-constants";
import { AppState, BackHandler } from "react-native";

export const isInFront = () => AppState.currentState === "active";

export default function createApp(wake) {
  // Permissions and the phone's position may have changed while the app was away.
  AppState.addEventListener("change", () => wake({ promptsFix: isInFront() }));

  return {
    version: Constants.expoConfig.version,
    isInFront,
    holdBackButton() {
      const subscription = BackHandler.addEventListener(
        "hardwareBackPress",
        () => true,
      );
      return () => subscription.remove();
    },
  };
}
