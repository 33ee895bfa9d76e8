import { useEffect, useState } from "react";

const DOUBLE_TAP_MS = 400;

/**
 * True for a moment after mounting and after `position` changes, so that the second half of a
 * double tap can't press a control that has just arrived under the finger.
 */
const useTapGuard = (position = 0) => {
  const [settled, setSettled] = useState(null);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(position), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [position]);
  return settled !== position;
};

export default useTapGuard;
