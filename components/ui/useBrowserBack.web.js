import { usePathname } from "expo-router";
import { useEffect, useEffectEvent } from "react";

// The last one is in front.
const claims = [];
let leftEntry;
let isReturning = false;

globalThis.navigation?.addEventListener("currententrychange", ({ from }) => {
  leftEntry = from;
});

// A static server may have added a slash.
const currentPath = () => location.pathname.replace(/(.)\/$/, "$1");

// A page can't refuse Back. It can keep the step from the router, and then take it back.
addEventListener(
  "popstate",
  (event) => {
    const claim = claims.at(-1);
    // A step to the claim's own screen is the router's, on closing a screen above it.
    if (!isReturning && (!claim || claim.pathname === currentPath())) return;
    event.stopImmediatePropagation();
    isReturning = !isReturning;
    if (!isReturning) return claim?.onBack();
    history.go(leftEntry ? leftEntry.index - navigation.currentEntry.index : 1);
  },
  { capture: true },
);

/** While `isOn`, the browser's Back calls `onBack` and stays on the screen. */
export const useBrowserBack = (isOn, onBack) => {
  const pathname = usePathname();
  const goBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!isOn) return;
    const claim = { pathname, onBack: () => goBack() };
    claims.push(claim);
    return () => void claims.splice(claims.indexOf(claim), 1);
  }, [isOn, pathname]);
};

/** While `isOn`, the browser asks before it closes, reloads or leaves the app. */
export const useUnloadWarning = (isOn) => {
  useEffect(() => {
    if (!isOn) return;
    const warn = (event) => event.preventDefault();
    addEventListener("beforeunload", warn);
    return () => removeEventListener("beforeunload", warn);
  }, [isOn]);
};
