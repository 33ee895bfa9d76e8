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
jest.mock("expo-file-system", () => require("../doubles/fileSystem"));
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
