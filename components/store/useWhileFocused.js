import { useNavigation } from "expo-router";
import { useLayoutEffect } from "react";

/**
 * Runs `start` while the screen is in front, and then what it returned. Unlike `useFocusEffect` it
 * needs no second render, so the database works while the screen's frame is being painted.
 */
const useWhileFocused = (start) => {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    let stop;
    const resume = () => {
      stop ??= start();
    };
    const pause = () => {
      stop?.();
      stop = undefined;
    };
    if (navigation.isFocused()) resume();
    const listeners = [
      navigation.addListener("focus", resume),
      navigation.addListener("blur", pause),
    ];
    return () => {
      pause();
      listeners.forEach((remove) => remove());
    };
  }, [navigation, start]);
};

export default useWhileFocused;
