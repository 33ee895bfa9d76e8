import { DAY_MS, toIso } from "../../utils/dates";
import { all } from "../db/rows";

const COLUMNS =
  "id, title, priceMinor, currency, cooldownMinutes, dueAt, state";

/** The items that may still need a notification, soonest first: a catch-up is at most two days behind. */
export const readToRemind = (db, { now, limit }) =>
  all(
    db,
    `SELECT ${COLUMNS} FROM items WHERE state = 'ready' AND dueAt > ?
     UNION ALL
     SELECT * FROM (SELECT ${COLUMNS} FROM items WHERE state = 'waiting' ORDER BY dueAt, rowid LIMIT ?)
     ORDER BY dueAt`,
    [toIso(now - 2 * DAY_MS), limit],
  );
