import { resetPro } from "./pro";

jest.mock("expo-secure-store/build/ExpoSecureStore", () =>
  require("./doubles/secureStore"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("./doubles/netinfo"),
);
// The same test store as on web.
jest.mock("../../services/billing/store", () =>
  require("../../services/billing/store.web"),
);

beforeEach(resetPro);
