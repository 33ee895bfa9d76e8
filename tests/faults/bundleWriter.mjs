// Bundles the writer for plain Node: the app's services on a real SQLite file, without a phone's other parts.
import { build } from "esbuild";
import { resolve } from "node:path";

const REPLACED = {
  "expo-sqlite": "node_modules/expo-sqlite/build/SQLiteDatabase.js",
  "./ExpoSQLite": "tests/support/doubles/sqlite.js",
  "expo-file-system": "tests/support/doubles/fileSystem.js",
};

const STUBBED = {
  expo: "export const isRunningInExpoGo = () => true;",
  "./bridge": "",
  "expo-crypto": 'export { randomUUID } from "node:crypto";',
  "expo-localization":
    'export const getLocales = () => [{ languageTag: "en-US", currencyCode: "USD" }];',
  "react-native": 'export const Platform = { OS: "node" };',
  "./SQLiteDevToolsClient":
    "exports.registerDatabaseForDevToolsAsync = () => {};",
  "../notifier/syncNotifications":
    "export const syncNotifications = async () => {};",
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

export const bundleWriter = async () => {
  const outfile = "build/faults/writer.cjs";
  await build({
    entryPoints: ["tests/faults/writer.js"],
    outfile,
    bundle: true,
    platform: "node",
    external: ["better-sqlite3"],
    plugins: [{ name: "without-phone", setup: withoutPhone }],
  });
  return outfile;
};
