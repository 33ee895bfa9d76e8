import { useEffect, useState } from "react";
import clock from "../../services/device/clock";
import { overviewStore } from "../../services/sync/live";

const TICK_MS = 30_000;

/** The time for coarse countdowns. It moves on every half minute and with every sync. */
const useNow = () => {
  const [now, setNow] = useState(clock.now);
  useEffect(() => {
    const tick = () => setNow(clock.now());
    const timer = setInterval(tick, TICK_MS);
    const unsubscribe = overviewStore.subscribe(tick);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, []);
  return now;
};

export default useNow;
