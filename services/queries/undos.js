import { all } from "../db/rows";

/** Recent decisions, oldest first. `canUndo` says which are still open. */
export const readUndos = (db) =>
  all(
    db,
    `SELECT itemId, priorState, savedSince, title, state, decidedAt
     FROM undos CROSS JOIN items ON items.id = itemId ORDER BY undos.rowid`,
  );
