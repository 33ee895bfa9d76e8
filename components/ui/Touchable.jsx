import { StyleSheet } from "react-native";
import { TouchableRipple, useTheme } from "react-native-paper";
import { TOUCH } from "../Theme";
import { describedAs, keyboardPress, namedByText } from "./platform";

/**
 * The base of every control: a role, a label, a thumb-sized target and Paper's ripple.
 * `hint` and `caption` are both read after the label. A caption is also on screen, in children
 * marked `asCaption`.
 */
const Touchable = ({
  role = "button",
  label,
  hint,
  caption,
  style,
  children,
  ...props
}) => {
  const { colors } = useTheme();
  return (
    <TouchableRipple
      borderless
      rippleColor={colors.pressed}
      role={role}
      {...(caption ? namedByText(label) : { "aria-label": label })}
      {...describedAs(caption || hint)}
      {...(role !== "button" &&
        !props.disabled &&
        keyboardPress(props.onPress))}
      style={[styles.target, style]}
      {...props}
    >
      <>{children}</>
    </TouchableRipple>
  );
};

const styles = StyleSheet.create({
  target: { minHeight: TOUCH, minWidth: TOUCH, justifyContent: "center" },
});

export default Touchable;
