import { SafeAreaView } from "react-native-safe-area-context";

import PlacePicker from "~/containers/PlacePicker";
import { themedStyles } from "~/theme";

const EDITORS = { zone: "ZoneEditor", alarm: "AlarmEditor" };

export default function PickPlace({ navigation, route }) {
  const styles = useStyles();
  const { purpose, editing } = route.params;
  // Goes back to the editor if it is open, and otherwise takes this screen's place.
  const toEditor = (place) =>
    navigation.popTo(EDITORS[purpose], { place }, { merge: true });

  return (
    <SafeAreaView edges={["bottom"]} style={styles.screen}>
      <PlacePicker purpose={purpose} editing={editing} onPick={toEditor} />
    </SafeAreaView>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
}));
