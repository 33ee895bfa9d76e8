import { openDatabaseAsync } from "expo-sqlite";
import Refusal from "../../rules/Refusal";
import { RECOUNTS } from "./derived";
import { MIGRATIONS, readVersion, runSteps } from "./migrations";
import OpenError from "./OpenError";

const FULL = /disk is full|no space|enough space|quota/i;
const UNAVAILABLE = /disk I\/O|unable to open|is locked|out of memory/i;

export const isDiskFull = (error) => FULL.test(`${error}`);

const isAboutTheDevice = (error) =>
  isDiskFull(error) || UNAVAILABLE.test(`${error}`);

/** False if reading fails for a reason that lies in the file. */
export const unlessDamaged = (reading) =>
  reading.catch((error) => {
    if (isAboutTheDevice(error)) throw error;
    return false;
  });

const holds = (db, condition) => {
  const sql = `SELECT ${condition} AS answer`;
  return unlessDamaged(
    db.getFirstAsync(sql).then(
      ({ answer }) => answer === 1,
      // On web only `execAsync` says why a statement failed.
      () => db.execAsync(sql).then(() => false),
    ),
  );
};

const [TOTALS_AGREE, DAYS_AGREE] = Object.entries(RECOUNTS).map(
  ([table, recount]) =>
    `NOT EXISTS (SELECT 1 FROM (SELECT * FROM ${table} WHERE count OR minor UNION ALL ${recount})
       GROUP BY ${table === "totals" ? "state" : "day, event"}, currency, minor, count, unpriced
       HAVING count(*) <> 2)`,
);

/** Whether SQLite finds no fault and the totals match the items. A file over `maxPages` passes unseen. */
export const isSound = (db, maxPages = Number.MAX_SAFE_INTEGER) =>
  holds(
    db,
    `CASE WHEN (SELECT * FROM pragma_page_count) > ${maxPages} THEN 1
     ELSE (SELECT * FROM pragma_integrity_check) = 'ok' AND ${TOTALS_AGREE} AND ${DAYS_AGREE} END`,
  );

/** Damage can hide rows without an error. Either table of totals can vouch that it hid none. */
export const hasWholeItems = async (db) =>
  (await holds(db, TOTALS_AGREE)) || holds(db, DAYS_AGREE);

const readSchema = async (db) =>
  JSON.stringify(
    await db.getAllAsync("SELECT name, sql FROM sqlite_schema ORDER BY name"),
  );

const hasItsSchema = async (db) => {
  const version = await readVersion(db);
  const model = await openDatabaseAsync(":memory:");
  try {
    await runSteps(model, MIGRATIONS.slice(0, version));
    return (await readSchema(db)) === (await readSchema(model));
  } finally {
    await model.closeAsync();
  }
};

/** Whether damage to the file is behind a task's failure. */
export const explainsFailure = async (db, error) => {
  if (error instanceof OpenError) return error.reason === "damaged";
  if (error instanceof Refusal || isAboutTheDevice(error)) return false;
  if (/readonly database/.test(`${error}`)) return true;
  const isWell = async () =>
    (await unlessDamaged(hasItsSchema(db))) &&
    ((await readVersion(db)) === 0 || isSound(db));
  // A look that the device cuts short proves nothing.
  return !(await isWell().catch(() => true));
};
