// Exports both phone bundles, which catches imports that only the web accepts, and checks their size.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { readFileSync, statSync } from "node:fs";

const OUTPUT = "build/bundles";
const LIMIT_MB = 6;
// Android's release build asks for source maps too, which moves debug information out of the bytecode.
const EXPORT = `export -p ios -p android --source-maps --output-dir ${OUTPUT}`;

execFileSync(process.execPath, ["scripts/expo.mjs", ...EXPORT.split(" ")], {
  stdio: ["ignore", "ignore", "inherit"],
});

const readJson = (path) =>
  JSON.parse(readFileSync(`${OUTPUT}/${path}`, "utf8"));
const { fileMetadata } = readJson("metadata.json");

for (const platform of ["ios", "android"]) {
  const { bundle } = fileMetadata[platform];
  const megabytes = statSync(`${OUTPUT}/${bundle}`).size / 1e6;
  console.log(`${platform}: ${megabytes.toFixed(2)} MB of Hermes bytecode`);
  assert.ok(
    megabytes < LIMIT_MB,
    `The ${platform} bundle is over ${LIMIT_MB} MB`,
  );
  assert.deepEqual(
    readJson(`${bundle}.map`).sources.filter((path) =>
      /material-symbols|MaterialCommunityIcons|createLocalStore/.test(path),
    ),
    [],
    `The ${platform} bundle holds an unused icon font or the test store`,
  );
}
