import { useEffect } from "react";

const PAUSE_MS = 100;

/** Runs each of `loaders` in its own turn after launch, so that no tap has to wait for a screen's code. */
const useWarmUp = (loaders) => {
  useEffect(() => {
    const timers = loaders.map((load, index) =>
      setTimeout(load, (index + 2) * PAUSE_MS),
    );
    return () => timers.forEach(clearTimeout);
  }, [loaders]);
};

export default useWarmUp;
