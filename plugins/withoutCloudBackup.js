// iOS has no manifest switch for backups: the app flags each folder at launch.
const { CodeGenerator, withAppDelegate } = require("expo/config-plugins");

// Documents holds the database, photos, snapshots and any damaged file that was set aside.
// The app group's preferences hold what the widget shows, an item's name included.
const excludeFolders = (appGroup) => `
    let files = FileManager.default
    let group = files.containerURL(forSecurityApplicationGroupIdentifier: "${appGroup}")
    let folders = [
      files.urls(for: .documentDirectory, in: .userDomainMask).first,
      group?.appendingPathComponent("Library/Preferences"),
    ]
    for folder in folders.compactMap({ $0 }) {
      try? files.createDirectory(at: folder, withIntermediateDirectories: true)
      try? (folder as NSURL).setResourceValue(true, forKey: .isExcludedFromBackupKey)
    }
`;

module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: excludeFolders(`group.${config.ios.bundleIdentifier}`),
      tag: "without-cloud-backup",
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: "//",
    }).contents;
    return mod;
  });
