import { StyleSheet, View } from "react-native";
import { Portal } from "react-native-paper";

import AppStack from "~/navigation/AppStack";
import { useAlerts } from "~/stores";

import AlertScreen from "./AlertScreen";
import MessageBar from "./MessageBar";
import Shell from "./Shell";

function Screens() {
  const hasAlert = useAlerts(({ alert }) => alert !== null);
  return (
    // Dialogs get a host of their own here, so that an alert covers them too.
    <View aria-hidden={hasAlert} style={styles.fill}>
      <Portal.Host>
        <AppStack />
      </Portal.Host>
    </View>
  );
}

export default function App({ device, monitor, onReady }) {
  return (
    <Shell device={device} monitor={monitor} onReady={onReady}>
      <Screens />
      <AlertScreen />
      <MessageBar />
    </Shell>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
