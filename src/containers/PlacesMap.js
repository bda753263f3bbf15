import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import MapButton from "~/components/MapButton";
import { lookOf } from "~/rules/zones";
import { useAlarms, useDevice, useWords, useZones } from "~/stores";

// The device's map, with every zone and alarm on it. `draft` is the circle that
// is being placed, and stands in for the saved one with the same id.
export default function PlacesMap({
  view,
  draft,
  onLongPress,
  onBoundsChange,
}) {
  const { t } = useWords();
  const { MapView } = useDevice();
  const { colors, looks } = useTheme();
  const zones = useZones((store) => store.zones);
  const alarms = useAlarms((store) => store.alarms);

  const toCircle = ({ id, lat, lng, radiusM }, name, look, isOn) => ({
    id,
    lat,
    lng,
    radiusM,
    name,
    look,
    color: isOn ? looks[look].color : colors.outline,
  });
  const saved = [
    ...zones.map((zone) =>
      toCircle(zone, zone.name, lookOf(zone), zone.enabled),
    ),
    ...alarms.map((alarm) =>
      toCircle(alarm, alarm.label, "alarm", alarm.state !== "disarmed"),
    ),
  ];
  const circles = draft
    ? [
        ...saved.filter(({ id }) => id !== draft.id),
        { ...draft, color: colors.primary },
      ]
    : saved;

  return (
    <View style={styles.map}>
      <MapView
        focus={view.focus}
        position={view.position}
        circles={circles}
        pin={draft}
        onLongPress={onLongPress}
        onBoundsChange={onBoundsChange}
      />
      {view.position ? (
        <View style={styles.corner}>
          <MapButton
            icon="crosshairs-gps"
            label={t("map.showMe")}
            onPress={() => view.show(view.position)}
          />
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  corner: { position: "absolute", right: 12, bottom: 12 },
});
