import range from "lodash/range";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import Bar from "../ui/Bar";
import Inline from "../ui/Inline";
import { textSize } from "../ui/platform";
import Text from "../ui/Text";
import HourChart from "./HourChart";
import { groupName, othersName } from "./wording";

const MAX_DOTS = 20;
const DOT = 16;
const TONES = { glad: "accent", letGo: "accent", most: "ink" };

/** One dot for each item, filled if it counts. Too many to take in are a bar. */
const Share = ({ label, count, total, tone, isBar }) => {
  const { colors } = useTheme();
  const filled = { borderColor: colors[tone], backgroundColor: colors[tone] };
  return (
    <Inline>
      <Text variant="small" tone="muted" style={styles.label}>
        {label}
      </Text>
      {isBar ? (
        <View style={styles.share}>
          <Bar share={count / total} tone={tone} />
        </View>
      ) : (
        <View style={[styles.share, styles.dots]}>
          {range(total).map((index) => (
            <View
              key={index}
              style={[
                styles.dot,
                index < count ? filled : { borderColor: colors.edge },
              ]}
            />
          ))}
        </View>
      )}
    </Inline>
  );
};

/** A pattern's counts, drawn. Decorative: its sentence gives the figures. */
const PatternPicture = ({ pattern }) => {
  const { kind, count, total, otherCount, otherTotal } = pattern;
  if (kind === "when") return <HourChart pattern={pattern} />;
  const isCompared = kind === "compared";
  const look = {
    tone: TONES[kind] ?? "amberFill",
    isBar: Math.max(total, isCompared ? otherTotal : 0) > MAX_DOTS,
  };
  return (
    <View aria-hidden style={styles.picture}>
      <Share label={groupName(pattern)} count={count} total={total} {...look} />
      {isCompared && (
        <Share
          label={othersName(pattern)}
          count={otherCount}
          total={otherTotal}
          {...look}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  picture: { gap: 8 },
  label: { width: textSize(92) },
  share: { flexGrow: 1, flexBasis: 150 },
  dots: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  dot: { width: DOT, height: DOT, borderRadius: DOT / 2, borderWidth: 2 },
});

export default PatternPicture;
