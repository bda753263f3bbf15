import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import Svg, { Circle, Path } from "react-native-svg";

import Pin, { PIN_SIZE } from "~/components/Pin";
import PlaceLabel, { PLACE_LABEL_WIDTH } from "~/components/PlaceLabel";
import PositionDot, { POSITION_DOT_SIZE } from "~/components/PositionDot";

import { gridCell, projection } from "./camera";

const LABEL_HEIGHT = 24;

function lineOffsets(through, spacing, length) {
  const first = through % spacing;
  return Array.from(
    { length: Math.ceil(length / spacing) + 1 },
    (_, index) => first + index * spacing,
  );
}

function gridPath(through, spacing, { width, height }) {
  return [
    ...lineOffsets(through.x, spacing, width).map((x) => `M${x} 0V${height}`),
    ...lineOffsets(through.y, spacing, height).map((y) => `M0 ${y}H${width}`),
  ].join("");
}

function isInView({ x, y, r }, { width, height }) {
  return x + r > 0 && x - r < width && y + r > 0 && y - r < height;
}

// Of labels that would cover each other, only the first is shown.
function legibleLabels(shapes) {
  const shown = [];
  for (const shape of shapes.filter(({ name }) => name)) {
    const isCovered = shown.some(
      ({ x, y }) =>
        Math.abs(x - shape.x) < PLACE_LABEL_WIDTH / 2 &&
        Math.abs(y - shape.y) < LABEL_HEIGHT,
    );
    if (!isCovered) shown.push(shape);
  }
  return shown;
}

export default function Drawing({
  camera,
  size,
  gridOrigin,
  circles,
  pin,
  position,
}) {
  const { colors } = useTheme();
  const { toPoint } = projection(camera, size);
  const shapes = circles
    .map((circle) => ({
      ...circle,
      ...toPoint(circle),
      r: circle.radiusM / camera.metresPerDp,
    }))
    .filter((shape) => isInView(shape, size));
  const here = position && toPoint(position);
  const pinned = pin && toPoint(pin);

  return (
    <View style={styles.drawing}>
      <Svg {...size}>
        <Path
          d={gridPath(toPoint(gridOrigin), gridCell(camera).dp, size)}
          stroke={colors.outlineVariant}
        />
        {shapes.map(({ id, x, y, r, color }) => (
          <Circle
            key={id}
            cx={x}
            cy={y}
            r={r}
            fill={color}
            fillOpacity={0.14}
            stroke={color}
            strokeWidth={2}
          />
        ))}
      </Svg>
      {legibleLabels(shapes).map(({ id, x, y, look, name }) => (
        <View key={id} style={[styles.label, { left: x, top: y }]}>
          <PlaceLabel look={look} name={name} />
        </View>
      ))}
      {here ? (
        <View style={[styles.position, { left: here.x, top: here.y }]}>
          <PositionDot />
        </View>
      ) : null}
      {pinned ? (
        <View style={[styles.pin, { left: pinned.x, top: pinned.y }]}>
          <Pin />
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { position: "absolute", pointerEvents: "none" },
  label: {
    position: "absolute",
    alignItems: "center",
    width: PLACE_LABEL_WIDTH,
    marginLeft: -PLACE_LABEL_WIDTH / 2,
    marginTop: 12,
  },
  position: { position: "absolute", margin: -POSITION_DOT_SIZE / 2 },
  pin: {
    position: "absolute",
    marginLeft: -PIN_SIZE / 2,
    marginTop: 4 - PIN_SIZE,
  },
});
