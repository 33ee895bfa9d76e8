import { deleteDatabaseAsync } from "expo-sqlite";
import { readPooledFile } from "./pool.web";
import { damagedFile, snapshotFolder } from "./snapshots";

export const DATABASE_NAME = "cooldown.db";

export const deleteDatabaseFile = async () => {
  await deleteDatabaseAsync(DATABASE_NAME);
  await deleteDatabaseAsync(`${DATABASE_NAME}-journal`);
};

export const setDatabaseFileAside = async () => {
  const bytes = await readPooledFile(DATABASE_NAME);
  if (bytes) await snapshotFolder.write(damagedFile(), bytes);
  await deleteDatabaseFile();
};
