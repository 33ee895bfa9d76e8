// The App Store wants a privacy manifest in each extension. Both get the app's own, from app.json,
// to which `pod install` adds the reasons of the libraries that the widget links.
const { IOSConfig, withXcodeProject } = require("expo/config-plugins");

const MANIFEST = "PrivacyInfo.xcprivacy";
const EXTENSIONS = ["ExpoWidgetsTarget", "expo-sharing-extension"];
const RESOURCES = "PBXResourcesBuildPhase";

const resourcesOf = (project, name) => {
  const [id, target] = IOSConfig.Target.findNativeTargetByName(project, name);
  const phases = project.hash.project.objects[RESOURCES];
  const phase = target.buildPhases.find(({ value }) => phases[value]);
  return phase
    ? phases[phase.value]
    : project.addBuildPhase([], RESOURCES, "Resources", id).buildPhase;
};

module.exports = (config) =>
  withXcodeProject(config, (mod) => {
    const project = mod.modResults;
    const buildFiles = project.pbxBuildFileSection();
    const manifestIn = ({ files }) =>
      files.find(({ comment }) => comment.startsWith(MANIFEST));
    const { value, comment } = manifestIn(
      resourcesOf(project, mod.modRequest.projectName),
    );

    for (const name of EXTENSIONS) {
      const resources = resourcesOf(project, name);
      if (manifestIn(resources)) continue;
      // Targets may share a file, but not its build entry.
      const id = project.generateUuid();
      buildFiles[id] = { ...buildFiles[value] };
      buildFiles[`${id}_comment`] = comment;
      resources.files.push({ value: id, comment });
    }
    return mod;
  });
