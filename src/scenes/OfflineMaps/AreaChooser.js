import { useState } from "react";
import { View } from "react-native";
import { ProgressBar } from "react-native-paper";

import ActionButton from "~/components/ActionButton";
import Hint from "~/components/Hint";
import PlacesMap from "~/containers/PlacesMap";
import useMapView from "~/hooks/useMapView";
import useOnline from "~/hooks/useOnline";
import { MAX_AREA_SPAN_M, measureArea } from "~/rules/mapAreas";
import { useMapAreas, useWords } from "~/stores";
import { themedStyles } from "~/theme";

const STARTING_RADIUS_M = 1500;

export default function AreaChooser() {
  const styles = useStyles();
  const { t, distance } = useWords();
  const view = useMapView(STARTING_RADIUS_M);
  const isOnline = useOnline();
  const { progress, keep } = useMapAreas();
  const [bounds, setBounds] = useState(null);

  function obstacle() {
    if (progress !== null) {
      return t("offline.progress", { percent: Math.round(progress * 100) });
    }
    if (!isOnline) return t("offline.noConnection");
    if (bounds && measureArea(bounds).spanM <= MAX_AREA_SPAN_M) return null;
    return t("offline.tooLarge", { distance: distance(MAX_AREA_SPAN_M) });
  }

  return (
    <View style={styles.chooser}>
      <PlacesMap view={view} onBoundsChange={setBounds} />
      <View style={styles.sheet}>
        <Hint>{obstacle() ?? t("offline.howTo")}</Hint>
        {progress !== null && (
          <View>
            <ProgressBar progress={progress} />
          </View>
        )}
        <ActionButton
          icon="download"
          label={t("offline.keep")}
          disabled={obstacle() !== null}
          onPress={() => keep(bounds)}
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  chooser: { flex: 2 },
  sheet: { gap: 10, padding: 16, backgroundColor: colors.surface },
}));
