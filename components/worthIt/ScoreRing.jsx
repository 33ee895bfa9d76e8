import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import Svg, { Circle } from "react-native-svg";
import { t } from "../../utils/i18n";
import { useFontScale } from "../ui/platform";
import Text from "../ui/Text";
import useCountUp from "../ui/useCountUp";

const RADIUS = 45;
const LENGTH = 2 * Math.PI * RADIUS;

const ScoreRing = ({ score }) => {
  const { colors } = useTheme();
  const size = 132 * Math.max(1, useFontScale() * 0.8);
  const drawn = useCountUp(0, score);
  const circle = { cx: 50, cy: 50, r: RADIUS, strokeWidth: 9, fill: "none" };
  return (
    <View
      accessible
      role="img"
      aria-label={t("worthIt.outOf100", { score })}
      style={[styles.ring, { width: size, height: size }]}
    >
      <View style={styles.drawing}>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Circle {...circle} stroke={colors.track} />
          <Circle
            {...circle}
            stroke={colors.accent}
            strokeDasharray={[(LENGTH * drawn) / 100, LENGTH]}
          />
        </Svg>
      </View>
      <Text testID="worth-it-score" variant="figure">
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
