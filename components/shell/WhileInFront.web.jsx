import { useIsFocused } from "expo-router";
import { Activity } from "react";

/**
 * A browser takes a screen that is behind another out of the layout. What measures itself would
 * find nothing there, and a list would lose its place, so these rest until their screen is back.
 */
const WhileInFront = ({ children }) => (
  <Activity mode={useIsFocused() ? "visible" : "hidden"}>{children}</Activity>
);

export default WhileInFront;
