import { Camera, MapView, MarkerView, StyleImport } from "@rnmapbox/maps";
import { useEffect, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";

import Pin from "~/components/Pin";
import PlaceLabel from "~/components/PlaceLabel";
import PositionDot from "~/components/PositionDot";
import useOnline from "~/hooks/useOnline";

import CirclesLayer from "./CirclesLayer";
import { STYLE_URL, toLngLat, toPlace } from "./common";

const EQUATOR_METRES_PER_DP_AT_ZOOM_0 = 78271.5;
const UNDER_POINT = { x: 0.5, y: 0 };
const ABOVE_POINT = { x: 0.5, y: 0.92 };

function toCamera({ centre, metresPerDp }) {
  const atZoom0 =
    EQUATOR_METRES_PER_DP_AT_ZOOM_0 * Math.cos((centre.lat * Math.PI) / 180);
  return {
    centerCoordinate: toLngLat(centre),
    zoomLevel: Math.log2(atZoom0 / metresPerDp),
  };
}

// Circles need some style to be drawn on, even when Mapbox's cannot be fetched.
function blankStyle(color) {
  const ground = {
    id: "ground",
    type: "background",
    paint: { "background-color": color },
  };
  return JSON.stringify({ version: 8, sources: {}, layers: [ground] });
}

function Marker({ at, anchor, children }) {
  return (
    <MarkerView
      allowOverlap
      pointerEvents="none"
      coordinate={toLngLat(at)}
      anchor={anchor}
    >
      {children}
    </MarkerView>
  );
}

export default function MapboxMap({
  focus,
  circles,
  pin,
  position,
  onLongPress,
  onBoundsChange,
}) {
  const { dark, colors } = useTheme();
  const isOnline = useOnline();
  const camera = useRef(null);
  const [styleState, setStyleState] = useState("loading");
  const isBlank = styleState === "failed" && !isOnline;

  useEffect(() => {
    camera.current?.setCamera({ ...toCamera(focus), animationDuration: 400 });
  }, [focus]);

  function reportBounds({ properties: { bounds } }) {
    onBoundsChange({
      southWest: toPlace(bounds.sw),
      northEast: toPlace(bounds.ne),
    });
  }

  return (
    <MapView
      // A change of style starts the map afresh.
      key={isBlank}
      {...(isBlank
        ? { styleJSON: blankStyle(colors.background) }
        : { styleURL: STYLE_URL })}
      style={styles.map}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarPosition={{ bottom: 40, left: 8 }}
      onDidFinishLoadingStyle={() => !isBlank && setStyleState("loaded")}
      onMapLoadingError={() =>
        styleState === "loading" && setStyleState("failed")
      }
      onLongPress={({ geometry }) =>
        onLongPress?.(toPlace(geometry.coordinates))
      }
      onCameraChanged={onBoundsChange && reportBounds}
      // For the first view, which may be set before anything listens.
      onMapIdle={onBoundsChange && reportBounds}
    >
      {!isBlank && (
        <StyleImport
          id="basemap"
          existing
          config={{ lightPreset: dark ? "night" : "day" }}
        />
      )}
      <Camera ref={camera} defaultSettings={toCamera(focus)} />
      <CirclesLayer circles={circles} />
      {circles
        .filter(({ name }) => name)
        .map((circle) => (
          <Marker key={circle.id} at={circle} anchor={UNDER_POINT}>
            <PlaceLabel look={circle.look} name={circle.name} />
          </Marker>
        ))}
      {position ? (
        <Marker at={position}>
          <PositionDot />
        </Marker>
      ) : null}
      {pin ? (
        <Marker at={pin} anchor={ABOVE_POINT}>
          <Pin />
        </Marker>
      ) : null}
    </MapView>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});
