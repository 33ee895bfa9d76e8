import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

/** A share from 0 to 1. Decorative: text beside it gives the figure. */
const Bar = ({ share, tone = "accent", ...props }) => {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colors.track }]}>
      <View
        style={[
          styles.fill,
          {
            width: `${Math.min(1, share) * 100}%`,
            backgroundColor: colors[tone],
          },
        ]}
        {...props}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: 3, overflow: "hidden" },
  fill: { height: 6, borderRadius: 3 },
});

export default Bar;
