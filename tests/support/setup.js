import AsyncStorage from "@react-native-async-storage/async-storage";
import { cleanup } from "@testing-library/react-native";
import { closeDatabase } from "../../services/db/connection";
import { clearFlags } from "../../services/flags";
import { resetFileSystem } from "./doubles/fileSystem";
import { resetNotifier } from "./doubles/notifier";
import { resetSqlite } from "./doubles/sqlite";
import { resetPro } from "./pro";
import { drain, START } from "./time";
import { nativeWidget } from "./widget";

jest.mock("../../node_modules/expo-sqlite/build/ExpoSQLite", () =>
  require("./doubles/sqlite"),
);
jest.mock("../../node_modules/expo-sqlite/build/SQLiteDevToolsClient", () => ({
  registerDatabaseForDevToolsAsync: () => {},
  unregisterDatabaseForDevToolsAsync: () => {},
}));
jest.mock("expo-file-system", () => require("./doubles/fileSystem"));
jest.mock("expo-secure-store/build/ExpoSecureStore", () =>
  require("./doubles/secureStore"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("./doubles/netinfo"),
);
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("expo-crypto", () => ({
  randomUUID: require("node:crypto").randomUUID,
}));
jest.mock("expo-localization", () => ({
  getLocales: jest.fn(() => [
    { languageTag: "en-US", regionCode: "US", currencyCode: "USD" },
  ]),
}));
jest.mock("expo-haptics/src/ExpoHaptics", () => ({
  notificationAsync: jest.fn(),
  impactAsync: jest.fn(),
  selectionAsync: jest.fn(),
}));
// Seeing Node's Buffer, this library would trust Expo's TextDecoder, which knows only UTF-8.
jest.mock("../../node_modules/@exodus/bytes/fallback/platform.native", () => {
  const { Buffer: nodeBuffer } = globalThis;
  globalThis.Buffer = undefined;
  const phone = jest.requireActual(
    "../../node_modules/@exodus/bytes/fallback/platform.native",
  );
  globalThis.Buffer = nodeBuffer;
  return phone;
});
jest.mock("expo-clipboard", () => require("./doubles/clipboard"));
jest.mock("expo-image-manipulator", () =>
  require("./doubles/imageManipulator"),
);
jest.mock("expo-web-browser", () => ({ openBrowserAsync: jest.fn() }));
jest.mock("react-native-worklets", () =>
  require("react-native-worklets/lib/module/mock"),
);
// expo-router's test library installs Reanimated's mock, which lacks this hook.
jest.mock("react-native-reanimated/mock", () => ({
  ...jest.requireActual("react-native-reanimated/mock"),
  useReducedMotion: () => false,
}));
// Jest lays nothing out, so the list is told that it has a tall window.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual(
      "@shopify/flash-list/dist/recyclerview/utils/measureLayout",
    ),
    measureParentSize: box(900),
    measureFirstChildLayout: box(900),
    measureItemLayout: box(100),
  };
});
jest.mock("../../services/notifier", () => require("./doubles/notifier"));
// jest-expo poses as Expo Go, and the tests stand for a full build.
jest.mock("expo/src/environment/ExpoGo", () => ({
  ...jest.requireActual("expo/src/environment/ExpoGo"),
  isRunningInExpoGo: jest.fn(() => false),
}));
jest.mock("expo-widgets", () => require("./doubles/iosWidget"));
jest.mock("react-native-android-widget/lib/commonjs/AndroidWidget", () =>
  require("./doubles/androidWidget"),
);
// The same test store as on web.
jest.mock("../../services/billing/store", () =>
  require("../../services/billing/store.web"),
);
// A test that expects a reported failure takes it with `takeReports`. Any other fails the test.
jest.mock("../../services/report", () => jest.fn());

beforeEach(async () => {
  jest.useFakeTimers({ now: START });
  jest.clearAllMocks();
  resetNotifier();
  nativeWidget.reset();
  await resetPro();
});

afterEach(async () => {
  cleanup();
  await drain();
  await closeDatabase();
  resetSqlite();
  resetFileSystem();
  // Required late, so that a test file can still choose another Notifier.
  require("../../services/notifier/syncNotifications").forgetArmed();
  await clearFlags();
  await AsyncStorage.clear();
  expect(require("../../services/report").mock.calls).toEqual([]);
});
