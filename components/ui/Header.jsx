import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { COLUMN, TOUCH, TWO_COLUMNS } from "../Theme";
import { useFontScale } from "./platform";
import Text from "./Text";

/** `right` is an icon button, or a string such as a counter. `onScrim` is the header above a sheet. */
const Header = ({ title, left, right, onScrim, wide }) => {
  const { colors } = useTheme();
  const hasCounter = typeof right === "string";
  // Equal sides centre the title. With large text there is no room to spare for that.
  const side = [
    styles.side,
    useFontScale() < 1.15 && [styles.even, hasCounter && styles.wide],
  ];
  const { top } = useSafeAreaInsets();
  return (
    <View
      style={{
        paddingTop: top,
        backgroundColor: onScrim ? colors.scrim : colors.card,
      }}
    >
      <View style={[wide ? TWO_COLUMNS : COLUMN, styles.bar]}>
        <View style={side}>{left}</View>
        <Text
          role="heading"
          aria-level={1}
          variant="title"
          tone={onScrim ? "onScrim" : "ink"}
          center
          style={styles.title}
        >
          {title}
        </Text>
        <View style={[side, styles.end]}>
          {hasCounter ? (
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
    gap: 8,
    paddingHorizontal: 4,
  },
  side: {
    flexDirection: "row",
    flexGrow: 1,
    flexShrink: 0,
    minWidth: TOUCH,
  },
  even: { flexBasis: 0 },
  wide: { minWidth: 84 },
  end: { justifyContent: "flex-end" },
  title: { flexShrink: 1 },
  counter: { paddingRight: 12 },
});

export default Header;
