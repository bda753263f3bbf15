import { manufacturer } from "expo-device";

import { makerOf } from "~/rules/makers";

import { openFirstOf } from "./settingsPages";

// A leading dot stands for the package's name, as in a manifest.
function activities(packageName, ...names) {
  return names.map((name) => ({
    action: "android.intent.action.MAIN",
    packageName,
    className: name.startsWith(".") ? packageName + name : name,
  }));
}

const HUAWEI = activities(
  "com.huawei.systemmanager",
  ".startupmgr.ui.StartupNormalAppListActivity",
  ".appcontrol.activity.StartupAppControlActivity",
  ".optimize.process.ProtectActivity",
);
const OPPO = [
  ...activities(
    "com.coloros.safecenter",
    ".permission.startup.StartupAppListActivity",
    ".startupapp.StartupAppListActivity",
  ),
  ...activities("com.oppo.safe", ".permission.startup.StartupAppListActivity"),
];

const AUTO_START_PAGES = {
  xiaomi: activities(
    "com.miui.securitycenter",
    "com.miui.permcenter.autostart.AutoStartManagementActivity",
  ),
  huawei: HUAWEI,
  honor: [
    ...activities(
      "com.hihonor.systemmanager",
      ".startupmgr.ui.StartupNormalAppListActivity",
    ),
    ...HUAWEI,
  ],
  oppo: OPPO,
  oneplus: [
    ...activities(
      "com.oneplus.security",
      ".chainlaunch.view.ChainLaunchAppListActivity",
    ),
    ...OPPO,
  ],
  vivo: [
    ...activities(
      "com.vivo.permissionmanager",
      ".activity.BgStartUpManagerActivity",
    ),
    ...activities(
      "com.iqoo.secure",
      ".ui.phoneoptimize.AddWhiteListActivity",
      ".ui.phoneoptimize.BgStartUpManager",
    ),
  ],
  samsung: [
    // Type 2 is the list of apps that never sleep.
    {
      action: "com.samsung.android.sm.ACTION_OPEN_CHECKABLE_LISTACTIVITY",
      extra: { activity_type: 2 },
    },
    ...activities(
      "com.samsung.android.lool",
      "com.samsung.android.sm.battery.ui.BatteryActivity",
      "com.samsung.android.sm.ui.battery.BatteryActivity",
    ),
  ],
  asus: activities(
    "com.asus.mobilemanager",
    ".autostart.AutoStartActivity",
    ".powersaver.PowerSaverSettings",
  ),
  nokia: activities(
    "com.evenwell.powersaving.g3",
    ".exception.PowerSaverExceptionActivity",
  ),
  other: [],
};

export default {
  name: () => manufacturer,
  openAutoStart: () => openFirstOf(AUTO_START_PAGES[makerOf(manufacturer)]),
};
