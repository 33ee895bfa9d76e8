import { useLayoutEffect, useRef } from "react";
import { noteArrival } from "./arrivals";

/**
 * Keeps the second half of a double tap off content that changes within a screen, each time that
 * `key` changes. Screens, dialogs and menus are guarded already.
 */
const useArrival = (key) => {
  const last = useRef(key);
  useLayoutEffect(() => {
    if (last.current !== key) noteArrival();
    last.current = key;
  }, [key]);
};

export default useArrival;
