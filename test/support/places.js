import { fromOffset } from "~/rules/geo";

export const metresFrom = (place, north) => fromOffset(place, { north });

const workPlace = { lat: 48, lng: 11 };

export const street = metresFrom(workPlace, 2000);

export const work = {
  id: "work",
  name: "Work",
  preset: "office",
  radiusM: 150,
  ...workPlace,
};
export const home = {
  id: "home",
  name: "Home",
  preset: "home",
  radiusM: 150,
  ...metresFrom(workPlace, 5000),
};
export const gym = {
  id: "gym",
  name: "Gym",
  preset: "gym",
  radiusM: 150,
  ...metresFrom(workPlace, -3000),
};
export const party = {
  id: "party",
  name: "Party",
  kind: "saveme",
  radiusM: 150,
  saveMeMinutes: 1,
  fakeCallerName: "Robin",
  fakeCallerLabel: "Mobile",
  ...metresFrom(workPlace, 3500),
};

export const stop = {
  id: "stop",
  label: "My stop",
  radiusM: 500,
  ...metresFrom(workPlace, 60000),
};

export const nursery = { displayName: "Nursery", numbers: ["+15555550100"] };
export const VIP_NUMBER = nursery.numbers[0];
export const OTHER_NUMBER = "+15555550199";

// The same zone, with its centre somewhere else.
export const movedTo = (zone, { lat, lng }) => ({ ...zone, lat, lng });
