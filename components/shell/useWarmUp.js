import { useEffect } from "react";

// On a slow phone the first screen takes this long to fill.
const START_MS = 700;
const PAUSE_MS = 60;

/** Runs each of `loaders` in its own turn after launch, so that no tap has to wait for a screen's code. */
const useWarmUp = (loaders) => {
  useEffect(() => {
    const timers = loaders.map((load, index) =>
      // Reading an export runs the module behind it.
      setTimeout(() => Object.values(load()), START_MS + index * PAUSE_MS),
    );
    return () => timers.forEach(clearTimeout);
  }, [loaders]);
};

export default useWarmUp;
