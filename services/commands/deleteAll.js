import { TABLE_FIELDS } from "../../rules/export/records";
import { WEEKLY_ID } from "../../rules/reminders";
import { inTurn } from "../db/connection";
import { seedDefaults } from "../db/defaults";
import { clearFlags } from "../device/flags";
import report from "../device/report";
import { emptyCache } from "../export/files";
import Notifier from "../notifier";
import { syncEffects } from "../sync";
import command from "./command";

// A table comes before those that it points to. Triggers list the photos for the next sweep.
const ERASE = [
  "drafts",
  ...Object.keys(TABLE_FIELDS).reverse(),
  "totals",
  "settings",
]
  .map((table) => `DELETE FROM ${table};`)
  .join("");

export const startAfresh = async (db) => {
  await db.execAsync(ERASE);
  await seedDefaults(db);
};

const eraseRecords = command(startAfresh);

// None of these can bring the records back, so a failure in one must not stop the others.
const CLEAN_UPS = [
  syncEffects,
  clearFlags,
  emptyCache,
  () => Notifier.dismiss(WEEKLY_ID),
  () => inTurn((db) => db.execAsync("VACUUM")),
];

/** Leaves the app as on its first launch, except that Pro stays. */
export const deleteAllData = async () => {
  await eraseRecords();
  await Promise.all(
    CLEAN_UPS.map((step) => Promise.resolve().then(step).catch(report)),
  );
};
