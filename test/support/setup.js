import { format } from "util";

jest.mock("react-native-worklets", () =>
  require("react-native-worklets/lib/module/mock"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

// A warning fails the test that caused it.
const warnings = [];
for (const level of ["warn", "error"]) {
  console[level] = (...values) => warnings.push(format(...values));
}
afterEach(() => expect(warnings.splice(0)).toEqual([]));
