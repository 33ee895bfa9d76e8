import AsyncStorage from "@react-native-async-storage/async-storage";
import { cleanup } from "@testing-library/react-native";
import { resetFileSystem } from "./doubles/fileSystem";
import { resetNotifier } from "./doubles/notifier";
import { resetSqlite, sqlite } from "./doubles/sqlite";
import { resetPro } from "./pro";
import { endProcess } from "./process";
import { latency, nativeDelay, START } from "./time";
import { nativeWidget } from "./widget";

jest.mock("expo-crypto", () => ({
  randomUUID: require("node:crypto").randomUUID,
}));
jest.mock("expo-localization", () => ({
  getLocales: jest.fn(() => [
    { languageTag: "en-US", regionCode: "US", currencyCode: "USD" },
  ]),
}));
jest.mock("../../services/notifier", () => require("./doubles/notifier"));
// A test that expects a reported failure takes it with `takeReports`. Any other fails the test.
jest.mock("../../services/device/report", () => jest.fn());

beforeEach(async () => {
  jest.useFakeTimers({ now: START });
  jest.clearAllMocks();
  Object.assign(latency, { seed: 1, maxMs: 0 });
  sqlite.pause = nativeDelay;
  resetNotifier();
  nativeWidget.reset();
  await resetPro();
});

afterEach(async () => {
  cleanup();
  await endProcess();
  resetSqlite();
  resetFileSystem();
  await AsyncStorage.clear();
  expect(require("../../services/device/report").mock.calls).toEqual([]);
});
