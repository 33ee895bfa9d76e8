// The template signs release builds with the public debug key. This signs them with the upload
// key that Gradle's properties name, and leaves them unsigned without one.
const { CodeGenerator, withAppBuildGradle } = require("expo/config-plugins");

const UPLOAD_KEY = `        upload {
            if (findProperty('COOLDOWN_UPLOAD_STORE_FILE')) {
                storeFile file(findProperty('COOLDOWN_UPLOAD_STORE_FILE'))
                storePassword findProperty('COOLDOWN_UPLOAD_STORE_PASSWORD')
                keyAlias findProperty('COOLDOWN_UPLOAD_KEY_ALIAS')
                keyPassword findProperty('COOLDOWN_UPLOAD_KEY_PASSWORD')
            }
        }`;
const RELEASE_SIGNING = /^( *release \{\n)(?: *\/\/.*\n)*( *)signingConfig .*/m;
const SIGN_WITH_UPLOAD_KEY =
  "signingConfig = findProperty('COOLDOWN_UPLOAD_STORE_FILE') ? signingConfigs.upload : null";

module.exports = (config) =>
  withAppBuildGradle(config, (mod) => {
    const { contents } = mod.modResults;
    if (!RELEASE_SIGNING.test(contents)) {
      throw new Error("build.gradle has no release signing to replace");
    }
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: contents.replace(RELEASE_SIGNING, `$1$2${SIGN_WITH_UPLOAD_KEY}`),
      newSrc: UPLOAD_KEY,
      tag: "upload-key",
      anchor: /signingConfigs \{/,
      offset: 1,
      comment: "//",
    }).contents;
    return mod;
  });
