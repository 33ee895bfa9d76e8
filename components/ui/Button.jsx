import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { GUTTER, RADIUS } from "../Theme";
import Icon from "./Icon";
import { asCaption } from "./platform";
import Text from "./Text";
import Touchable from "./Touchable";

const KINDS = {
  primary: { fill: "accent", tone: "onAccent" },
  outline: { border: "edge", tone: "ink" },
  danger: { border: "red", tone: "red" },
  text: { tone: "green" },
};

/** `disabled` dims the button. `locked` ignores presses for a moment without changing its look. */
const Button = ({
  kind = "primary",
  label,
  caption,
  icon,
  disabled,
  locked,
  style,
  ...props
}) => {
  const { colors } = useTheme();
  const { fill, border, tone } = KINDS[kind];
  return (
    <Touchable
      label={label}
      caption={caption}
      disabled={disabled || locked}
      style={[
        styles.button,
        { backgroundColor: colors[fill] },
        border && { borderWidth: 1, borderColor: colors[border] },
        disabled && styles.disabled,
        style,
      ]}
      {...props}
    >
      <View style={styles.line}>
        {icon && <Icon name={icon} size={20} tone={tone} />}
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
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
    maxWidth: "100%",
  },
  line: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
  },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.45 },
});

export default Button;
