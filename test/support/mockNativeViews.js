import { NativeModules, ReactNativeVersion } from "react-native";

jest.mock("react-native-worklets", () =>
  require("react-native-worklets/lib/module/mock"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

// The preset says version 1000, which sends the stack navigator down a deprecated path.
NativeModules.PlatformConstants.getConstants = () => ({
  reactNativeVersion: ReactNativeVersion,
});
