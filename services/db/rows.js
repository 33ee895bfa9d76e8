// Table and column names here come from the app's code. Values are always bound.

const BOOLEANS = [
  "builtIn",
  "isDefault",
  "notifyDue",
  "notifyWeekly",
  "onboarded",
  "savedSince",
];

/** A row as the app's record: real booleans, and answers as an object. */
const toRecord = (row) => {
  for (const column of BOOLEANS) {
    if (column in row) row[column] = row[column] === 1;
  }
  if (row.answers) row.answers = JSON.parse(row.answers);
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

export const remove = (db, table, id) =>
  db.runAsync(`DELETE FROM ${table} WHERE id = ?`, [id]);
