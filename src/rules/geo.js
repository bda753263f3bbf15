import { distance } from "@turf/distance";

const METRES_PER_DEGREE = 111195;

export function distanceM(a, b) {
  return distance([a.lng, a.lat], [b.lng, b.lat], { units: "meters" });
}

export function contains(circle, point) {
  return distanceM(circle, point) <= circle.radiusM;
}

const wrapLongitude = (degrees) => degrees - 360 * Math.round(degrees / 360);

const metresPerDegreeEast = ({ lat }) =>
  METRES_PER_DEGREE * Math.cos((lat * Math.PI) / 180);

// These two treat the ground around `origin` as flat, which holds for a city.
export function toOffset(origin, point) {
  return {
    east: wrapLongitude(point.lng - origin.lng) * metresPerDegreeEast(origin),
    north: (point.lat - origin.lat) * METRES_PER_DEGREE,
  };
}

export function fromOffset(origin, { east = 0, north = 0 }) {
  return {
    lat: origin.lat + north / METRES_PER_DEGREE,
    lng: wrapLongitude(origin.lng + east / metresPerDegreeEast(origin)),
  };
}

// How near the straight path between two points comes to a place.
export function nearestPassM(place, from, to) {
  const start = toOffset(place, from);
  const path = toOffset(from, to);
  const lengthSquared = path.east ** 2 + path.north ** 2;
  if (lengthSquared === 0) return distanceM(place, from);

  const along = -(start.east * path.east + start.north * path.north);
  const share = Math.min(1, Math.max(0, along / lengthSquared));
  return Math.hypot(
    start.east + share * path.east,
    start.north + share * path.north,
  );
}
