import { contains, nearestPassM } from "./geo";

test("a circle reaches across the date line", () => {
  expect(
    contains(
      { lat: 0, lng: 179.9995, radiusM: 150 },
      { lat: 0, lng: -179.9995 },
    ),
  ).toBe(true);
});

test("a path that ends short of a place is nearest at its end", () => {
  expect(
    nearestPassM(
      { lat: 0, lng: 0 },
      { lat: 0.02, lng: 0 },
      { lat: 0.01, lng: 0 },
    ),
  ).toBeCloseTo(1112, 0);
});
