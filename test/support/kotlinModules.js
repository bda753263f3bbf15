import fs from "fs";
import path from "path";

const SOURCES = path.join(
  __dirname,
  "../../modules/phone-control/android/src/main/java",
);

// A mock of each Kotlin module with just the functions that its source declares,
// so that a call to any other fails here as it would on a phone.
export default Object.fromEntries(
  require("../../modules/phone-control/expo-module.config.json").android.modules.map(
    (className) => {
      const source = fs.readFileSync(
        `${path.join(SOURCES, ...className.split("."))}.kt`,
        "utf8",
      );
      const functions = [
        ...source.matchAll(/Function(?:<.+>)?\("(\w+)"\)/g),
      ].map(([, name]) => [name, jest.fn(async () => {})]);
      return [
        source.match(/Name\("(\w+)"\)/)[1],
        Object.fromEntries(functions),
      ];
    },
  ),
);
