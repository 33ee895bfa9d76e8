import { StyleSheet } from "react-native";
import { RADIUS } from "../Theme";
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
  link: {
    marginVertical: -10,
    paddingVertical: 10,
    marginHorizontal: -8,
    paddingHorizontal: 8,
    borderRadius: RADIUS.chip,
    alignSelf: "baseline",
    flexShrink: 1,
  },
});

export default TextLink;
