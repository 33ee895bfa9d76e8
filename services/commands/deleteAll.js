import { WEEKLY_ID } from "../../rules/reminders";
import { deleteDatabase } from "../db/connection";
import { clearFlags } from "../device/flags";
import report from "../device/report";
import { emptyCache } from "../export/files";
import Notifier from "../notifier";
import { photoFolder } from "../photos/files";
import { syncEffects, syncScreens } from "../sync";

// None of these can bring the records back, so a failure in one must not stop the others.
const CLEAN_UPS = [
  photoFolder.empty,
  emptyCache,
  () => Notifier.dismiss(WEEKLY_ID),
  syncScreens,
  clearFlags,
  syncEffects,
];

/** Leaves the app as on its first launch, except that Pro stays. It reads nothing from the old file. */
export const deleteAllData = async (onProgress) => {
  await deleteDatabase();
  for (const [index, cleanUp] of CLEAN_UPS.entries()) {
    onProgress?.((index + 1) / (CLEAN_UPS.length + 1));
    await Promise.resolve().then(cleanUp).catch(report);
  }
};
