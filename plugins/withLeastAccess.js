// Takes back what libraries ask for and no feature uses.
// Mods run in reverse order, so this plugin is listed first to have the last word.
const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
  withInfoPlist,
  withPlugins,
} = require("expo/config-plugins");

const BLOCKED_PERMISSIONS = [
  "android.permission.SYSTEM_ALERT_WINDOW",
  "android.permission.ACCESS_WIFI_STATE",
  // The system's photo and file pickers need no storage access.
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.WRITE_EXTERNAL_STORAGE",
  // Gradle merges the rest in from Maven libraries. For WorkManager:
  "android.permission.FOREGROUND_SERVICE",
  // For expo-secure-store:
  "android.permission.USE_BIOMETRIC",
  "android.permission.USE_FINGERPRINT",
  // For expo-notifications: push, install tracking and launcher badges.
  "com.google.android.c2dm.permission.RECEIVE",
  "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
  "android.permission.READ_APP_BADGE",
  "com.anddoes.launcher.permission.UPDATE_COUNT",
  "com.htc.launcher.permission.READ_SETTINGS",
  "com.htc.launcher.permission.UPDATE_SHORTCUT",
  "com.huawei.android.launcher.permission.CHANGE_BADGE",
  "com.huawei.android.launcher.permission.READ_SETTINGS",
  "com.huawei.android.launcher.permission.WRITE_SETTINGS",
  "com.majeur.launcher.permission.UPDATE_BADGE",
  "com.oppo.launcher.permission.READ_SETTINGS",
  "com.oppo.launcher.permission.WRITE_SETTINGS",
  "com.sec.android.provider.badge.permission.READ",
  "com.sec.android.provider.badge.permission.WRITE",
  "com.sonyericsson.home.permission.BROADCAST_BADGE",
  "com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
  "me.everything.badger.permission.BADGE_COUNT_READ",
  "me.everything.badger.permission.BADGE_COUNT_WRITE",
];

const withoutPush = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults["aps-environment"];
    return mod;
  });

const withoutUnusedModes = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.UIBackgroundModes = ["processing"];
    delete mod.modResults.NSSupportsLiveActivities;
    delete mod.modResults.NSSupportsLiveActivitiesFrequentUpdates;
    return mod;
  });

// expo-sharing adds this filter even when it is given no types for it.
const withoutMultipleShares = (config) =>
  withAndroidManifest(config, (mod) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(
      mod.modResults,
    );
    activity["intent-filter"] = activity["intent-filter"].filter(
      ({ action }) => !action[0].$["android:name"].endsWith("SEND_MULTIPLE"),
    );
    return mod;
  });

module.exports = (config) =>
  withPlugins(config, [
    [AndroidConfig.Permissions.withBlockedPermissions, BLOCKED_PERMISSIONS],
    withoutPush,
    withoutUnusedModes,
    withoutMultipleShares,
  ]);
