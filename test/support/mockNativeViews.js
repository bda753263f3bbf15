import { NativeModules, ReactNativeVersion } from "react-native";

// Reanimated only moves the swiped row, and is slow to compile. A journey in e2e swipes for real.
jest.mock("react-native-reanimated", () => ({}));
jest.mock(
  "react-native-gesture-handler/ReanimatedSwipeable",
  () => "Swipeable",
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

// The preset says version 1000, which sends the stack navigator down a deprecated path.
NativeModules.PlatformConstants.getConstants = () => ({
  reactNativeVersion: ReactNativeVersion,
});
