import { EXPORT_FORMAT, TABLE_FIELDS } from "../../rules/export/records";
import { localDay } from "../../utils/dates";
import clock from "../device/clock";
import { read } from "../db/connection";
import { all, one } from "../db/rows";
import { readSettings } from "../queries/overview";
import { handOver } from "./files";

const ROWS_PER_READ = 500;

const COUNT = `SELECT ${Object.keys(TABLE_FIELDS)
  .map((table) => `(SELECT count(*) FROM ${table})`)
  .join(" + ")} AS total`;

const readEverything = async (db, onProgress) => {
  const { total } = await one(db, COUNT);
  const data = { format: EXPORT_FORMAT };
  let done = 0;

  for (const [table, fields] of Object.entries(TABLE_FIELDS)) {
    const sql = `SELECT rowid AS position, ${Object.keys(fields)} FROM ${table}
      WHERE rowid > ? ORDER BY rowid LIMIT ${ROWS_PER_READ}`;
    data[table] = [];
    let page = await all(db, sql, [0]);
    while (page.length > 0) {
      data[table].push(...page.map(({ position, ...record }) => record));
      onProgress?.((done += page.length) / total);
      page = await all(db, sql, [page.at(-1).position]);
    }
  }
  return { ...data, settings: await readSettings(db) };
};

/** Writes every record to a JSON file and hands it to the share sheet, or downloads it. */
export const exportData = async (onProgress) => {
  const data = await read((db) => readEverything(db, onProgress));
  await handOver(
    `cooldown-${localDay(clock.now())}.json`,
    JSON.stringify(data, null, 2),
  );
};
