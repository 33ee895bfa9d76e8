import { photoNames } from "../../rules/export/records";
import { inTurn, inTurnOrAfresh, setDatabaseAside } from "../db/connection";
import { takeSnapshot } from "../db/snapshots";
import { inTransaction } from "../db/transaction";
import { writeRecords } from "../db/writeRecords";
import report from "../device/report";
import { photoFolder } from "../photos/files";
import { loosenUnusedPhotos } from "../photos/unused";
import { syncEffects, syncScreens } from "../sync";

/** Unpacks the photos that are not here yet. Gives the names of those that can't be had. */
const bringPhotos = async (data, onProgress) => {
  const here = new Set(await photoFolder.names());
  const absent = photoNames(data).filter((name) => !here.has(name));
  const lost = new Set();
  for (const [index, name] of absent.entries()) {
    const bytes = await data.readPhoto?.(name);
    if (bytes) await photoFolder.write(name, bytes);
    else lost.add(name);
    onProgress(index / absent.length);
  }
  return lost;
};

// One turn holds all of it, so no sweep can take a photo before its record is there.
const replace = async (db, data, onProgress) => {
  const third = (number) => (share) => onProgress?.((number + share) / 3);
  await takeSnapshot("restore", (task) => task(db), third(0));
  const lost = await bringPhotos(data, third(1));
  // So a record can name only a photo in the folder, and never an outside path.
  const withoutLost = (record) =>
    lost.has(record.imageUri) || !record.imageUri
      ? { ...record, imageUri: null }
      : record;
  const [items, drafts] = [data.items, data.drafts].map((records) =>
    records.map(withoutLost),
  );
  await inTransaction(db, () =>
    writeRecords(db, { ...data, items, drafts }, third(2)),
  );
  return lost.size;
};

/**
 * Replaces the data with the checked records of a file or a snapshot, after a snapshot of its own.
 * Gives the number of photos left out. Like any command, it rejects only when nothing changed.
 */
export const replaceData = async (data, onProgress) => {
  try {
    const leftOut = await inTurnOrAfresh((db) => replace(db, data, onProgress));
    await syncScreens().catch(report);
    return leftOut;
  } finally {
    await inTurn(loosenUnusedPhotos).then(() => void syncEffects(), report);
  }
};

/** Leaves a database that can't be used for an empty one. */
export const startAgain = async () => {
  await setDatabaseAside();
  await syncScreens();
};
