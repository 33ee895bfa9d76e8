import { StyleSheet, View } from "react-native";
import { Button as PaperButton, useTheme } from "react-native-paper";
import { FONTS, GUTTER, RADIUS, TOUCH } from "../Theme";
import Icon, { iconOrder } from "./Icon";
import { asCaption } from "./platform";
import Text, { TYPE } from "./Text";
import Touchable from "./Touchable";
import useFitsPaper from "./useFitsPaper";
import usePaints from "./usePaints";

const KINDS = {
  primary: { fill: "accent", tone: "onAccent" },
  outline: { border: "edge", tone: "ink" },
  danger: { border: "red", tone: "red" },
  text: { tone: "green" },
};

/** `disabled` dims the button. `locked` ignores presses while it is busy, without changing its look. */
const Button = ({
  kind = "primary",
  label,
  caption,
  icon,
  disabled,
  locked,
  onPress,
  style,
  ...props
}) => {
  const { colors } = useTheme();
  const paints = usePaints();
  const { fill, border, tone } = KINDS[kind];
  // Paper disables a control that has no handler, and keeps its colours.
  const press = disabled || locked ? undefined : onPress;
  const frame = [
    styles.button,
    paints.fill[fill],
    border && [styles.outlined, paints.border[border]],
    disabled && styles.disabled,
  ];
  const picture = icon && <Icon name={icon} size={20} tone={tone} />;

  if (useFitsPaper(label, { caption, ...props })) {
    // Space outside the ripple would take no taps.
    const {
      paddingHorizontal = GUTTER,
      minHeight = TOUCH,
      ...outer
    } = StyleSheet.flatten(style) ?? {};
    return (
      <PaperButton
        accessibilityLabel={label}
        icon={icon && (() => picture)}
        textColor={colors[tone]}
        rippleColor={colors.pressed}
        onPress={press}
        style={[frame, outer]}
        contentStyle={[{ minHeight }, iconOrder(icon)]}
        labelStyle={[
          TYPE.body,
          styles.paperLabel,
          !icon && { marginHorizontal: paddingHorizontal },
        ]}
      >
        {label}
      </PaperButton>
    );
  }
  return (
    <Touchable
      label={label}
      caption={caption}
      onPress={press}
      style={[styles.padded, frame, style]}
      {...props}
    >
      <View style={[styles.line, iconOrder(icon)]}>
        {picture}
        <Text weight="semibold" tone={tone} center style={styles.label}>
          {label}
        </Text>
      </View>
      {caption && (
        <Text variant="caption" tone={tone} center {...asCaption}>
          {caption}
        </Text>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    borderRadius: RADIUS.button,
    maxWidth: "100%",
    justifyContent: "center",
  },
  outlined: { borderWidth: 1 },
  disabled: { opacity: 0.45 },
  paperLabel: {
    fontFamily: FONTS.semibold,
    marginHorizontal: GUTTER,
    flexShrink: 1,
  },
  padded: { paddingHorizontal: GUTTER, paddingVertical: 6 },
  line: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
  },
  label: { flexShrink: 1 },
});

export default Button;
