import { lazy, Suspense } from "react";

import createOfflineMaps from "./mapbox/offlineMaps";

// A map is loaded when a screen first shows one, so never in the background.
function onFirstUse(load) {
  const Loaded = lazy(load);
  return function MapView(props) {
    return (
      <Suspense>
        <Loaded {...props} />
      </Suspense>
    );
  };
}

async function startMapbox(token) {
  const Mapbox = require("@rnmapbox/maps").default;
  // In this order: the telemetry call makes a hidden map, which needs the token.
  await Mapbox.setAccessToken(token);
  Mapbox.setTelemetryEnabled(false);
  return Mapbox;
}

export default function createMapParts(token) {
  // With no token, any Mapbox call would crash the app.
  if (!token) {
    return {
      MapView: onFirstUse(async () => require("~/containers/GridMap")),
      offlineMaps: null,
    };
  }

  let starting;
  const mapbox = () => (starting ??= startMapbox(token));
  return {
    MapView: onFirstUse(() =>
      mapbox().then(() => require("./mapbox/MapboxMap")),
    ),
    offlineMaps: createOfflineMaps(mapbox),
  };
}
