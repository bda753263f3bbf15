import { execFileSync } from "child_process";

import { dependencies } from "../../package.json";

const config = JSON.parse(
  execFileSync(
    process.execPath,
    [
      require.resolve("expo/bin/cli"),
      "config",
      "--type",
      "introspect",
      "--json",
    ],
    {
      env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    },
  ),
);
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;
const [application] = manifest.application;

test("Android is asked for only the permissions that the app uses", () => {
  const asked = manifest["uses-permission"]
    .filter(({ $ }) => $["tools:node"] !== "remove")
    .map(({ $ }) => $["android:name"].replace("android.permission.", ""));

  expect(asked.sort().join(" ")).toBe(
    "ACCESS_BACKGROUND_LOCATION ACCESS_COARSE_LOCATION ACCESS_FINE_LOCATION ACCESS_NETWORK_STATE " +
      "ACCESS_NOTIFICATION_POLICY ACCESS_WIFI_STATE FOREGROUND_SERVICE FOREGROUND_SERVICE_LOCATION " +
      "FOREGROUND_SERVICE_SPECIAL_USE INTERNET MODIFY_AUDIO_SETTINGS POST_NOTIFICATIONS READ_CONTACTS " +
      "RECEIVE_BOOT_COMPLETED REQUEST_IGNORE_BATTERY_OPTIMIZATIONS SCHEDULE_EXACT_ALARM " +
      "USE_FULL_SCREEN_INTENT VIBRATE WAKE_LOCK WRITE_CONTACTS",
  );
});

test("Android backup and phone-to-phone transfer are off", () => {
  expect(application.$).toMatchObject({
    "android:allowBackup": "false",
    "android:dataExtractionRules": "@xml/hearabouts_no_backup",
  });
});

test("there is no update service", () => {
  expect(application["meta-data"]).toContainEqual({
    $: {
      "android:name": "expo.modules.updates.ENABLED",
      "android:value": "false",
    },
  });
  expect(dependencies).not.toHaveProperty("expo-updates");
});

test("there is no push service", () => {
  expect(config.android).not.toHaveProperty("googleServicesFile");
  expect(ios.entitlements).not.toHaveProperty("aps-environment");
});

test("the build targets Android 36 and needs 29", () => {
  const properties = Object.fromEntries(
    android.gradleProperties.map(({ key, value }) => [key, value]),
  );

  expect(properties).toMatchObject({
    "android.minSdkVersion": "29",
    "android.targetSdkVersion": "36",
  });
});

test("the main activity answers for the Do Not Disturb rules", () => {
  expect(application.activity[0]["intent-filter"]).toContainEqual({
    action: [
      { $: { "android:name": "android.app.action.AUTOMATIC_ZEN_RULE" } },
    ],
  });
});

test("the main activity never shows over the lock screen", () => {
  expect(application.activity[0].$).not.toHaveProperty(
    "android:showWhenLocked",
  );
});

test("iOS is not asked for the microphone or motion", () => {
  expect(Object.keys(ios.infoPlist).join()).not.toMatch(/Microphone|Motion/);
});
