import { useIsFocused } from "expo-router";
import { Activity, useDeferredValue, useState } from "react";

/**
 * A browser takes a screen that is behind another out of the layout. What measures itself would
 * find nothing there, and a list would lose its place, so these rest until their screen is back.
 */
const WhileInFront = ({ children }) => {
  const isFocused = useIsFocused();
  // A resting FlashList throws if it loses rows, so new props wait until its effects run again.
  const isAwake = useDeferredValue(isFocused) && isFocused;
  const [held, setHeld] = useState(children);
  if (isAwake && held !== children) setHeld(children);
  return <Activity mode={isFocused ? "visible" : "hidden"}>{held}</Activity>;
};

export default WhileInFront;
