const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
} = require("expo/config-plugins");

const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } =
  AndroidConfig.Manifest;

// expo-notifications brings push with it. This app only posts notifications of its own.
module.exports = function withoutPush(config) {
  const withoutFirebase = withAndroidManifest(config, (android) => {
    const application = getMainApplicationOrThrow(android.modResults);
    addMetaDataItemToMainApplication(
      application,
      "firebase_messaging_auto_init_enabled",
      "false",
    );
    return android;
  });
  return withEntitlementsPlist(withoutFirebase, (ios) => {
    delete ios.modResults["aps-environment"];
    return ios;
  });
};
