import { parseCoordinates } from "./coordinates";

test.each([
  "48.85, 2.35",
  "48.85,2.35",
  " 48.85  2.35 ",
  "48,85, 2,35",
  "48,85;2,35",
  "48,85,2,35",
  "(48.85, 2.35)",
  "48.85° N, 2.35° E",
])("%j is a place in Paris", (text) =>
  expect(parseCoordinates(text)).toEqual({ lat: 48.85, lng: 2.35 }),
);

test.each(["-33.4, -70.6", "−33.4 −70.6", "33.4S 70.6W"])(
  "%j is south and west",
  (text) => {
    expect(parseCoordinates(text)).toEqual({ lat: -33.4, lng: -70.6 });
  },
);

test.each(["10 Downing Street", "114 55", "48,85", "48,85,2", ""])(
  "%j is left to the address search",
  (text) => {
    expect(parseCoordinates(text)).toBeNull();
  },
);
