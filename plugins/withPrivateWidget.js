// react-native-android-widget serves the widget's picture to any app that asks for it.
// The patch in patches/ hands it to the launcher alone, so the provider can go.
const { readFileSync } = require("node:fs");
const { dirname, join } = require("node:path");
const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

const PROVIDER = "com.reactnativeandroidwidget.RNWidgetImageProvider";
const PATCHED = "src/main/java/com/reactnativeandroidwidget/RNWidget.java";

// An install without scripts skips the patch, and the widget would then be blank.
const requirePatch = () => {
  const library = dirname(
    require.resolve("react-native-android-widget/package.json"),
  );
  const source = readFileSync(join(library, "android", PATCHED), "utf8");
  if (source.includes("setImageViewUri")) {
    throw new Error(
      "react-native-android-widget is not patched. Run `npm run postinstall`.",
    );
  }
};

module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    requirePatch();
    const { ensureToolsAvailable, getMainApplicationOrThrow } =
      AndroidConfig.Manifest;
    const application = getMainApplicationOrThrow(
      ensureToolsAvailable(mod.modResults),
    );
    const others = (application.provider ?? []).filter(
      ({ $ }) => $["android:name"] !== PROVIDER,
    );
    application.provider = [
      ...others,
      { $: { "android:name": PROVIDER, "tools:node": "remove" } },
    ];
    return mod;
  });
