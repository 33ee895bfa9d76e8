import { useDeferredValue } from "react";

/** Draws its children after the screen's first paint. For what starts below the fold. */
const Later = ({ children }) => useDeferredValue(true, false) && children;

export default Later;
