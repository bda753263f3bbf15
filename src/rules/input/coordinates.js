import { LATITUDE, LONGITUDE } from "../limits";
import { parseNumber } from "./text";

const DEGREES = String.raw`([-+−–]?\d{1,3}(?:[.,]\d+)?)\s*°?`;
const PAIR = new RegExp(
  String.raw`^\(?${DEGREES}(?:\s*([NS]))?\s*[,;\s]\s*${DEGREES}(?:\s*([EW]))?\)?$`,
  "i",
);
// "114 55" is a postcode, "48,85" is one number, and "48,85,2" splits two ways.
const AMBIGUOUS = /^-?\d+(\s+\d+|,\d+|,\d+,\d+)$/;

function signed(degrees, hemisphere = "") {
  return parseNumber(degrees) * (/[SW]/i.test(hemisphere) ? -1 : 1);
}

// Reads a pasted pair such as "48.85, 2.35", "48,85 2,35" or "33.9° S, 18.4° E".
export function parseCoordinates(text) {
  const match = PAIR.exec(text.trim());
  if (!match || AMBIGUOUS.test(text.trim())) return null;
  const [, lat, northOrSouth, lng, eastOrWest] = match;
  return { lat: signed(lat, northOrSouth), lng: signed(lng, eastOrWest) };
}

export function isOnEarth({ lat, lng }) {
  return (
    Math.abs(lat) <= LATITUDE.maximum && Math.abs(lng) <= LONGITUDE.maximum
  );
}

// Five decimals are about a metre.
export function roundPlace({ lat, lng }) {
  return { lat: Number(lat.toFixed(5)), lng: Number(lng.toFixed(5)) };
}
