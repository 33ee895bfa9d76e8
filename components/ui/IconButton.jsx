import { StyleSheet } from "react-native";
import { TOUCH } from "../Theme";
import Icon from "./Icon";
import Touchable from "./Touchable";

const IconButton = ({ icon, tone = "ink", size = 24, ...props }) => (
  <Touchable
    style={[styles.button, props.disabled && styles.disabled]}
    {...props}
  >
    <Icon name={icon} size={size} tone={tone} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: { alignItems: "center", borderRadius: TOUCH / 2 },
  disabled: { opacity: 0.3 },
});

export default IconButton;
