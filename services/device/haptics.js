import * as Haptics from "expo-haptics";
import noop from "lodash/noop";

const FEEDBACK = {
  skipped: () =>
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  bought: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  answer: () => Haptics.selectionAsync(),
};

/** A device without haptics loses nothing. */
export const feel = (event) => FEEDBACK[event]().catch(noop);
