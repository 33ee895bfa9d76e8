import inRange from "lodash/inRange";
import { create } from "zustand";
import clock from "../../services/device/clock";

const DOUBLE_TAP_MS = 400;
// What comes this soon after a tap is that tap's result.
const RESULT_MS = 1500;
// Outlasts a second tap that had to queue behind a slow render.
const SHORTEST_MS = 30;

/** Whether `ArrivalGuard` is holding off taps. */
export const useIsArriving = create(() => false);

let tappedAt = -Infinity;
let timer;

export const noteTap = () => {
  if (!useIsArriving.getState()) tappedAt = clock.now();
};

/**
 * Holds off taps, because something new is under the finger. The time counts from the tap that
 * brought it, so a slow arrival doesn't cost the next deliberate tap.
 */
export const noteArrival = () => {
  const sinceTap = clock.now() - tappedAt;
  const passed = inRange(sinceTap, RESULT_MS) ? sinceTap : 0;
  clearTimeout(timer);
  timer = setTimeout(
    () => useIsArriving.setState(false),
    Math.max(SHORTEST_MS, DOUBLE_TAP_MS - passed),
  );
  useIsArriving.setState(true);
};
