import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from "react-native-reanimated";
import Photo from "../item/Photo";
import Icon from "../ui/Icon";
import Later from "../ui/Later";

const ICONS = {
  skipped: "checkmark",
  bought: "bag-check-outline",
  waiting: "hourglass-outline",
};

const Badge = ({ state }) => {
  const { colors } = useTheme();
  const scale = useSharedValue(useReducedMotion() ? 1 : 0.2);
  useEffect(() => {
    scale.set(withSpring(1, { duration: 500, dampingRatio: 0.45 }));
  }, [scale]);
  const motion = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));
  const isKept = state === "skipped";

  return (
    <Animated.View
      style={[
        styles.badge,
        {
          backgroundColor: isKept ? colors.accent : colors.ink,
          borderColor: colors.page,
        },
        motion,
      ]}
    >
      <Icon name={ICONS[state]} size={20} tone={isKept ? "onAccent" : "card"} />
    </Animated.View>
  );
};

/** The item's round photo, with the outcome's badge springing onto it. */
const ResultPhoto = ({ item, small }) => (
  <View aria-hidden style={styles.frame}>
    <View style={styles.round}>
      <Photo item={item} size={small ? 92 : 112} />
    </View>
    <Later>
      <Badge state={item.state} />
    </Later>
  </View>
);

const styles = StyleSheet.create({
  frame: { marginVertical: 10 },
  round: { borderRadius: 56, overflow: "hidden" },
  badge: {
    position: "absolute",
    right: -6,
    bottom: -6,
    width: 44,
    height: 44,
    borderRadius: 22,
    borderWidth: 4,
    alignItems: "center",
    justifyContent: "center",
  },
});

export default ResultPhoto;
