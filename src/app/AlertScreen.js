import { useEffect } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import FakeCall from "~/scenes/FakeCall";
import RingingAlarm from "~/scenes/RingingAlarm";
import { useAlerts, useDevice } from "~/stores";

export default function AlertScreen() {
  const { app } = useDevice();
  const alert = useAlerts((alerts) => alerts.alert);
  const hasAlert = alert !== null;

  useEffect(() => {
    if (!hasAlert) return undefined;
    Keyboard.dismiss();
    // Back must neither dismiss an alarm by accident nor move the screens under it.
    return app.holdBackButton();
  }, [hasAlert, app]);

  if (!alert) return null;
  return (
    <View style={StyleSheet.absoluteFill}>
      {alert.kind === "alarm" ? (
        <RingingAlarm alert={alert} />
      ) : (
        <FakeCall alert={alert} />
      )}
    </View>
  );
}
