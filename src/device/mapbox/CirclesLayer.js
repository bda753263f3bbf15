import { FillLayer, LineLayer, ShapeSource } from "@rnmapbox/maps";
import { circle } from "@turf/circle";

import { toLngLat } from "./common";

// Emissive, or the night lighting would dim them.
const FILL = {
  fillColor: ["get", "color"],
  fillOpacity: 0.14,
  fillEmissiveStrength: 1,
};
const OUTLINE = {
  lineColor: ["get", "color"],
  lineWidth: 2,
  lineEmissiveStrength: 1,
};

export default function CirclesLayer({ circles }) {
  const features = circles.map(({ radiusM, color, ...centre }) =>
    circle(toLngLat(centre), radiusM, {
      units: "meters",
      properties: { color },
    }),
  );
  return (
    <ShapeSource id="circles" shape={{ type: "FeatureCollection", features }}>
      <FillLayer id="circle-fills" style={FILL} />
      <LineLayer id="circle-outlines" style={OUTLINE} />
    </ShapeSource>
  );
}
