// Each thing that location depends on, in the order that a user must mend them.
const LOCATION_NEEDS = ["location", "locationOn", "preciseLocation"];

// Why the phone cannot be placed in or out of a zone, if it cannot.
export function blindCause(access) {
  return LOCATION_NEEDS.find((name) => !access[name]) ?? null;
}

export function canTakeFixes(access) {
  return access.location && access.locationOn && access.playServices;
}

export function canTakeFixesInBackground(access) {
  return canTakeFixes(access) && access.backgroundLocation;
}
