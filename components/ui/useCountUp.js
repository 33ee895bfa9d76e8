import { useEffect, useState } from "react";
import { useReducedMotion } from "react-native-reanimated";

const DURATION_MS = 600;

/** Runs from `from` to `to` once, easing out. Under reduced motion it is `to` at once. */
const useCountUp = (from, to) => {
  const isStill = useReducedMotion() || from === to;
  const [progress, setProgress] = useState(0);

  useEffect(() => {
    if (isStill) return;
    let start;
    let frame = requestAnimationFrame(function step(time) {
      start ??= time;
      const passed = Math.min(1, (time - start) / DURATION_MS);
      setProgress(1 - (1 - passed) ** 3);
      if (passed < 1) frame = requestAnimationFrame(step);
    });
    return () => cancelAnimationFrame(frame);
  }, [isStill]);

  return isStill ? to : Math.round(from + (to - from) * progress);
};

export default useCountUp;
