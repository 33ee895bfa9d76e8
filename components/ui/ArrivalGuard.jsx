import { useEffect, useState } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { noteTap, useIsArriving } from "./arrivals";

const useHasScreenReader = () => {
  const [isOn, setOn] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isScreenReaderEnabled().then(setOn);
    const listener = AccessibilityInfo.addEventListener(
      "screenReaderChanged",
      setOn,
    );
    return () => listener.remove();
  }, []);
  return isOn;
};

/** Fills a window, and takes its touches during an arrival. VoiceOver presses by touch, so it is let through. */
const ArrivalGuard = ({ children }) => {
  const hasScreenReader = useHasScreenReader();
  const isHolding = useIsArriving() && !hasScreenReader;
  return (
    <View
      collapsable={false}
      pointerEvents={isHolding ? "box-only" : "auto"}
      onTouchStart={noteTap}
      style={styles.fill}
    >
      {children}
    </View>
  );
};

const styles = StyleSheet.create({ fill: { flex: 1 } });

export default ArrivalGuard;
