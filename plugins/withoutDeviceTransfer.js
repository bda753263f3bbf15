const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

// Turning backup off does not stop a phone-to-phone transfer. These rules do.
// The file is a resource of modules/phone-control.
module.exports = function withoutDeviceTransfer(config) {
  return withAndroidManifest(config, (android) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
      android.modResults,
    );
    application.$["android:dataExtractionRules"] = "@xml/hearabouts_no_backup";
    return android;
  });
};
