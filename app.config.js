const color = require("open-color");

const { version } = require("./package.json");

const APP_ID = "app.hearabouts";
const BRAND = color.teal[9];
const BUILD_NUMBER = 1;

const USED_PERMISSIONS = [
  "ACCESS_BACKGROUND_LOCATION",
  "ACCESS_COARSE_LOCATION",
  "ACCESS_FINE_LOCATION",
  "ACCESS_NETWORK_STATE",
  "ACCESS_NOTIFICATION_POLICY",
  "ACCESS_WIFI_STATE",
  "FOREGROUND_SERVICE",
  "FOREGROUND_SERVICE_LOCATION",
  "FOREGROUND_SERVICE_SPECIAL_USE",
  "INTERNET",
  "MODIFY_AUDIO_SETTINGS",
  "POST_NOTIFICATIONS",
  "READ_CONTACTS",
  "RECEIVE_BOOT_COMPLETED",
  "REQUEST_IGNORE_BATTERY_OPTIMIZATIONS",
  "SCHEDULE_EXACT_ALARM",
  "USE_FULL_SCREEN_INTENT",
  "VIBRATE",
  "WAKE_LOCK",
  "WRITE_CONTACTS",
].map((name) => `android.permission.${name}`);

// Asked for by Expo's template, or by the push and badge code inside expo-notifications.
const UNUSED_PERMISSIONS = [
  "android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK",
  "android.permission.READ_APP_BADGE",
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.RECORD_AUDIO",
  "android.permission.SYSTEM_ALERT_WINDOW",
  "android.permission.WRITE_EXTERNAL_STORAGE",
  "com.anddoes.launcher.permission.UPDATE_COUNT",
  "com.google.android.c2dm.permission.RECEIVE",
  "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
  "com.htc.launcher.permission.READ_SETTINGS",
  "com.htc.launcher.permission.UPDATE_SHORTCUT",
  "com.huawei.android.launcher.permission.CHANGE_BADGE",
  "com.huawei.android.launcher.permission.READ_SETTINGS",
  "com.huawei.android.launcher.permission.WRITE_SETTINGS",
  "com.majeur.launcher.permission.UPDATE_BADGE",
  "com.oppo.launcher.permission.READ_SETTINGS",
  "com.oppo.launcher.permission.WRITE_SETTINGS",
  "com.sec.android.provider.badge.permission.READ",
  "com.sec.android.provider.badge.permission.WRITE",
  "com.sonyericsson.home.permission.BROADCAST_BADGE",
  "com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
  "me.everything.badger.permission.BADGE_COUNT_READ",
  "me.everything.badger.permission.BADGE_COUNT_WRITE",
];

const WHY_LOCATION =
  "Hearabouts uses your location to notice when you reach a zone or near your stop. It is stored on this phone only.";

module.exports = {
  name: "Hearabouts",
  slug: "hearabouts",
  version,
  platforms: ["android", "ios"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  primaryColor: BRAND,
  icon: "./src/assets/images/icon.png",
  updates: { enabled: false },
  android: {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./src/assets/images/adaptive-icon.png",
      monochromeImage: "./src/assets/images/monochrome-icon.png",
      backgroundColor: BRAND,
    },
    permissions: USED_PERMISSIONS,
    blockedPermissions: UNUSED_PERMISSIONS,
  },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(BUILD_NUMBER),
    config: { usesNonExemptEncryption: false },
    entitlements: {
      "com.apple.developer.networking.wifi-info": true,
      "com.apple.developer.usernotifications.time-sensitive": true,
    },
  },
  plugins: [
    // Listed first so that it runs last, after expo-notifications has added push.
    "./plugins/withoutPush",
    "./plugins/withoutDeviceTransfer",
    "./plugins/withDndRuleActivity",
    "@react-native-vector-icons/material-design-icons",
    "@rnmapbox/maps",
    [
      "expo-audio",
      {
        microphonePermission: false,
        recordAudioAndroid: false,
        enableBackgroundPlayback: false,
      },
    ],
    [
      "expo-build-properties",
      { android: { minSdkVersion: 29, targetSdkVersion: 36 } },
    ],
    [
      "expo-contacts",
      {
        contactsPermission:
          "Hearabouts reads the name and numbers of the VIPs that you pick.",
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission: WHY_LOCATION,
        locationAlwaysAndWhenInUsePermission: WHY_LOCATION,
        locationAlwaysPermission: WHY_LOCATION,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
      },
    ],
    [
      "expo-notifications",
      {
        sounds: ["siren", "bell", "beep", "ringtone"].map(
          (name) => `./src/assets/sounds/raw/${name}.wav`,
        ),
      },
    ],
    [
      "expo-splash-screen",
      {
        image: "./src/assets/images/splash.png",
        imageWidth: 180,
        backgroundColor: BRAND,
      },
    ],
  ],
};
