// expo-sharing labels its iOS extension "expo-sharing-extension". People should see the app's name.
const { IOSConfig, withXcodeProject } = require("expo/config-plugins");

module.exports = (config) =>
  withXcodeProject(config, (mod) => {
    const project = mod.modResults;
    const [, target] = IOSConfig.Target.findNativeTargetByName(
      project,
      "expo-sharing-extension",
    );
    IOSConfig.XcodeUtils.getBuildConfigurationsForListId(
      project,
      target.buildConfigurationList,
    ).forEach(([, { buildSettings }]) => {
      buildSettings.INFOPLIST_KEY_CFBundleDisplayName = `"${config.name}"`;
    });
    return mod;
  });
