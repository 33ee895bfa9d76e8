import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";
import { t } from "../../utils/i18n";
import Card from "../ui/Card";
import { useFontScale } from "../ui/platform";
import Text from "../ui/Text";

const STEPS = ["stash", "wait", "decide"];
const LINE = { fill: "none", strokeLinecap: "round", strokeLinejoin: "round" };

// Each scene is drawn in a 100 by 96 cell.
const Temptation = ({ colors }) => (
  <G transform="rotate(-6 50 48)">
    <Rect x={16} y={8} width={68} height={80} rx={12} fill={colors.page} />
    <Path
      d="M33 46v-7a17 17 0 0 1 34 0v7"
      stroke={colors.ink}
      strokeWidth={4}
      {...LINE}
    />
    <Rect x={30} y={41} width={11} height={17} rx={5} fill={colors.ink} />
    <Rect x={59} y={41} width={11} height={17} rx={5} fill={colors.ink} />
    <Rect x={28} y={66} width={44} height={5} rx={2.5} fill={colors.edge} />
    <Rect x={28} y={75} width={22} height={5} rx={2.5} fill={colors.ink} />
  </G>
);

const Hourglass = ({ colors }) => (
  <G transform="translate(100 0)">
    <Circle cx={50} cy={48} r={34} fill={colors.amberTint} />
    <Path d="M42 36h16l-8 10zM39 66q11-14 22 0z" fill={colors.amberFill} />
    <Path
      d="M34 28h32M34 68h32M37 28c0 13 10 15 10 20s-10 7-10 20M63 28c0 13-10 15-10 20s10 7 10 20"
      stroke={colors.ink}
      strokeWidth={3}
      {...LINE}
    />
  </G>
);

const Growth = ({ colors }) => (
  <G transform="translate(200 0)">
    <Rect x={16} y={8} width={68} height={80} rx={12} fill={colors.greenTint} />
    {[14, 26, 42].map((height, index) => (
      <Rect
        key={height}
        x={27 + 17 * index}
        y={77 - height}
        width={12}
        height={height}
        rx={4}
        fill={colors.accent}
      />
    ))}
    <Circle cx={37} cy={29} r={11} fill={colors.green} />
    <Path d="M32 29l4 4 6-7" stroke={colors.card} strokeWidth={2.5} {...LINE} />
  </G>
);

/** The app's job in one picture: a tempting thing, a wait, and money kept. */
const HowItWorks = () => {
  const { colors } = useTheme();
  // With large text the captions no longer fit under their scenes, and the pitch says the same.
  const hasCaptions = useFontScale() <= 1.3;
  return (
    <Card accessible role="img" aria-label={t("onboarding.picture")}>
      <View style={styles.picture}>
        <Svg viewBox="0 0 300 96" style={styles.scenes}>
          <Temptation colors={colors} />
          <Hourglass colors={colors} />
          <Growth colors={colors} />
          <Path
            d="M99 43l5 5-5 5M197 43l5 5-5 5"
            stroke={colors.edge}
            strokeWidth={2}
            {...LINE}
          />
        </Svg>
        {hasCaptions && (
          <View style={styles.captions}>
            {STEPS.map((step) => (
              <Text
                key={step}
                variant="small"
                weight="semibold"
                center
                style={styles.caption}
              >
                {t(`onboarding.steps.${step}`)}
              </Text>
            ))}
          </View>
        )}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  picture: { width: "100%", maxWidth: 420, alignSelf: "center", gap: 4 },
  scenes: { width: "100%", aspectRatio: 300 / 96 },
  captions: { flexDirection: "row" },
  caption: { flex: 1 },
});

export default HowItWorks;
