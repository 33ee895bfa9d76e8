import range from "lodash/range";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import Svg, { Path } from "react-native-svg";
import { isInSpan } from "../../rules/patterns/traits";
import { hourName } from "../../services/wording/format";
import { t } from "../../utils/i18n";
import Text from "../ui/Text";
import useIsCramped from "../ui/useIsCramped";

const HEIGHT = 64;
const LEAST_HEIGHT = 4;
const STEP = 14;
const WIDTH = 11;
// The day runs from morning to morning, so that a night stays in one piece.
const FIRST_HOUR = 6;
const HOURS = range(24).map((index) => (FIRST_HOUR + index) % 24);

const bar = (index, height) =>
  `M${index * STEP} ${HEIGHT}v${2 - height}q0 -2 2 -2h${WIDTH - 4}q2 0 2 2v${height - 2}z`;

/** Stashes in each hour of the day, with a pattern's span picked out. The sentence says the same. */
const HourChart = ({ pattern: { byHour, group } }) => {
  const { colors } = useTheme();
  const peak = Math.max(...Object.values(byHour));
  const bars = (isInside) =>
    HOURS.map((hour, index) =>
      isInSpan(hour, group) === isInside
        ? bar(
            index,
            LEAST_HEIGHT +
              ((HEIGHT - LEAST_HEIGHT) * (byHour[hour] ?? 0)) / peak,
          )
        : "",
    ).join("");
  const morning = hourName(FIRST_HOUR);
  const labels = useIsCramped()
    ? [morning, morning]
    : [
        morning,
        t("patterns.noon"),
        hourName(18),
        t("patterns.midnight"),
        morning,
      ];

  return (
    <View aria-hidden style={styles.chart}>
      <Svg
        width="100%"
        height={HEIGHT}
        viewBox={`0 0 ${23 * STEP + WIDTH} ${HEIGHT}`}
        preserveAspectRatio="none"
      >
        <Path d={bars(false)} fill={colors.edge} fillOpacity={0.5} />
        <Path d={bars(true)} fill={colors.ink} />
      </Svg>
      <View style={styles.axis}>
        {labels.map((label, index) => (
          <Text key={index} variant="caption" tone="muted">
            {label}
          </Text>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  chart: { gap: 4 },
  axis: { flexDirection: "row", justifyContent: "space-between" },
});

export default HourChart;
