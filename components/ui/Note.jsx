import { StyleSheet, View } from "react-native";
import Icon from "./Icon";
import Text from "./Text";

/** A quiet line of information. */
const Note = ({
  icon = "information-circle-outline",
  tone = "muted",
  children,
  ...props
}) => (
  <View style={styles.note} {...props}>
    <Icon name={icon} size={20} tone={tone} />
    <Text variant="small" tone={tone} style={styles.text}>
      {children}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  note: { flexDirection: "row", gap: 8, maxWidth: "100%" },
  text: { flexShrink: 1 },
});

export default Note;
