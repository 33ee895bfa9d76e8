import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import Svg, { Circle } from "react-native-svg";
import { useFontScale } from "../ui/platform";
import Text from "../ui/Text";
import useCountUp from "../ui/useCountUp";

const RADIUS = 45;
const LENGTH = 2 * Math.PI * RADIUS;

/** In neutral ink, since a high score is no advice to buy. As a result, the ring draws itself. */
const ScoreRing = ({ score, isResult }) => {
  const { colors } = useTheme();
  const size = 76 * Math.max(1, useFontScale() * 0.8);
  const drawn = useCountUp(isResult ? 0 : score, score);
  const circle = { cx: 50, cy: 50, r: RADIUS, strokeWidth: 9, fill: "none" };
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View aria-hidden style={styles.drawing}>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Circle {...circle} stroke={colors.track} />
          <Circle
            {...circle}
            stroke={colors.ink}
            strokeDasharray={[(LENGTH * drawn) / 100, LENGTH]}
          />
        </Svg>
      </View>
      <Text testID={isResult ? "worth-it-score" : undefined} variant="heading">
        {score}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  ring: { alignItems: "center", justifyContent: "center" },
  drawing: { position: "absolute", transform: [{ rotate: "-90deg" }] },
});

export default ScoreRing;
