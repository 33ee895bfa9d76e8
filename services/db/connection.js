import noop from "lodash/noop";
import { createStore } from "zustand/vanilla";
import { deleteDatabaseFile } from "./file";
import { close, connect, opened, setAside } from "./handle";
import { explainsFailure, isSound } from "./health";
import OpenError from "./OpenError";
import { repair } from "./repair";
import { deleteSnapshots } from "./snapshots";
import { inTransaction } from "./transaction";

/** Whether the data is beyond repair. Every task then fails until it is replaced. */
export const damageStore = createStore(() => false);

let queue = Promise.resolve();

// One connection serves one task at a time, so a read never sees half a transaction.
const enqueue = (task) => {
  const result = queue.then(task);
  queue = result.then(noop, noop);
  return result;
};

export const giveUp = () => {
  damageStore.setState(true);
  throw new OpenError("damaged");
};

const startOver = async () => {
  await setAside();
  damageStore.setState(false);
};

/** A task that fails because of damage runs again once the file is repaired or `otherwise` is done. */
const attempt = async (task, otherwise) => {
  if (damageStore.getState()) await otherwise();
  try {
    return await task(await connect());
  } catch (error) {
    if (!opened() || !(await explainsFailure(opened(), error))) throw error;
    if (!(await repair())) await otherwise();
    return task(await connect());
  }
};

/** Runs `task(db)` in its turn. A task must not wait for another one. */
export const inTurn = (task) => enqueue(() => attempt(task, giveUp));

/** For a task that changes nothing. */
export const read = inTurn;

export const transact = (task) => inTurn((db) => inTransaction(db, task));

/** For a task that replaces the data, and so can do with a new file in place of a damaged one. */
export const inTurnOrAfresh = (task) => enqueue(() => attempt(task, startOver));

/** Looks for damage that no task has met, unless the file has over `maxPages`. Gives whether it repaired any. */
export const checkDatabase = async (maxPages) => {
  if (await read((db) => isSound(db, maxPages))) return false;
  return enqueue(async () => (await repair()) || giveUp());
};

const OVERTAKEN = Symbol("overtaken");

/**
 * Long work on one state of the data that keeps no tap waiting: `work(step)` runs each
 * `step(task)` in a turn of its own, and starts again if anything was written in between.
 */
export const inSteps = async (work) => {
  let first;
  const step = async (task) => {
    const result = await read(async (db) => {
      const { changes } = await db.getFirstAsync(
        "SELECT total_changes() AS changes",
      );
      first ??= { db, changes };
      return first.db === db && first.changes === changes
        ? task(db)
        : OVERTAKEN;
    });
    if (result === OVERTAKEN) throw OVERTAKEN;
    return result;
  };
  return work(step).catch((error) => {
    if (error === OVERTAKEN) return inSteps(work);
    throw error;
  });
};

/** Keeps the present file with the snapshots, whatever its state. The next task makes a new one. */
export const setDatabaseAside = () => enqueue(startOver);

/** Snapshots go first, so that a kill can't leave one to bring the records back. */
export const deleteDatabase = () =>
  enqueue(async () => {
    await deleteSnapshots();
    await close();
    await deleteDatabaseFile();
    damageStore.setState(false);
  });

export const closeDatabase = () => enqueue(close);
