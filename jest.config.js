const os = require("os");

const failOnWarnings = "<rootDir>/test/support/failOnWarnings.js";

const onPhone = {
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: [
    failOnWarnings,
    "<rootDir>/test/support/mockNativeViews.js",
  ],
  transformIgnorePatterns: [
    "/node_modules/(?!(@?react-native|@?expo|jest-expo|@react-navigation|color))",
    // Babel's own plugins, and large libraries that come compiled.
    "/node_modules/(@react-native/(babel-|codegen)|react-native-worklets/plugin)",
    "/node_modules/react-native-(paper|paper-dates|svg)/lib/commonjs/",
  ],
};

module.exports = {
  // The first screen test of a cold run waits for React Native to compile.
  testTimeout: 180000,
  // Jest's default would leave one of two cores idle.
  maxWorkers: Math.min(4, os.availableParallelism()),
  testSequencer: "<rootDir>/test/support/CompileOnceSequencer.js",
  projects: [
    {
      displayName: "Node",
      testMatch: [
        "<rootDir>/{src,dev}/**/*.test.js",
        "<rootDir>/test/{monitor,faults,config}/*.test.js",
      ],
      setupFilesAfterEnv: [failOnWarnings],
    },
    {
      ...onPhone,
      preset: "jest-expo/android",
      testMatch: [
        "<rootDir>/test/screens/*.test.js",
        "<rootDir>/test/device/!(ios).test.js",
      ],
    },
    {
      ...onPhone,
      preset: "jest-expo/ios",
      testMatch: ["<rootDir>/test/device/ios.test.js"],
    },
  ],
};
