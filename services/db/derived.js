// What follows from the records, and so can be made again after a migration or damage.
import links from "./format2/links";
import { withLookups } from "./itemRow";
import { all, updateMany } from "./rows";

const SUMS =
  "currency, sum(coalesce(priceMinor, 0)), count(*), sum(priceMinor IS NULL) FROM items NOT INDEXED";

/** The rows that each table of totals should hold. */
export const RECOUNTS = {
  totals: `SELECT state, ${SUMS} GROUP BY 1, 2`,
  dayTotals: `SELECT stashedOn, 'stashed', ${SUMS} GROUP BY 1, 2, 3 UNION ALL
    SELECT decidedOn, state, ${SUMS} WHERE decidedOn IS NOT NULL GROUP BY 1, 2, 3`,
};

const RECOUNT = Object.entries(RECOUNTS)
  .map(([table, rows]) => `DELETE FROM ${table}; INSERT INTO ${table} ${rows};`)
  .join("");

export const refillLookups = async (db) => {
  const items = await all(db, "SELECT id, title, sourceUrl FROM items");
  await updateMany(
    db,
    "items",
    items.map(withLookups).map(({ title, sourceUrl, ...lookups }) => lookups),
  );
};

/**
 * Runs `change(db)` with no trigger in its way, as a step that makes a table anew must. It then
 * puts the triggers back from the database's own text, and counts all that they keep again.
 */
export const rebuildDerived = async (db, change = refillLookups) => {
  const triggers = await all(
    db,
    "SELECT name, sql FROM sqlite_schema WHERE type = 'trigger'",
  );
  await db.execAsync(
    triggers.map(({ name }) => `DROP TRIGGER ${name};`).join(""),
  );
  await change(db);
  await db.execAsync(
    RECOUNT + links.refill + triggers.map(({ sql }) => `${sql};`).join(""),
  );
};
