// Exports both phone bundles, which catches imports that only the web accepts, and checks their size.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { readFileSync, statSync } from "node:fs";

const OUTPUT = "build/bundles";
const LIMIT_MB = 6.5;

execFileSync(
  process.execPath,
  [
    "scripts/expo.mjs",
    "export",
    "-p",
    "ios",
    "-p",
    "android",
    "--output-dir",
    OUTPUT,
  ],
  { stdio: ["ignore", "ignore", "inherit"] },
);

const { fileMetadata } = JSON.parse(
  readFileSync(`${OUTPUT}/metadata.json`, "utf8"),
);
for (const platform of ["ios", "android"]) {
  const megabytes =
    statSync(`${OUTPUT}/${fileMetadata[platform].bundle}`).size / 1e6;
  console.log(`${platform}: ${megabytes.toFixed(2)} MB of Hermes bytecode`);
  assert.ok(
    megabytes < LIMIT_MB,
    `The ${platform} bundle is over ${LIMIT_MB} MB`,
  );
}
