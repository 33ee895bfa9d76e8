jest.mock("expo-secure-store/build/ExpoSecureStore", () =>
  require("../doubles/secureStore"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("../doubles/netinfo"),
);
jest.mock("expo-haptics/src/ExpoHaptics", () => ({
  notificationAsync: jest.fn(),
  impactAsync: jest.fn(),
  selectionAsync: jest.fn(),
}));
// Seeing Node's Buffer, this library would trust Expo's TextDecoder, which knows only UTF-8.
jest.mock(
  "../../../node_modules/@exodus/bytes/fallback/platform.native",
  () => {
    const { Buffer: nodeBuffer } = globalThis;
    globalThis.Buffer = undefined;
    const phone = jest.requireActual(
      "../../../node_modules/@exodus/bytes/fallback/platform.native",
    );
    globalThis.Buffer = nodeBuffer;
    return phone;
  },
);
jest.mock("expo-clipboard", () => require("../doubles/clipboard"));
jest.mock("expo-image-manipulator", () =>
  require("../doubles/imageManipulator"),
);
jest.mock("expo-web-browser", () => ({ openBrowserAsync: jest.fn() }));
// jest-expo poses as Expo Go, and the tests stand for a full build.
jest.mock("expo/src/environment/ExpoGo", () => ({
  ...jest.requireActual("expo/src/environment/ExpoGo"),
  isRunningInExpoGo: jest.fn(() => false),
}));
jest.mock("expo-widgets", () => require("../doubles/iosWidget"));
jest.mock("react-native-android-widget/lib/commonjs/AndroidWidget", () =>
  require("../doubles/androidWidget"),
);
// The same test store as on web.
jest.mock("../../../services/billing/store", () =>
  require("../../../services/billing/store.web"),
);
jest.mock(
  "expo-sharing/build/SharingNativeModule",
  () => require("../doubles/incoming").sharingModule,
);

beforeEach(() => {
  require("../doubles/incoming").incoming.reset();
});
