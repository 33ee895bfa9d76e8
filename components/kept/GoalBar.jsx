import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import useCountUp from "../ui/useCountUp";

/** The goal's bar. What a skip has just added grows out of the rest, in a brighter green. */
const GoalBar = ({ goal: { keptMinor, amountMinor }, gainMinor }) => {
  const { colors, dark } = useTheme();
  const beforeMinor = keptMinor - gainMinor;
  const shownMinor = useCountUp(beforeMinor, keptMinor);
  const fill = (minor, backgroundColor) => [
    styles.fill,
    { width: `${Math.min(1, minor / amountMinor) * 100}%`, backgroundColor },
  ];
  const [quiet, bright] = dark
    ? [colors.accent, colors.green]
    : [colors.green, colors.accent];
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colors.track }]}>
      <View style={fill(shownMinor, gainMinor ? bright : colors.accent)} />
      {gainMinor > 0 && <View style={fill(beforeMinor, quiet)} />}
    </View>
  );
};

const styles = StyleSheet.create({
  track: { height: 10, borderRadius: 5, overflow: "hidden" },
  fill: { position: "absolute", height: 10 },
});

export default GoalBar;
