// Bundles a script for plain Node: the app's services on a real SQLite file, without a phone's other parts.
import { build } from "esbuild";
import { resolve } from "node:path";

const REPLACED = {
  "expo-sqlite": "node_modules/expo-sqlite/build/SQLiteDatabase.js",
  "./ExpoSQLite": "tests/support/doubles/sqlite.js",
  "expo-file-system": "tests/support/doubles/fileSystem.js",
  "expo-sharing": "tests/support/doubles/documents.js",
  "expo-document-picker": "tests/support/doubles/documents.js",
};

const STUBBED = {
  expo: "export const isRunningInExpoGo = () => true;",
  "./bridge": "",
  "expo-crypto": 'export { randomUUID } from "node:crypto";',
  "expo-localization":
    'export const getLocales = () => [{ languageTag: "en-US", currencyCode: "USD" }];',
  "react-native": 'export const Platform = { OS: "node" }, AppState = {};',
  "./SQLiteDevToolsClient":
    "exports.registerDatabaseForDevToolsAsync = exports.unregisterDatabaseForDevToolsAsync = () => {};",
  "../notifier/syncNotifications":
    "export const syncNotifications = async () => {}, forgetArmed = () => {};",
  "@react-native-async-storage/async-storage":
    "export default { getItem: async () => null, mergeItem: async () => {} };",
  "expo-secure-store": "exports.getItemAsync = async () => null;",
  "../billing": "export const refreshEntitlement = () => {};",
};

const UNUSED = /^(expo|@react-native)/;

const withoutPhone = (bundler) => {
  bundler.onResolve({ filter: /./ }, ({ path }) => {
    if (path in REPLACED) return { path: resolve(REPLACED[path]) };
    if (path in STUBBED || UNUSED.test(path))
      return { path, namespace: "stub" };
    return null;
  });
  bundler.onLoad({ filter: /./, namespace: "stub" }, ({ path }) => ({
    contents: STUBBED[path] ?? "module.exports = {};",
  }));
};

export const bundleForNode = async (name) => {
  const outfile = `build/faults/${name}.cjs`;
  await build({
    entryPoints: [`tests/faults/${name}.js`],
    outfile,
    bundle: true,
    platform: "node",
    external: ["better-sqlite3"],
    plugins: [{ name: "without-phone", setup: withoutPhone }],
  });
  return outfile;
};
