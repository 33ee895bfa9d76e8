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
require("react-native").ActionSheetIOS.dismissActionSheet = jest.fn();
// The preset's window is 750 points wide, with text at 200%.
const phone = { width: 390, height: 844, scale: 3, fontScale: 1 };
require("react-native").Dimensions.set({ window: phone, screen: phone });
