// The open database. Only the queue in connection.js, and what it calls, may use this.
import { openDatabaseAsync } from "expo-sqlite";
import report from "../device/report";
import { claimDatabase } from "./claim";
import { DATABASE_NAME, setDatabaseFileAside } from "./file";
import { migrate } from "./migrations";
import { takeSnapshot } from "./snapshots";

let database = null;
let isMigrated = false;

/** The database even if it could not be migrated, or null. */
export const opened = () => database;

export const connect = async () => {
  if (isMigrated) return database;
  await claimDatabase();
  const db = (database ??= await openDatabaseAsync(DATABASE_NAME));
  // secure_delete overwrites deleted text, so nothing that was deleted stays in the file.
  await db.execAsync("PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON;");
  // A migration is one transaction, so having no room for the snapshot need not lock the user out.
  await migrate(db, () =>
    takeSnapshot("migration", (task) => task(db)).catch(report),
  );
  isMigrated = true;
  return db;
};

export const close = async () => {
  const db = database;
  database = null;
  isMigrated = false;
  await db?.closeAsync();
};

export const setAside = async () => {
  await close();
  await setDatabaseFileAside();
};
