import assert from "assert/strict";
import fs from "fs";
import path from "path";

const EXPORT = path.join(__dirname, "../dist");
const LARGEST_BYTES = 7e6;
const NEVER_SHIPPED = /^\/(dev|test|e2e)\//;
const OTHER_PLATFORM = {
  android: /^\/src\/device\/ios\//,
  ios: /^\/(modules|src\/device\/android)\//,
};

// Checks the phone bundles that `expo export` has written, by their source maps.
const { fileMetadata } = JSON.parse(
  fs.readFileSync(path.join(EXPORT, "metadata.json")),
);

for (const [platform, otherPlatform] of Object.entries(OTHER_PLATFORM)) {
  const bundle = path.join(EXPORT, fileMetadata[platform].bundle);
  const { sources } = JSON.parse(fs.readFileSync(`${bundle}.map`));
  const { size } = fs.statSync(bundle);

  assert.ok(
    sources.includes(`/src/device/${platform}/index.js`),
    `The ${platform} bundle lacks its device`,
  );
  assert.deepEqual(
    sources.filter(
      (source) => NEVER_SHIPPED.test(source) || otherPlatform.test(source),
    ),
    [],
  );
  assert.ok(
    size <= LARGEST_BYTES,
    `The ${platform} bundle has grown to ${size} bytes`,
  );
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB, with no dev code`);
}
