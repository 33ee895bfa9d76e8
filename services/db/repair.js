import { close, connect, opened, setAside } from "./handle";
import { hasWholeItems, unlessDamaged } from "./health";
import { writeRecords } from "./writeRecords";
import { readChecked, saveSnapshot } from "./snapshots";
import { inTransaction } from "./transaction";

const salvage = async (db) => {
  // Lets SQLite read a file that is cut short, or whose schema is partly lost.
  await db.execAsync("PRAGMA writable_schema = ON");
  return (await hasWholeItems(db)) && readChecked((task) => task(db));
};

/**
 * Moves the records into a new file if all of them can still be read, which makes every index and
 * total anew. They are kept as a snapshot first, so a kill loses nothing. Gives whether it could.
 */
export const repair = async () => {
  if (!opened()) return true;
  const records = await unlessDamaged(salvage(opened())).finally(close);
  if (!records) return false;
  await saveSnapshot("repair", records);
  await setAside();
  await inTransaction(await connect(), (db) => writeRecords(db, records.data));
  return true;
};
