import { format } from "util";

const warnings = [];
for (const level of ["warn", "error"]) {
  console[level] = (...values) => warnings.push(format(...values));
}

afterEach(() => expect(warnings.splice(0)).toEqual([]));
