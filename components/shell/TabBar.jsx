import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { t } from "../../utils/i18n";
import { COLUMN } from "../Theme";
import Icon from "../ui/Icon";
import { useFontScale } from "../ui/platform";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";

// Past this, four labels no longer fit a small phone, and the icons stand alone.
const LARGEST_LABEL_SCALE = 1.35;

const TabBar = ({ tabs, state, navigation, insets }) => {
  const { colors } = useTheme();
  const hasLabels = useFontScale() <= LARGEST_LABEL_SCALE;
  return (
    <View
      role="navigation"
      style={{ backgroundColor: colors.card, paddingBottom: insets.bottom }}
    >
      <View role="tablist" style={[COLUMN, styles.bar]}>
        {tabs.map(({ name, title, icon }) => {
          const selected = state.routes[state.index].name === name;
          const tone = selected ? "ink" : "muted";
          return (
            <Touchable
              key={name}
              role="tab"
              label={t(title)}
              aria-selected={selected}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <Icon
                name={selected ? icon : `${icon}-outline`}
                size={hasLabels ? 24 : 32}
                tone={tone}
              />
              {hasLabels && (
                <Text
                  variant="caption"
                  tone={tone}
                  weight={selected ? "semibold" : "regular"}
                >
                  {t(title)}
                </Text>
              )}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: "row" },
  tab: { flex: 1, minHeight: 58, alignItems: "center", gap: 2 },
});

export default TabBar;
