import { isSameName, parseNumber, parseWholeNumber } from "./text";

test.each([
  ["Café", "CAFÉ"],
  ["Café", "Cafe\u0301"],
  ["Straße", "STRASSE"],
  ["ΟΔΟΣ", "οδος"],
  ["İstanbul", "istanbul"],
])("%s and %s are the same name", (a, b) =>
  expect(isSameName(a, b)).toBe(true),
);

test("an accent makes another name", () => {
  expect(isSameName("Café", "Cafe")).toBe(false);
});

test.each([
  ["48,85", 48.85],
  [" −2.35° ", -2.35],
  ["+.5", 0.5],
  ["４８", 48],
])("%j reads as %d", (text, number) => {
  expect(parseNumber(text)).toBe(number);
});

test.each(["", "1e3", "0x10", "48.8.5", "12 north"])(
  "%j is not a number",
  (text) => {
    expect(parseNumber(text)).toBeNaN();
  },
);

test.each(["1,500", "1.500", "1 500"])("%j is a whole 1500", (text) => {
  expect(parseWholeNumber(text)).toBe(1500);
});
