import color from "open-color";
import { use, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { SafeAreaProvider, SafeAreaView } from "react-native-safe-area-context";
import { useStore } from "zustand";
import App from "~/app/App";

import ContactPicker from "./ContactPicker";
import { Key } from "./controls";
import Panel from "./Panel";

const WIDE_DP = 820;
const PHONE_DP = 412;

// The app, with the simulated phone's controls beside it or in a sheet under it.
export default function Workbench({ starting }) {
  const simulation = use(starting);
  const { id, device, monitor } = useStore(
    simulation,
    ({ process }) => process,
  );
  const isWide = useWindowDimensions().width >= WIDE_DP;
  const [isSheetOpen, setSheetOpen] = useState(false);

  return (
    <SafeAreaProvider style={[styles.bench, isWide && styles.sideBySide]}>
      <View testID="app" style={isWide ? styles.phone : styles.fill}>
        <App key={id} device={device} monitor={monitor} />
        <ContactPicker simulation={simulation} />
      </View>
      {isWide || isSheetOpen ? (
        <View testID="panel" style={isWide ? styles.side : styles.sheet}>
          <Panel simulation={simulation} />
        </View>
      ) : null}
      {!isWide && (
        <SafeAreaView edges={["bottom"]}>
          <Key
            label={isSheetOpen ? "Hide the simulated phone" : "Simulated phone"}
            onPress={() => setSheetOpen(!isSheetOpen)}
          />
        </SafeAreaView>
      )}
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  bench: { backgroundColor: color.gray[9] },
  sideBySide: { flexDirection: "row", justifyContent: "center" },
  phone: { width: PHONE_DP, overflow: "hidden" },
  fill: { flex: 1, overflow: "hidden" },
  side: { flex: 1, maxWidth: 620 },
  sheet: { height: "42%" },
});
