import { useNavigation } from "expo-router";
import { useLayoutEffect, useRef } from "react";
import { noteArrival } from "./arrivals";

/**
 * Keeps the second half of a double tap off content that changes within the screen in front, each
 * time that `key` changes. Screens, dialogs and menus are guarded already.
 */
const useArrival = (key) => {
  const navigation = useNavigation();
  const last = useRef(key);
  useLayoutEffect(() => {
    if (last.current !== key && navigation.isFocused()) noteArrival();
    last.current = key;
  }, [key, navigation]);
};

export default useArrival;
