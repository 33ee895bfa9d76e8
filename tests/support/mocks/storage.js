jest.mock("../../../node_modules/expo-sqlite/build/ExpoSQLite", () =>
  require("../doubles/sqlite"),
);
jest.mock(
  "../../../node_modules/expo-sqlite/build/SQLiteDevToolsClient",
  () => ({
    registerDatabaseForDevToolsAsync: () => {},
    unregisterDatabaseForDevToolsAsync: () => {},
  }),
);
jest.mock("expo-file-system", () => {
  const double = require("../doubles/fileSystem");
  double.disk.pause = require("../time").nativeDelay;
  return double;
});
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
