import assert from "node:assert/strict";
import { test } from "node:test";
import { config, read, require, root } from "./project.mjs";

const { IOSConfig } = require("expo/config-plugins");
const plist = require("@expo/plist").default;

const APP_GROUP = `group.${config.ios.bundleIdentifier}`;
const TARGETS = ["Cooldown", "ExpoWidgetsTarget", "expo-sharing-extension"];

const readPlist = (path) => JSON.parse(JSON.stringify(plist.parse(read(path))));

const info = readPlist("ios/Cooldown/Info.plist");
const appDelegate = read("ios/Cooldown/AppDelegate.swift");
const xcodeProject = read("ios/Cooldown.xcodeproj/project.pbxproj");

test("each iOS target is entitled to the app group and nothing else", () => {
  for (const target of TARGETS) {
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

test("iOS keeps its documents and the widget out of backups", () => {
  const [, added] = appDelegate.match(
    /begin without-cloud-backup.*([^]*)\/\/ @generated end without/,
  );
  assert.match(added, /\.documentDirectory[^]*"Library\/Preferences"/);
  assert.match(
    added,
    /setResourceValue\(true, forKey: \.isExcludedFromBackupKey\)/,
  );
});

test("iOS starts React Native from a scene", () => {
  const { UISceneConfigurations: scenes } = info.UIApplicationSceneManifest;
  assert.equal(
    scenes.UIWindowSceneSessionRoleApplication[0].UISceneDelegateClassName,
    "EXExpoAppSceneDelegate",
  );
  assert.match(
    appDelegate,
    /class AppDelegate: .*ExpoReactNativeFactoryProvider/,
  );
  assert.doesNotMatch(appDelegate, /startReactNative|UIWindow\(frame/);
});

test("iOS takes shared text and links under the app's name, whatever comes with them", () => {
  const share = readPlist("ios/expo-sharing-extension/Info.plist");
  const rule =
    share.NSExtension.NSExtensionAttributes.NSExtensionActivationRule;
  assert.match(
    rule,
    /^SUBQUERY\(extensionItems, .*\)\.@count > 0\)\.@count > 0$/,
  );
  assert.match(
    rule,
    /"public.url" OR .*"public.plain-text"\) AND NOT .*"public.file-url"/,
  );
  assert.equal(share.CFBundleDisplayName, "Cooldown");
  assert.equal(share.MainTargetUrlScheme, "cooldown");
  assert.equal(share.AppGroupId, info.ExpoShareIntoAppGroupId);
  assert.match(xcodeProject, /expo-sharing-extension\.appex in Embed/);
});

test("each iOS target ships a privacy manifest for the app group's defaults and file dates", () => {
  const project = IOSConfig.XcodeUtils.getPbxproj(root);
  const { objects } = project.hash.project;
  const entries = TARGETS.flatMap((name) =>
    IOSConfig.Target.findNativeTargetByName(project, name)[1]
      .buildPhases.flatMap(
        ({ value }) => objects.PBXResourcesBuildPhase[value]?.files ?? [],
      )
      .filter(({ comment }) => comment.startsWith("PrivacyInfo.xcprivacy"))
      .map(({ value }) => value),
  );
  assert.equal(new Set(entries).size, TARGETS.length);

  for (const entry of entries) {
    const { path } =
      objects.PBXFileReference[objects.PBXBuildFile[entry].fileRef];
    const manifest = readPlist(`ios/${path.replaceAll('"', "")}`);
    assert.deepEqual(manifest.NSPrivacyAccessedAPITypes.map(Object.values), [
      ["NSPrivacyAccessedAPICategoryUserDefaults", ["CA92.1", "1C8F.1"]],
      ["NSPrivacyAccessedAPICategoryFileTimestamp", ["C617.1"]],
    ]);
  }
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
