import { BottomTabBar, Tabs } from "expo-router/js-tabs";
import isEqual from "lodash/isEqual";
import { memo } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { t } from "../../utils/i18n";
import { GUTTER } from "../Theme";
import Icon from "../ui/Icon";
import { useFontScale } from "../ui/platform";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";
import useColumnMargin from "../ui/useColumnMargin";
import WhileInFront from "./WhileInFront";

const HEIGHT = 58;
// Past this, four labels no longer fit a small phone, and the icons stand alone.
const LARGEST_LABEL_SCALE = 1.35;

const toneOf = (focused) => (focused ? "ink" : "muted");

// The navigator's own button shows no press on iOS, and isn't a tab there.
const tabButton = ({ onPress, children, ...props }) => (
  <Touchable
    role="tab"
    label={props["aria-label"]}
    aria-selected={props["aria-selected"]}
    onPress={onPress}
    style={styles.tab}
  >
    {children}
  </Touchable>
);

const tabLabel = ({ focused, children }) => (
  <Text
    variant="caption"
    tone={toneOf(focused)}
    weight={focused ? "semibold" : "regular"}
  >
    {children}
  </Text>
);

// The navigator draws its bar three times for a change of tab.
const Bar = memo(
  BottomTabBar,
  (last, next) =>
    last.descriptors === next.descriptors && isEqual(last.insets, next.insets),
);

const tabBar = (props) => (
  <WhileInFront>
    <Bar {...props} />
  </WhileInFront>
);

/** Each of `tabs` is `{ name, title, icon }`. */
const TabNavigator = ({ tabs }) => {
  const { bottom, left } = useSafeAreaInsets();
  const hasLabels = useFontScale() <= LARGEST_LABEL_SCALE;
  const margin = useColumnMargin() - GUTTER + left;
  return (
    <Tabs
      tabBar={tabBar}
      screenOptions={{
        headerShown: false,
        tabBarHideOnKeyboard: true,
        tabBarShowLabel: hasLabels,
        tabBarLabelPosition: "below-icon",
        tabBarLabel: tabLabel,
        tabBarButton: tabButton,
        tabBarIconStyle: !hasLabels && styles.largeIcon,
        tabBarStyle: {
          height: HEIGHT + bottom,
          paddingHorizontal: margin,
          borderTopWidth: 0,
        },
      }}
    >
      {tabs.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title: t(title),
            tabBarAccessibilityLabel: t(title),
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                size={hasLabels ? 24 : 32}
                tone={toneOf(focused)}
              />
            ),
          }}
        />
      ))}
    </Tabs>
  );
};

const styles = StyleSheet.create({
  tab: { flex: 1, alignItems: "center" },
  largeIcon: { width: 36, height: 36 },
});

export default TabNavigator;
