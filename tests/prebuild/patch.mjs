// Runs the install step on a small copy of the patched library.
import assert from "node:assert/strict";
import { execSync, spawnSync } from "node:child_process";
import fs from "node:fs";
import { delimiter, join, resolve } from "node:path";
import { test } from "node:test";
import { read, root } from "./project.mjs";

const LIBRARY = "node_modules/react-native-android-widget";
const MANIFEST = `${LIBRARY}/package.json`;
const SOURCE = `${LIBRARY}/android/src/main/java/com/reactnativeandroidwidget/RNWidget.java`;
const { postinstall } = JSON.parse(read("package.json")).scripts;

/** Installs over the library as it is published, with `from` changed to `to` in one file. */
const installWith = (file, from, to) => {
  const cwd = fs.mkdtempSync(join(root, "install-"));
  for (const path of [
    "package.json",
    "package-lock.json",
    "patches",
    MANIFEST,
    SOURCE,
  ].filter(fs.existsSync)) {
    fs.cpSync(path, join(cwd, path), { recursive: true });
  }
  const PATH = resolve("node_modules/.bin") + delimiter + process.env.PATH;
  const options = { cwd, shell: true, env: { ...process.env, PATH } };
  execSync("patch-package --reverse", options);

  const path = join(cwd, file);
  fs.writeFileSync(path, fs.readFileSync(path, "utf8").replace(from, to));
  const { status } = spawnSync(postinstall, options);
  return { status, source: read(join(cwd, SOURCE)) };
};

test("the install applies the widget's patch", () => {
  const { status, source } = installWith(SOURCE, "", "");
  assert.equal(status, 0);
  assert.match(source, /setImageViewBitmap/);
});

test("the install fails when the library's code or version has changed", () => {
  assert.equal(installWith(SOURCE, "Uri bitmapUri", "Uri lightUri").status, 1);
  assert.equal(installWith(MANIFEST, /"version": "/, "$&1").status, 1);
});

test("the tarball carries the patch", () => {
  const [{ files }] = JSON.parse(execSync("npm pack --dry-run --json"));
  assert.ok(files.some(({ path }) => path.startsWith("patches/")));
});
