// Generates both native projects in a temporary copy and checks what they ask for and contain.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import fs from "node:fs";
import { createRequire } from "node:module";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";
import { after, test } from "node:test";
import swift from "@ast-grep/lang-swift";
import { parse, registerDynamicLanguage } from "@ast-grep/napi";

const require = createRequire(import.meta.url);
const { XML } = require("expo/config-plugins");
const plist = require("@expo/plist").default;

const APP_GROUP = "group.app.cooldown.savings";
const NOT_COPIED = /^(\..*|node_modules|android|ios|dist|build|tests|docs)$/;

const root = fs.mkdtempSync(join(tmpdir(), "cooldown-prebuild-"));
after(() => fs.rmSync(root, { recursive: true }));

const run = (...command) =>
  execFileSync(process.execPath, command, { cwd: root, encoding: "utf8" });
const read = (path) => fs.readFileSync(resolve(root, path), "utf8");
const readPlist = (path) => JSON.parse(JSON.stringify(plist.parse(read(path))));
const readXml = (path) => XML.parseXMLAsync(read(path));
const nameOf = (node) => node.$["android:name"];

for (const name of fs.readdirSync(".")) {
  if (!NOT_COPIED.test(name))
    fs.cpSync(name, join(root, name), { recursive: true });
}
fs.symlinkSync(resolve("node_modules"), join(root, "node_modules"), "junction");
run("scripts/expo.mjs", "prebuild", "--no-install");

const { manifest } = await readXml("android/app/src/main/AndroidManifest.xml");
const [application] = manifest.application;
const info = readPlist("ios/Cooldown/Info.plist");
const xcodeProject = read("ios/Cooldown.xcodeproj/project.pbxproj");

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

test("Android asks for exactly these permissions, libraries included", async () => {
  const declared = [manifest, ...(await readLibraryManifests())].flatMap(
    (each) => each["uses-permission"] ?? [],
  );
  const asked = new Set(declared.map(nameOf));
  declared
    .filter((node) => node.$["tools:node"] === "remove")
    .forEach((node) => asked.delete(nameOf(node)));

  assert.deepEqual([...asked].sort(), [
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

test("Android has a resizable widget that updates every 30 minutes", async () => {
  assert.deepEqual(application.receiver.map(nameOf), [
    ".widget.CooldownWidget",
  ]);
  assert.match(
    read(
      "android/app/src/main/java/app/cooldown/savings/widget/CooldownWidget.java",
    ),
    /class CooldownWidget extends RNWidgetProvider/,
  );
  const { $: provider } = (
    await readXml(
      "android/app/src/main/res/xml/widgetprovider_cooldownwidget.xml",
    )
  )["appwidget-provider"];
  assert.equal(provider["android:updatePeriodMillis"], "1800000");
  assert.equal(provider["android:resizeMode"], "horizontal|vertical");
});

test("each iOS target is entitled to the app group and nothing else", () => {
  for (const target of [
    "Cooldown",
    "ExpoWidgetsTarget",
    "expo-sharing-extension",
  ]) {
    assert.deepEqual(readPlist(`ios/${target}/${target}.entitlements`), {
      "com.apple.security.application-groups": [APP_GROUP],
    });
  }
});

test("iOS declares the photo library and background processing only", () => {
  assert.deepEqual(
    Object.keys(info).filter((key) =>
      /UsageDescription|LiveActivities/.test(key),
    ),
    ["NSPhotoLibraryUsageDescription"],
  );
  assert.deepEqual(info.UIBackgroundModes, ["processing"]);
  assert.deepEqual(info.BGTaskSchedulerPermittedIdentifiers, [
    "com.expo.modules.backgroundtask.processing",
  ]);
});

test("iOS keeps the database, photos and widget out of backups", () => {
  const source = read("ios/Cooldown/AppDelegate.swift");
  const [, added] = source.match(
    /begin without-cloud-backup.*([^]*)\/\/ @generated end without/,
  );
  assert.match(added, /"SQLite"[^]*"photos"[^]*"Library\/Preferences"/);
  assert.match(
    added,
    /setResourceValue\(true, forKey: \.isExcludedFromBackupKey\)/,
  );

  registerDynamicLanguage({ swift });
  const errors = parse("swift", added)
    .root()
    .findAll({ rule: { kind: "ERROR" } });
  assert.deepEqual(
    errors.map((node) => node.text()),
    [],
  );
});

test("iOS takes shared text and links under the app's name", () => {
  const share = readPlist("ios/expo-sharing-extension/Info.plist");
  assert.deepEqual(
    share.NSExtension.NSExtensionAttributes.NSExtensionActivationRule,
    {
      NSExtensionActivationSupportsText: true,
      NSExtensionActivationSupportsWebURLWithMaxCount: 1,
    },
  );
  assert.equal(share.MainTargetUrlScheme, "cooldown");
  assert.equal(share.AppGroupId, info.ExpoShareIntoAppGroupId);
  assert.match(xcodeProject, /expo-sharing-extension\.appex in Embed/);
  assert.doesNotMatch(xcodeProject, /DisplayName = "expo-sharing-extension"/);
});

test("iOS has a small and a medium widget, on phone and tablet", () => {
  assert.match(
    read("ios/ExpoWidgetsTarget/CooldownWidget.swift"),
    /supportedFamilies\(\[\.systemSmall, \.systemMedium\]\)/,
  );
  assert.equal(info.ExpoWidgetsAppGroupIdentifier, APP_GROUP);
  assert.match(xcodeProject, /ExpoWidgetsTarget\.appex in Embed/);
  assert.deepEqual(
    new Set(xcodeProject.match(/(?<=TARGETED_DEVICE_FAMILY = ).*(?=;)/g)),
    new Set(['"1,2"']),
  );
});
