import { create } from "zustand";

const ROOT_SIZE = 16;

export const textSize = (points) => `${points / ROOT_SIZE}rem`;

// Read once for each change, since reading it while rendering makes the browser lay out the page.
const measureFontScale = () =>
  parseFloat(getComputedStyle(document.documentElement).fontSize) / ROOT_SIZE;

export const useFontScale = create(measureFontScale);

const ruler = document.createElement("div");
ruler.style.cssText = "position: fixed; width: 1rem";
document.body.append(ruler);
new ResizeObserver(() => useFontScale.setState(measureFontScale())).observe(
  ruler,
);

export const growsWithText = { fieldSizing: "content" };

export const setSystemScheme = (scheme) => {
  document.documentElement.style.colorScheme = scheme ?? "light dark";
};

export const moveFocusTo = (element) => {
  element.tabIndex = -1;
  element.style.outline = "none";
  element.focus();
};

// Browsers read out `role="alert"` by themselves.
export const announce = () => {};

// react-native-web passes no description through, so it is set on the element.
export const describedAs = (text) => ({
  ref: (element) => {
    if (element) element.ariaDescription = text || null;
  },
});

// An aria-label must repeat all visible text (WCAG 2.5.3), so here the name comes from the main
// text, and captions reach screen readers as the description.
export const namedByText = () => ({});
export const asCaption = { "aria-hidden": true };

export const keyboardScroll = { tabIndex: 0 };

// react-native-web takes Space for buttons only, and people expect it on radios and tabs too.
export const keyboardPress = (onPress) => ({
  onKeyDown: (event) => {
    if (event.key !== " ") return;
    event.preventDefault();
    onPress?.();
  },
});

// Browsers do this themselves.
export const revealFocusedField = () => {};

// Paper's ripple runs on a browser's main thread and delays each tap's result, so a press is a tint.
export const paperSettings = { rippleEffectEnabled: false };
const pressed = document.createElement("style");
pressed.textContent = `[role][tabindex="0"]:active { background-image: linear-gradient(#8884, #8884) }`;
document.head.append(pressed);
