import path from "path";

import { loadPartialConfigSync, transformSync } from "@babel/core";

const root = path.join(__dirname, "../..");

// Metro has one cache for all the checkouts on a machine.
describe.each([
  ["the phone entry", ".", "./src/rules/time"],
  ["the dev entry", "dev", "../src/rules/time"],
])("for %s", (_, folder, relativeImport) => {
  const options = { cwd: path.join(root, folder), filename: "index.js" };

  test("a ~/ import compiles to a path that holds in any checkout", () => {
    const { code } = transformSync('import "~/rules/time";', options);

    expect(code).toContain(`require("${relativeImport}")`);
  });

  test("the root config is among the files that Metro keys its cache on", () => {
    const { files } = loadPartialConfigSync(options);

    expect(files).toContain(path.join(root, "babel.config.js"));
  });
});
