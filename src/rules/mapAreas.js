import { distanceM, fromOffset, toOffset } from "./geo";

// A city and its suburbs. More would be slow to fetch and heavy to keep.
export const MAX_AREA_SPAN_M = 50000;

export function measureArea({ southWest, northEast }) {
  const { east, north } = toOffset(southWest, northEast);
  return {
    centre: fromOffset(southWest, { east: east / 2, north: north / 2 }),
    spanM: distanceM(southWest, northEast),
  };
}
