import { useIsFocused } from "expo-router";
import { Activity } from "react";

/**
 * A browser takes a screen that is behind another out of the layout. A list there would measure
 * its rows as nothing and lose its place, so it rests until its screen is back.
 */
const WhileInFront = ({ children }) => (
  <Activity mode={useIsFocused() ? "visible" : "hidden"}>{children}</Activity>
);

export default WhileInFront;
