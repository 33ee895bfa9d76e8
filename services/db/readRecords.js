import pick from "lodash/pick";
import { SETTINGS_READERS, TABLE_READERS } from "../../rules/export/records";
import { all, one } from "./rows";

// Few enough that a tap which waits behind one read does not feel it.
const ROWS_PER_READ = 100;

const COUNT = `SELECT ${Object.keys(TABLE_READERS)
  .map((table) => `(SELECT count(*) FROM ${table} NOT INDEXED)`)
  .join(" + ")} AS total`;

/**
 * Every record, as a backup holds it, a page to each `step(task)`. It uses no index and names no
 * column, so it also reads a file with a damaged index, or one in an earlier format.
 */
export const readRecords = async (step, onProgress) => {
  const { total } = await step((db) => one(db, COUNT));
  const data = {};
  let done = 0;

  for (const [table, readers] of Object.entries(TABLE_READERS)) {
    const fields = Object.keys(readers);
    const sql = `SELECT rowid AS position, * FROM ${table}
      WHERE rowid > ? ORDER BY rowid LIMIT ${ROWS_PER_READ}`;
    data[table] = [];
    let page = [];
    do {
      const after = page.at(-1)?.position ?? 0;
      page = await step((db) => all(db, sql, [after]));
      for (const row of page) {
        const record = {};
        for (const field of fields) record[field] = row[field];
        data[table].push(record);
      }
      // Rows out of order could otherwise be read for ever.
      if ((done += page.length) > total) throw new Error("Too many rows");
      onProgress?.(done / total);
    } while (page.length === ROWS_PER_READ);
  }
  const settings = await step((db) => one(db, "SELECT * FROM settings"));
  return { ...data, settings: pick(settings, Object.keys(SETTINGS_READERS)) };
};
