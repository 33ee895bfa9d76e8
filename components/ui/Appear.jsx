import { useEffect } from "react";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

/** Fades its children in as they slide up by `rise`. Reanimated skips it under reduced motion. */
const Appear = ({ rise = 12, style, ...props }) => {
  const shown = useSharedValue(0);
  useEffect(() => {
    shown.set(withTiming(1, { duration: 220 }));
  }, [shown]);
  const motion = useAnimatedStyle(() => ({
    opacity: 0.3 + 0.7 * shown.get(),
    transform: [{ translateY: rise * (1 - shown.get()) }],
  }));
  return <Animated.View style={[style, motion]} {...props} />;
};

export default Appear;
