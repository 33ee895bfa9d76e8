import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import Inline from "./Inline";
import { asCaption } from "./platform";
import Text from "./Text";
import Touchable from "./Touchable";

/** Underlined tabs. Each is `{ value, label, badge, hint }`. */
const Tabs = ({ tabs, value, onChange }) => {
  const { colors } = useTheme();
  return (
    <Inline
      role="tablist"
      spread
      style={[styles.list, { borderColor: colors.track }]}
    >
      {tabs.map((tab) => {
        const selected = tab.value === value;
        return (
          <Touchable
            key={tab.value}
            role="tab"
            label={tab.label}
            caption={tab.hint}
            aria-selected={selected}
            onPress={() => onChange(tab.value)}
            style={[
              styles.tab,
              { borderColor: selected ? colors.accent : "transparent" },
            ]}
          >
            <Text
              variant="small"
              weight="semibold"
              tone={selected ? "green" : "muted"}
            >
              {tab.label}
            </Text>
            {tab.badge > 0 && (
              <View
                style={[styles.badge, { backgroundColor: colors.greenTint }]}
              >
                <Text
                  variant="caption"
                  weight="bold"
                  tone="green"
                  {...asCaption}
                >
                  {tab.badge}
                </Text>
              </View>
            )}
          </Touchable>
        );
      })}
    </Inline>
  );
};

const styles = StyleSheet.create({
  list: { borderBottomWidth: 1, columnGap: 0, rowGap: 0 },
  tab: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    paddingHorizontal: 6,
    borderBottomWidth: 3,
  },
  badge: { borderRadius: 10, paddingHorizontal: 6, paddingVertical: 1 },
});

export default Tabs;
