// expo-sharing labels its iOS extension "expo-sharing-extension". People should see the app's name.
const { readFileSync, writeFileSync } = require("node:fs");
const { join } = require("node:path");
const { withFinalizedMod } = require("expo/config-plugins");

const DISPLAY_NAME = /(?<=<key>CFBundleDisplayName<\/key>\s*<string>)[^<]*/;

// The target has its own Info.plist, so it ignores the INFOPLIST_KEY_ build settings.
module.exports = (config) =>
  withFinalizedMod(config, [
    "ios",
    (mod) => {
      const { platformProjectRoot } = mod.modRequest;
      const path = join(
        platformProjectRoot,
        "expo-sharing-extension/Info.plist",
      );
      const info = readFileSync(path, "utf8");
      writeFileSync(path, info.replace(DISPLAY_NAME, config.name));
      return mod;
    },
  ]);
