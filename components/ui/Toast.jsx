import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useTheme } from "react-native-paper";
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { GUTTER, RADIUS, TOUCH } from "../Theme";
import Text from "./Text";

const SWIPE_DISTANCE = 80;

/** A message with a bar for its time left. A sideways swipe dismisses it. `children` is its action. */
const Toast = ({ message, lines, msLeft, msTotal, onDismiss, children }) => {
  const { colors } = useTheme();
  const offset = useSharedValue(0);
  const left = useSharedValue(msLeft / msTotal);

  useEffect(() => {
    // The bar is information, so it runs under reduced motion too.
    left.set(
      withTiming(0, {
        duration: msLeft,
        easing: Easing.linear,
        reduceMotion: ReduceMotion.Never,
      }),
    );
  }, [left, msLeft]);

  const swipe = Gesture.Pan()
    .withTestId("toast-swipe")
    .activeOffsetX([-12, 12])
    .onUpdate(({ translationX }) => offset.set(translationX))
    .onEnd(({ translationX }) => {
      if (Math.abs(translationX) > SWIPE_DISTANCE) scheduleOnRN(onDismiss);
      else offset.set(withTiming(0));
    });
  const dragged = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }],
  }));
  const draining = useAnimatedStyle(() => ({
    transform: [{ scaleX: left.get() }],
  }));

  return (
    <GestureDetector gesture={swipe}>
      <Animated.View
        style={[styles.toast, { backgroundColor: colors.toast }, dragged]}
      >
        <View style={styles.line}>
          <Text
            role="alert"
            variant="small"
            tone="onToast"
            numberOfLines={lines}
            style={styles.message}
          >
            {message}
          </Text>
          {children}
        </View>
        <Animated.View
          style={[styles.bar, { backgroundColor: colors.accent }, draining]}
        />
      </Animated.View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  toast: { borderRadius: RADIUS.button, overflow: "hidden" },
  line: { flexDirection: "row", alignItems: "center", minHeight: TOUCH },
  message: { flex: 1, marginHorizontal: GUTTER, marginVertical: 8 },
  bar: { height: 3, transformOrigin: "left" },
});

export default Toast;
