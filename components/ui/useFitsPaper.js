import isEmpty from "lodash/isEmpty";
import pickBy from "lodash/pickBy";
import { useFontScale } from "./platform";

// What one line of a card holds at 320 wide, with ordinary text.
const LINE_LENGTH = 22;

/**
 * Whether Paper's Button or Chip can draw a control. They cut a label at one line and pass on no
 * description or state, so a control that needs `extras` or may wrap is drawn on their ripple alone.
 */
const useFitsPaper = (label, extras) =>
  label.length * useFontScale() <= LINE_LENGTH &&
  isEmpty(pickBy(extras, (value) => (value ?? null) !== null));

export default useFitsPaper;
