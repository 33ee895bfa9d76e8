import { StyleSheet } from "react-native";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";

/** A quiet action on a card's line of text. Its touch target overhangs the line. */
const TextLink = ({ label, ...props }) => (
  <Touchable label={label} style={styles.link} {...props}>
    <Text variant="small" weight="semibold" tone="green">
      {label}
    </Text>
  </Touchable>
);

const styles = StyleSheet.create({
  link: { marginVertical: -10, alignSelf: "flex-start", maxWidth: "100%" },
});

export default TextLink;
