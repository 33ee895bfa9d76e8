import { openDatabaseAsync } from "expo-sqlite";
import noop from "lodash/noop";
import { claimDatabase } from "./claim";
import { migrate } from "./migrations";
import { inTransaction } from "./transaction";

const DATABASE_NAME = "cooldown.db";

let database = null;
let queue = Promise.resolve();

const open = async () => {
  await claimDatabase();
  const db = await openDatabaseAsync(DATABASE_NAME);
  try {
    // secure_delete overwrites deleted text, so nothing that was deleted stays in the file.
    await db.execAsync("PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON;");
    await migrate(db);
    return db;
  } catch (error) {
    await db.closeAsync();
    throw error;
  }
};

// One connection serves one task at a time, so a read never sees half a transaction.
const enqueue = (task) => {
  const result = queue.then(task);
  queue = result.then(noop, noop);
  return result;
};

/** Runs `task(db)` in its turn. A task must not wait for another one. */
export const inTurn = (task) =>
  enqueue(async () => task((database ??= await open())));

/** For a task that changes nothing. */
export const read = inTurn;

export const transact = (task) => inTurn((db) => inTransaction(db, task));

export const closeDatabase = () =>
  enqueue(async () => {
    const db = database;
    database = null;
    await db?.closeAsync();
  });
