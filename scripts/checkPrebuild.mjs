// Generates both native projects and checks what they ask for and contain.
import assert from "node:assert/strict";
import { test } from "node:test";
import "../tests/prebuild/android.mjs";
import "../tests/prebuild/ios.mjs";
import "../tests/prebuild/patch.mjs";
import { run } from "../tests/prebuild/project.mjs";

for (const folder of ["ios/Cooldown", "android/app/src/main"]) {
  test(`the generated code in ${folder} parses`, () => {
    assert.match(run("scripts/checkNativeSyntax.mjs", folder), /files parse/);
  });
}
