import { useRef, useState } from "react";

/**
 * Gives `[share, track]`. `track(task)` runs `task(onProgress)` unless one is running, and
 * `share` is how far that has got, from 0 to 1, or null.
 */
const useProgress = () => {
  const [share, setShare] = useState(null);
  const isRunning = useRef(false);

  const track = async (task) => {
    if (isRunning.current) return;
    isRunning.current = true;
    setShare(0);
    try {
      // In whole percents, so that a thousand photos are not a thousand renders.
      await task((done) => setShare(Math.ceil(done * 100) / 100));
    } finally {
      isRunning.current = false;
      setShare(null);
    }
  };
  return [share, track];
};

export default useProgress;
