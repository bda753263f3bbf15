import { registerRootComponent } from "expo";
import * as SplashScreen from "expo-splash-screen";
import { defineTask } from "expo-task-manager";
import { AppRegistry } from "react-native";

import createDevice from "~/device";
import createMonitor from "~/monitor";

const device = createDevice();
const monitor = createMonitor(device);

// The system may start the app with no screen, only to run one of these.
for (const [name, handler] of Object.entries(device.backgroundTasks)) {
  defineTask(name, handler);
}

SplashScreen.preventAutoHideAsync();

// The screens are required late, so that a start in the background skips them.
function MainRoot() {
  const App = require("~/app/App").default;
  return <App device={device} monitor={monitor} onReady={SplashScreen.hide} />;
}

function AlertRoot() {
  const LockScreenApp = require("~/app/LockScreenApp").default;
  return (
    <LockScreenApp
      device={device}
      monitor={monitor}
      onFinished={device.alerts.closeScreen}
    />
  );
}

registerRootComponent(MainRoot);
AppRegistry.registerComponent("alert", () => AlertRoot);
