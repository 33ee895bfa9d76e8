import { useEffect } from "react";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

/** Fades and slides its children in. Reanimated skips it under reduced motion. */
const Appear = ({ style, ...props }) => {
  const shown = useSharedValue(0);
  useEffect(() => {
    shown.set(withTiming(1, { duration: 220 }));
  }, [shown]);
  const motion = useAnimatedStyle(() => ({
    opacity: 0.3 + 0.7 * shown.get(),
    transform: [{ translateY: 12 * (1 - shown.get()) }],
  }));
  return <Animated.View style={[style, motion]} {...props} />;
};

export default Appear;
