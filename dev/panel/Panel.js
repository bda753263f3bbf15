import { ScrollView, StyleSheet } from "react-native";
import { useStore } from "zustand";

import DataControls from "./DataControls";
import MoveControls from "./MoveControls";
import Readout from "./Readout";
import SoundControls from "./SoundControls";
import SystemControls from "./SystemControls";

export default function Panel({ simulation }) {
  const { phone, act, process, lastOpened } = useStore(simulation);
  return (
    <ScrollView contentContainerStyle={styles.panel}>
      <Readout phone={phone} act={act} lastOpened={lastOpened} />
      <MoveControls phone={phone} act={act} monitor={process.monitor} />
      <SoundControls phone={phone} act={act} />
      <SystemControls phone={phone} act={act} />
      <DataControls phone={phone} act={act} monitor={process.monitor} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 14, padding: 16 },
});
