import Constants from "expo-constants";
import { startActivityAsync } from "expo-intent-launcher";

const APP_ID = Constants.expoConfig.android.package;
const THIS_APP = { data: `package:${APP_ID}` };

const page = (name, params) => ({
  action: `android.settings.${name}`,
  ...params,
});

const APP_INFO = page("APPLICATION_DETAILS_SETTINGS", THIS_APP);

// Anything not listed here is changed in App info.
const PAGES = {
  locationOn: [page("LOCATION_SOURCE_SETTINGS")],
  notifications: [
    page("APP_NOTIFICATION_SETTINGS", {
      extra: { "android.provider.extra.APP_PACKAGE": APP_ID },
    }),
  ],
  dnd: [page("NOTIFICATION_POLICY_ACCESS_SETTINGS")],
  exactAlarms: [page("REQUEST_SCHEDULE_EXACT_ALARM", THIS_APP)],
  fullScreen: [page("MANAGE_APP_USE_FULL_SCREEN_INTENT", THIS_APP)],
  batteryExempt: [
    page("REQUEST_IGNORE_BATTERY_OPTIMIZATIONS", THIS_APP),
    page("IGNORE_BATTERY_OPTIMIZATION_SETTINGS"),
  ],
};

const open = ({ action, ...params }) => startActivityAsync(action, params);

// Phones lack or refuse some pages, so each failure leads to the next, and last
// to App info. Resolves when the user comes back.
export function openFirstOf([first, ...rest]) {
  return first ? open(first).catch(() => openFirstOf(rest)) : open(APP_INFO);
}

export function openSettings(name) {
  return openFirstOf(PAGES[name] ?? []);
}
