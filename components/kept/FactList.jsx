import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { plainText } from "../../utils/i18n";
import { GAP, TOUCH } from "../Theme";
import Icon from "../ui/Icon";
import { namedByText } from "../ui/platform";
import Sentence from "../ui/Sentence";
import Touchable from "../ui/Touchable";

/** Ruled lines of `{ icon, tone, parts, open }`. One with `open` is a button. */
const FactList = ({ facts }) => {
  const { colors } = useTheme();
  return facts.map(({ icon, tone, parts, open }, index) => {
    const Line = open ? Touchable : View;
    const label = plainText(parts);
    return (
      <Line
        key={label}
        testID="fact"
        style={[
          styles.line,
          index > 0 && { borderTopWidth: 1, borderColor: colors.track },
        ]}
        {...(open && { ...namedByText(label), onPress: () => open() })}
      >
        <Icon name={icon} tone={tone} />
        <Sentence parts={parts} variant="small" style={styles.text} />
        {open && <Icon name="chevron-forward" size={18} />}
      </Line>
    );
  });
};

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    alignItems: "center",
    gap: GAP,
    minHeight: TOUCH,
    paddingVertical: 8,
  },
  text: { flex: 1 },
});

export default FactList;
