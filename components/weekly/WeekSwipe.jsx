import { StyleSheet } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { GAP } from "../Theme";
import { endPress } from "./endPress";

const SWIPE_DISTANCE = 64;
// A flick counts for as far as it would carry in this time.
const FLICK_SECONDS = 0.1;
const FADE_DISTANCE = 240;

/** Follows a sideways drag and turns to the `previous` or `next` week. It resists where there is none. */
const WeekSwipe = ({ previous, next, onMove, children }) => {
  const offset = useSharedValue(0);

  const swipe = Gesture.Pan()
    .withTestId("week-swipe")
    .activeOffsetX([-16, 16])
    .failOffsetY([-16, 16])
    .onUpdate(({ translationX }) => {
      const to = translationX > 0 ? previous : next;
      offset.set(translationX * (to ? 0.5 : 0.12));
    })
    .onEnd(({ translationX, velocityX }, isFinished) => {
      scheduleOnRN(endPress);
      const direction = Math.sign(translationX);
      const reach = direction * (translationX + velocityX * FLICK_SECONDS);
      const to = direction > 0 ? previous : next;
      if (isFinished && to && reach > SWIPE_DISTANCE) {
        scheduleOnRN(onMove, to);
        // The new week comes in from the other side.
        offset.set(-direction * SWIPE_DISTANCE);
      }
      offset.set(withTiming(0));
    });

  const dragged = useAnimatedStyle(() => ({
    opacity: 1 - Math.abs(offset.get()) / FADE_DISTANCE,
    transform: [{ translateX: offset.get() }],
  }));

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <Animated.View style={[styles.page, dragged]}>{children}</Animated.View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({ page: { flexGrow: 1, gap: GAP } });

export default WeekSwipe;
