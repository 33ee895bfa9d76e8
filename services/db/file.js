import { openFolder } from "../device/folder";
import { damagedFile, snapshotFolder } from "./snapshots";

export const DATABASE_NAME = "cooldown.db";

// Where expo-sqlite keeps its databases.
const folder = openFolder("SQLite");

/** Removes the closed database and its journal. */
export const deleteDatabaseFile = folder.empty;

/** Moves the closed database in with the snapshots. */
export const setDatabaseFileAside = async () => {
  const file = folder.file(DATABASE_NAME);
  if (file.exists) await snapshotFolder.moveIn(file, damagedFile());
  await deleteDatabaseFile();
};
