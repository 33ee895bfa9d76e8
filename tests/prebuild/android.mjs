import assert from "node:assert/strict";
import fs from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { config, read, require, run } from "./project.mjs";

const { XML } = require("expo/config-plugins");

const SOURCES = `android/app/src/main/java/${config.android.package.replaceAll(".", "/")}`;
const readXml = (path) => XML.parseXMLAsync(read(path));
const nameOf = (node) => node.$["android:name"];
const isRemoved = (node) => node.$["tools:node"] === "remove";

const { $: widget } = (
  await readXml(
    "android/app/src/main/res/xml/widgetprovider_cooldownwidget.xml",
  )
)["appwidget-provider"];
const { manifest } = await readXml("android/app/src/main/AndroidManifest.xml");
const [application] = manifest.application;

/** The manifests of the linked libraries, which Gradle merges into the app's. */
const readLibraryManifests = () => {
  const linked = (command) =>
    JSON.parse(
      run(
        "node_modules/expo/bin/autolinking",
        command,
        "-p",
        "android",
        "--json",
      ),
    );
  const projects = [
    ...linked("resolve").modules.flatMap((module) => module.projects),
    ...Object.values(linked("react-native-config").dependencies).map(
      ({ platforms }) => platforms.android,
    ),
  ];
  return Promise.all(
    projects
      .map(({ sourceDir }) => join(sourceDir, "src/main/AndroidManifest.xml"))
      .filter(fs.existsSync)
      .map(async (path) => (await readXml(path)).manifest),
  );
};

const manifests = [manifest, ...(await readLibraryManifests())];

/** The names of the nodes that outlive the merge. */
const merged = (nodes) => {
  const removed = nodes.filter(isRemoved).map(nameOf);
  return [...new Set(nodes.map(nameOf))]
    .filter((name) => !removed.includes(name))
    .sort();
};

test("Android asks for exactly these permissions, libraries included", () => {
  const declared = manifests.flatMap((each) => each["uses-permission"] ?? []);
  assert.deepEqual(merged(declared), [
    "android.permission.ACCESS_NETWORK_STATE",
    "android.permission.INTERNET",
    "android.permission.POST_NOTIFICATIONS",
    "android.permission.RECEIVE_BOOT_COMPLETED",
    "android.permission.SCHEDULE_EXACT_ALARM",
    "android.permission.VIBRATE",
  ]);
});

test("Android keeps the data out of backups", () => {
  assert.equal(application.$["android:allowBackup"], "false");
});

test("Android opens for its icon, its links and shared text", () => {
  const filters = application.activity[0]["intent-filter"].map(
    ({ action, data = [] }) =>
      [nameOf(action[0]), ...data.flatMap(({ $ }) => Object.values($))].join(
        " ",
      ),
  );
  assert.deepEqual(filters, [
    "android.intent.action.MAIN",
    "android.intent.action.VIEW cooldown",
    "android.intent.action.SEND text/plain",
  ]);
});

test("Android has a resizable widget that updates every 30 minutes", () => {
  assert.deepEqual(application.receiver.map(nameOf), [
    ".widget.CooldownWidget",
  ]);
  assert.match(
    read(`${SOURCES}/widget/CooldownWidget.java`),
    /class CooldownWidget extends RNWidgetProvider/,
  );
  assert.equal(widget["android:updatePeriodMillis"], "1800000");
  assert.equal(widget["android:resizeMode"], "horizontal|vertical");
});

test("no provider is open to other apps, libraries included", () => {
  const providers = manifests.flatMap((each) =>
    (each.application?.[0].provider ?? []).map(({ $ }) => ({
      $: {
        ...$,
        "android:name": $["android:name"].replace(/^\./, `${each.$.package}.`),
      },
    })),
  );
  const open = providers.filter(
    (node) => isRemoved(node) || node.$["android:exported"] === "true",
  );
  assert.deepEqual(merged(open), []);
});

test("the widget's bitmaps go straight to the launcher, and both themes fit the smallest screen's limit", () => {
  const source = read(
    "node_modules/react-native-android-widget/android/src/main/java/com/reactnativeandroidwidget/RNWidget.java",
  );
  assert.doesNotMatch(source, /ImageProvider|setImageViewUri/);
  assert.match(source, /setImageViewBitmap\(R.id.rn_widget_image_light/);
  assert.match(source, /setImageViewBitmap\(R.id.rn_widget_image_dark/);

  const [width, height] = ["Width", "Height"].map((side) =>
    parseInt(widget[`android:maxResize${side}`]),
  );
  assert.ok(2 * width * height <= 1.5 * 320 * 480);
});

test("Android keeps a new intent, and drops an old one before any library reads it", () => {
  const source = read(`${SOURCES}/MainActivity.kt`);
  assert.match(source, /^import android\.content\.Intent$/m);
  assert.match(
    source,
    /fun onNewIntent\(intent: Intent\) {\s+setIntent\(intent\)\s+super\.onNewIntent\(intent\)/,
  );
  const [beforeSuper] = source.match(/fun onCreate\([^]*?super\.onCreate/);
  assert.match(
    beforeSuper,
    /LAUNCHED_FROM_HISTORY[^]*savedInstanceState != null \|\| isFromHistory\) {\s+intent = Intent\(/,
  );
});

test("an Android release has a version code, and the upload key or none", () => {
  const gradle = read("android/app/build.gradle");
  assert.match(gradle, RegExp(`versionCode ${config.android.versionCode}\\n`));
  const [release] = gradle.match(/^ {8}release {[^}]*}/m);
  assert.doesNotMatch(release, /signingConfigs\.debug/);
  assert.match(release, /STORE_FILE'\) \? signingConfigs\.upload : null/);
  assert.match(gradle, /signingConfigs {[^{]*upload {[^]*UPLOAD_KEY_PASSWORD/);
});
