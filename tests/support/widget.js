// The home-screen widget of whichever platform the test runs on.
import { Platform } from "react-native";
import { androidWidget, drawAndroidWidget } from "./doubles/androidWidget";
import { drawIosWidget, iosWidget } from "./doubles/iosWidget";

const isIos = Platform.OS === "ios";

/** What the system holds for the widget. `writes` counts its updates, and setting `isBroken` makes them fail. */
export const nativeWidget = isIos ? iosWidget : androidWidget;

/** What a user would see now, as `{ texts, colors, background, url }`. */
export const lookAtWidget = (size = "small", scheme = "light") =>
  (isIos ? drawIosWidget : drawAndroidWidget)({
    size,
    scheme,
    now: Date.now(),
  });
