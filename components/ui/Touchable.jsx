import { Pressable, StyleSheet } from "react-native";
import { TOUCH } from "../Theme";
import { describedAs, keyboardPress } from "./platform";

/** The base of every control: a role, a label, a thumb-sized target and a pressed look. */
const Touchable = ({ role = "button", label, hint, style, ...props }) => (
  <Pressable
    role={role}
    aria-label={label}
    {...(hint && describedAs(hint))}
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
