const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

// Android accepts an app's Do Not Disturb rule only if an activity answers for it.
module.exports = function withDndRuleActivity(config) {
  return withAndroidManifest(config, (android) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(
      android.modResults,
    );
    const name = "android.app.action.AUTOMATIC_ZEN_RULE";
    const others = activity["intent-filter"].filter(
      ({ action }) => action[0].$["android:name"] !== name,
    );
    activity["intent-filter"] = [
      ...others,
      { action: [{ $: { "android:name": name } }] },
    ];
    return android;
  });
};
