import { StyleSheet, View } from "react-native";
import { Chip as PaperChip, useTheme } from "react-native-paper";
import { FONTS, RADIUS } from "../Theme";
import Icon, { iconOrder } from "./Icon";
import { useFontScale } from "./platform";
import Text, { TYPE } from "./Text";
import Touchable from "./Touchable";
import useFitsPaper from "./useFitsPaper";
import usePaints from "./usePaints";

// A chip is 40 high, and takes taps this far above and below.
const REACH = 4;

const TINTS = { green: "greenTint", amber: "amberTint" };

const Label = ({ label, icon, tone }) => {
  const { fill } = usePaints();
  return (
    <View style={[styles.tag, fill[TINTS[tone] ?? "page"]]}>
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <Text variant="caption" weight="semibold" tone={tone} style={styles.text}>
        {label}
      </Text>
    </View>
  );
};

const Control = ({ label, text, icon, tone, onPress, style, ...props }) => {
  const { colors } = useTheme();
  const { ink, fill, border } = usePaints();
  const fontScale = useFontScale();
  const tint = TINTS[tone];
  const frame = [
    styles.chip,
    fill[tint ?? "card"],
    border[tint ? tone : "track"],
  ];
  const picture = icon && <Icon name={icon} size={16} tone={tone} />;

  if (useFitsPaper(text ?? label, props) && !iconOrder(icon)) {
    return (
      <PaperChip
        compact
        accessibilityLabel={label}
        icon={icon && (() => picture)}
        rippleColor={colors.pressed}
        onPress={onPress}
        style={[frame, styles.paper, { height: 20 + 20 * fontScale }, style]}
        textStyle={[TYPE.small, styles.paperText, ink[tone]]}
      >
        {text ?? label}
      </PaperChip>
    );
  }
  return (
    <Touchable
      label={label}
      onPress={onPress}
      style={[styles.target, style]}
      {...props}
    >
      <View style={[frame, styles.line, iconOrder(icon)]}>
        {picture}
        <Text variant="small" weight="semibold" tone={tone} style={styles.text}>
          {text ?? label}
        </Text>
      </View>
    </Touchable>
  );
};

/**
 * A small label, or a button when given `onPress`. `tone` is "amber" for a warning, "green" or
 * "muted". A `selected` chip is green, with a tick. `text` is drawn in place of a longer `label`.
 */
const Chip = ({
  selected,
  icon = selected ? "checkmark" : undefined,
  tone = selected ? "green" : "ink",
  ...props
}) => {
  const Shape = props.onPress ? Control : Label;
  return <Shape icon={icon} tone={tone} {...props} />;
};

const styles = StyleSheet.create({
  tag: {
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    borderRadius: RADIUS.chip,
    paddingHorizontal: 8,
    paddingVertical: 4,
    maxWidth: "100%",
  },
  chip: { borderWidth: 1, borderRadius: RADIUS.chip, maxWidth: "100%" },
  target: {
    maxWidth: "100%",
    minWidth: 44,
    paddingVertical: REACH,
    borderRadius: RADIUS.button,
  },
  line: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 4,
    paddingHorizontal: 11,
    paddingVertical: 9,
  },
  text: { flexShrink: 1 },
  paper: {
    justifyContent: "center",
    alignItems: "center",
    marginVertical: REACH,
  },
  paperText: { fontFamily: FONTS.semibold, marginVertical: 10 + REACH },
});

export default Chip;
