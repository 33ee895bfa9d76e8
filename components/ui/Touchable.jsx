import { Pressable, StyleSheet } from "react-native";
import { TOUCH } from "../Theme";
import { describedAs, keyboardPress, namedByText } from "./platform";

/**
 * The base of every control: a role, a label, a thumb-sized target and a pressed look.
 * `hint` and `caption` are both read after the label. A caption is also on screen, in children
 * marked `asCaption`.
 */
const Touchable = ({
  role = "button",
  label,
  hint,
  caption,
  style,
  ...props
}) => (
  <Pressable
    role={role}
    {...(caption ? namedByText(label) : { "aria-label": label })}
    {...describedAs(caption || hint)}
    {...(role !== "button" && !props.disabled && keyboardPress(props.onPress))}
    style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    {...props}
  />
);

const styles = StyleSheet.create({
  target: { minHeight: TOUCH, minWidth: TOUCH, justifyContent: "center" },
  pressed: { opacity: 0.65 },
});

export default Touchable;
