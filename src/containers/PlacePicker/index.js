import { useState } from "react";
import { View } from "react-native";

import ActionButton from "~/components/ActionButton";
import Hint from "~/components/Hint";
import RoundButton from "~/components/RoundButton";
import useMapView from "~/hooks/useMapView";
import { ALARM_DEFAULTS } from "~/rules/alarms";
import { roundPlace } from "~/rules/input/coordinates";
import { ZONE_DEFAULTS } from "~/rules/zones";
import { useWords } from "~/stores";
import { themedStyles } from "~/theme";

import PlacesMap from "../PlacesMap";
import RadiusSlider from "../RadiusSlider";
import Search from "./Search";

const DEFAULT_RADIUS_M = {
  zone: ZONE_DEFAULTS.radiusM,
  alarm: ALARM_DEFAULTS.radiusM,
};

// Picks the centre and radius of a zone or an alarm. `purpose` says which, and
// `editing` holds the `id`, `centre` and `radiusM` of one that is being moved.
export default function PlacePicker({ purpose, editing, onPick }) {
  const styles = useStyles();
  const words = useWords();
  const { t } = words;
  const [pin, setPin] = useState(editing?.centre ?? null);
  const [radiusM, setRadiusM] = useState(
    editing?.radiusM ?? DEFAULT_RADIUS_M[purpose],
  );
  const view = useMapView(radiusM, editing?.centre);

  const dropPin = (place) => setPin(roundPlace(place));

  function dropPinAndShow(place) {
    dropPin(place);
    view.show(place);
  }

  function pick() {
    setPin(null);
    onPick({ ...pin, radiusM });
  }

  return (
    <View style={styles.picker}>
      <PlacesMap
        view={view}
        draft={pin && { id: editing?.id ?? "new", ...pin, radiusM }}
        onLongPress={dropPin}
      />
      {pin ? (
        <View style={styles.pinnedSheet}>
          <View style={styles.pinRow}>
            <Hint style={styles.fill}>
              {t("map.pinnedAt", { place: words.place(pin) })}
            </Hint>
            <RoundButton
              icon="close"
              label={t("map.removePin")}
              onPress={() => setPin(null)}
            />
          </View>
          <RadiusSlider
            purpose={purpose}
            value={radiusM}
            onChange={setRadiusM}
          />
          <ActionButton label={t("map.usePlace")} onPress={pick} />
        </View>
      ) : (
        <View style={styles.emptySheet}>
          <Hint style={styles.centred}>{t(`map.howTo.${purpose}`)}</Hint>
          <ActionButton
            mode="contained-tonal"
            icon="map-marker-plus-outline"
            label={t(view.position ? "map.pinHere" : "map.noPosition")}
            disabled={!view.position}
            onPress={() => dropPinAndShow(view.position)}
          />
        </View>
      )}
      <Search position={view.position} onFound={dropPinAndShow} />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  picker: { flex: 1, backgroundColor: colors.surface },
  emptySheet: { padding: 16, gap: 12 },
  pinnedSheet: { paddingHorizontal: 16, paddingBottom: 12 },
  pinRow: { flexDirection: "row", alignItems: "center", marginEnd: -12 },
  fill: { flex: 1 },
  centred: { textAlign: "center" },
}));
