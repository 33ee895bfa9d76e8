import {
  AccessibilityInfo,
  Appearance,
  TextInput,
  useWindowDimensions,
} from "react-native";

/** A font size or line height that follows the user's text size. */
export const textSize = (points) => points;

export const useFontScale = () => useWindowDimensions().fontScale;

/** The style of a multiline input that needs no scrolling. */
export const growsWithText = {};

/** Makes the system's own pickers and menus "light" or "dark". With neither, they follow the device. */
export const setSystemScheme = (scheme) =>
  Appearance.setColorScheme(scheme ?? "unspecified");

/** Moves screen-reader focus to a view. */
export const moveFocusTo = (view) =>
  AccessibilityInfo.sendAccessibilityEvent(view, "focus");

export const announce = (message) =>
  AccessibilityInfo.announceForAccessibilityWithOptions(message, {
    queue: true,
  });

/** Props that give a control a description, read after its label. */
export const describedAs = (text) => ({ accessibilityHint: text || undefined });

/** Props for a control whose label is its main text, and for the captions beside that text. */
export const namedByText = (label) => ({ "aria-label": label });
export const asCaption = {};

/** Props that let a keyboard reach a scrolling area, or press a control that is not a button. */
export const keyboardScroll = {};
export const keyboardPress = () => ({});

const FIELD_MARGIN = 48;

/** Scrolls the field being typed in, with its error, into what the keyboard has left of a ScrollView. */
export const revealFocusedField = (scroller, visibleHeight) => {
  const content = scroller?.getInnerViewRef();
  if (!content) return;
  TextInput.State.currentlyFocusedInput()?.measureLayout(
    content,
    (_x, y, _width, height) =>
      scroller.scrollTo({
        y: Math.max(0, y + height + FIELD_MARGIN - visibleHeight),
      }),
  );
};

export const paperSettings = { rippleEffectEnabled: true };
