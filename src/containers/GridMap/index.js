import { useEffect, useState } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { Text } from "react-native-paper";

import MapButton from "~/components/MapButton";
import { useWords } from "~/stores";
import { themedStyles } from "~/theme";

import { gridCell, panned, projection, zoomed } from "./camera";
import Drawing from "./Drawing";

// The camera follows the user's gestures until a new `focus` replaces them.
function useCamera(focus) {
  const [moved, setMoved] = useState(null);
  const cameraOf = (state) =>
    state?.focus === focus ? state.camera : zoomed(focus, 1);
  const move = (change) =>
    setMoved((state) => ({ focus, camera: change(cameraOf(state)) }));
  return [cameraOf(moved), move];
}

// The map for a build with no Mapbox token: true distances on a plain grid.
export default function GridMap({
  focus,
  circles,
  pin,
  position,
  onLongPress,
  onBoundsChange,
}) {
  const styles = useStyles();
  const { t, distance } = useWords();
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [camera, move] = useCamera(focus);
  const { centre, metresPerDp } = camera;
  const cell = gridCell(camera);
  const zoom = (factor) => move((from) => zoomed(from, factor));

  useEffect(() => {
    const { toPlace } = projection({ centre, metresPerDp }, size);
    onBoundsChange?.({
      southWest: toPlace({ x: 0, y: size.height }),
      northEast: toPlace({ x: size.width, y: 0 }),
    });
  }, [centre, metresPerDp, size, onBoundsChange]);

  const gesture = Gesture.Race(
    Gesture.LongPress()
      .runOnJS(true)
      .withTestId("map-long-press")
      .onStart((point) =>
        onLongPress?.(projection(camera, size).toPlace(point)),
      ),
    Gesture.Simultaneous(
      Gesture.Pan()
        .runOnJS(true)
        .averageTouches(true)
        .onChange(({ changeX, changeY }) =>
          move((from) => panned(from, changeX, changeY)),
        ),
      Gesture.Pinch()
        .runOnJS(true)
        .onChange(({ scaleChange }) => zoom(scaleChange)),
    ),
  );

  return (
    <View style={styles.map}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={t("map.label")}
          onLayout={({ nativeEvent: { layout } }) =>
            setSize({ width: layout.width, height: layout.height })
          }
          style={styles.map}
        >
          <Drawing
            camera={camera}
            size={size}
            gridOrigin={focus.centre}
            circles={circles}
            pin={pin}
            position={position}
          />
        </View>
      </GestureDetector>
      <View style={[styles.scale, { width: cell.dp }]}>
        <Text
          variant="labelMedium"
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
        >
          {distance(cell.metres)}
        </Text>
      </View>
      <View style={styles.zoom}>
        <MapButton
          icon="plus"
          label={t("map.zoomIn")}
          onPress={() => zoom(2)}
        />
        <MapButton
          icon="minus"
          label={t("map.zoomOut")}
          onPress={() => zoom(0.5)}
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  map: { flex: 1, overflow: "hidden", backgroundColor: colors.background },
  scale: {
    position: "absolute",
    left: 16,
    bottom: 16,
    alignItems: "center",
    borderBottomWidth: 3,
    borderColor: colors.onSurface,
    pointerEvents: "none",
  },
  zoom: {
    position: "absolute",
    right: 68,
    bottom: 12,
    flexDirection: "row-reverse",
    gap: 8,
  },
}));
