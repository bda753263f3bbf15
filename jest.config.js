module.exports = {
  preset: "jest-expo/android",
  roots: ["<rootDir>/src", "<rootDir>/dev", "<rootDir>/test"],
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: ["<rootDir>/test/support/setup.js"],
  transformIgnorePatterns: [
    "/node_modules/(?!(@?react-native|@?expo|jest-expo|@react-navigation|color))",
    "/node_modules/@react-native/babel-preset/",
  ],
  // The first screen test of a cold run waits for React Native to compile.
  testTimeout: 90000,
};
