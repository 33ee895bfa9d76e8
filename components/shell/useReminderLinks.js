import { useEffect } from "react";
import { weekAnnouncedAt, WEEKLY_ID } from "../../rules/reminders";
import { actOnReminder } from "../../services/commands/decisions";
import { feel } from "../../services/device/haptics";
import Notifier from "../../services/notifier";
import { attempt } from "../store/notices";
import { goHome, openScreen } from "./routes";
import unsavedForms from "./unsavedForms";

const OUTCOMES = { skip: "skipped", buy: "bought" };

const destinationOf = async ({ id, dueAt, action, deliveredAt }) => {
  if (id === WEEKLY_ID) {
    return ["WeeklySummary", { week: weekAnnouncedAt(deliveredAt) }];
  }
  const applied =
    action && (await attempt(actOnReminder(id, { action, dueAt })))?.value;
  if (applied && OUTCOMES[action]) feel(OUTCOMES[action]);
  return [
    "Decide",
    applied && action === "wait" ? { id, waited: "1" } : { id },
  ];
};

/** Follows taps on notifications, with Stash behind the screen that each opens. */
const useReminderLinks = () => {
  useEffect(
    () =>
      Notifier.onResponse(async (response) => {
        const destination = await destinationOf(response);
        // A form with unsaved typing stays behind the new screen, where Back finds it.
        if (unsavedForms.size === 0) goHome();
        openScreen(...destination);
      }),
    [],
  );
};

export default useReminderLinks;
