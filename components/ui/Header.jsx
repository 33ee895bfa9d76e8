import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { COLUMN, TOUCH } from "../Theme";
import Text from "./Text";

/** `right` is a control, or a string such as a counter. */
const Header = ({ title, left, right }) => {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  return (
    <View style={{ paddingTop: top, backgroundColor: colors.card }}>
      <View style={[COLUMN, styles.bar]}>
        <View style={styles.side}>{left}</View>
        <Text
          role="heading"
          aria-level={1}
          variant="title"
          center
          style={styles.title}
        >
          {title}
        </Text>
        <View style={[styles.side, styles.end]}>
          {typeof right === "string" ? (
            <Text
              variant="small"
              weight="semibold"
              tone="muted"
              style={styles.counter}
            >
              {right}
            </Text>
          ) : (
            right
          )}
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: 56,
    paddingHorizontal: 4,
  },
  side: {
    flexDirection: "row",
    flexGrow: 1,
    flexShrink: 0,
    minWidth: TOUCH + 20,
  },
  end: { justifyContent: "flex-end" },
  title: { flexShrink: 1 },
  counter: { paddingRight: 12 },
});

export default Header;
