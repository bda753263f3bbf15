import { fromOffset, toOffset } from "~/rules/geo";

const CLOSEST_METRES_PER_DP = 0.25;
const FURTHEST_METRES_PER_DP = 2000;
const FURTHEST_LATITUDE = 85;
const SMALLEST_CELL_DP = 56;

const clamp = (value, low, high) => Math.min(high, Math.max(low, value));

export function zoomed(camera, factor) {
  const metresPerDp = clamp(
    camera.metresPerDp / factor,
    CLOSEST_METRES_PER_DP,
    FURTHEST_METRES_PER_DP,
  );
  return { ...camera, metresPerDp };
}

export function panned(camera, dx, dy) {
  const { metresPerDp } = camera;
  const { lat, lng } = fromOffset(camera.centre, {
    east: -dx * metresPerDp,
    north: dy * metresPerDp,
  });
  return {
    metresPerDp,
    centre: { lat: clamp(lat, -FURTHEST_LATITUDE, FURTHEST_LATITUDE), lng },
  };
}

// Converts between places and points on a view of this size.
export function projection({ centre, metresPerDp }, { width, height }) {
  return {
    toPoint(place) {
      const { east, north } = toOffset(centre, place);
      return {
        x: width / 2 + east / metresPerDp,
        y: height / 2 - north / metresPerDp,
      };
    },
    toPlace: ({ x, y }) =>
      fromOffset(centre, {
        east: (x - width / 2) * metresPerDp,
        north: (height / 2 - y) * metresPerDp,
      }),
  };
}

// A grid cell is a round length: 1, 2 or 5 times a power of ten.
export function gridCell({ metresPerDp }) {
  const smallestM = SMALLEST_CELL_DP * metresPerDp;
  const power = 10 ** Math.floor(Math.log10(smallestM));
  const metres = [1, 2, 5, 10]
    .map((digit) => digit * power)
    .find((length) => length >= smallestM);
  return { metres, dp: metres / metresPerDp };
}
