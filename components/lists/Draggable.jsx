import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useTheme } from "react-native-paper";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { TOUCH } from "../Theme";
import Icon from "../ui/Icon";

/** A row with a handle. `onDrop` gets how far it was dragged, downwards being positive. */
const Draggable = ({ testID, onDrop, onLayout, children }) => {
  const { colors } = useTheme();
  const offset = useSharedValue(0);

  const drag = Gesture.Pan()
    .withTestId(testID)
    // Sooner than the screen starts to scroll.
    .activeOffsetY([-2, 2])
    .onUpdate(({ translationY }) => offset.set(translationY))
    .onEnd(({ translationY }, isDropped) => {
      if (isDropped) scheduleOnRN(onDrop, translationY);
    })
    .onFinalize(() => offset.set(0));
  const lifted = useAnimatedStyle(() => ({
    transform: [{ translateY: offset.get() }],
    zIndex: offset.get() === 0 ? 0 : 1,
    backgroundColor: offset.get() === 0 ? colors.card : colors.greenTint,
  }));

  return (
    <Animated.View
      testID={testID}
      onLayout={onLayout}
      style={[styles.row, lifted]}
    >
      <View style={styles.content}>{children}</View>
      <GestureDetector gesture={drag}>
        <View aria-hidden collapsable={false} style={styles.handle}>
          <Icon name="reorder-two-outline" />
        </View>
      </GestureDetector>
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  content: { flex: 1 },
  handle: { width: TOUCH, alignItems: "center", justifyContent: "center" },
});

export default Draggable;
