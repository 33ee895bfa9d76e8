// Table and column names here come from the app's code. Values are always bound.
import { columnsStoredAs } from "../../rules/fields";

// An Undo is no record of the user's, so its column is named here.
const BOOLEANS = [...new Set(columnsStoredAs("boolean")), "savedSince"];
const OBJECTS = columnsStoredAs("json");

/** A row as the app's record: real booleans, and answers as an object. */
const toRecord = (row) => {
  for (const column of BOOLEANS) {
    if (column in row) row[column] = row[column] === 1;
  }
  for (const column of OBJECTS) {
    if (row[column]) row[column] = JSON.parse(row[column]);
  }
  return row;
};

const toValue = (value) =>
  value !== null && typeof value === "object" ? JSON.stringify(value) : value;

export const all = async (db, sql, values = []) =>
  (await db.getAllAsync(sql, values)).map(toRecord);

export const one = async (db, sql, values = []) => {
  const row = await db.getFirstAsync(sql, values);
  return row && toRecord(row);
};

/** For `id IN ${LIST}`, bound to a JSON array of any length. */
export const LIST = "(SELECT value FROM json_each(?))";

export const insert = (db, table, record) => {
  const columns = Object.keys(record);
  return db.runAsync(
    `INSERT INTO ${table} (${columns}) VALUES (${columns.map(() => "?")})`,
    Object.values(record).map(toValue),
  );
};

export const update = async (db, table, id, changes) => {
  const assignments = Object.keys(changes).map((column) => `${column} = ?`);
  if (assignments.length === 0) return;
  await db.runAsync(`UPDATE ${table} SET ${assignments} WHERE id = ?`, [
    ...Object.values(changes).map(toValue),
    id,
  ]);
};

/** Writes the same fields of many records in one statement. Each has its `id`. */
export const updateMany = async (db, table, records) => {
  if (records.length === 0) return;
  const { id, ...changes } = records[0];
  await db.runAsync(
    `UPDATE ${table} SET ${Object.keys(changes).map((column) => `${column} = value ->> '${column}'`)}
     FROM json_each(?) WHERE ${table}.id = value ->> 'id'`,
    [JSON.stringify(records)],
  );
};

export const remove = (db, table, id) =>
  db.runAsync(`DELETE FROM ${table} WHERE id = ?`, [id]);
