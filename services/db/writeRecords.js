import chunk from "lodash/chunk";
import { otherCategory } from "../../rules/categories";
import {
  countRecords,
  RECORDS_PER_STEP,
  TABLE_READERS,
} from "../../rules/export/records";
import { seedDefaults } from "./defaults";
import { rebuildDerived } from "./derived";
import { withLookups } from "./itemRow";
import { all, insert, LIST, one, update } from "./rows";

// A table comes before those that it points to.
const ERASE = [...Object.keys(TABLE_READERS).reverse(), "settings"]
  .map((table) => `DELETE FROM ${table};`)
  .join("");

/** One statement for many records, since each call into SQLite costs more than a row does. */
const insertMany = (db, table, records) => {
  const columns = Object.keys(records[0]);
  return db.runAsync(
    `INSERT INTO ${table} (${columns})
     SELECT ${columns.map((_, index) => `value ->> ${index}`)} FROM json_each(?)`,
    [
      JSON.stringify(
        records.map((record) => columns.map((column) => record[column])),
      ),
    ],
  );
};

/** A fresh database's built-in categories and default list stay only where the file has none. */
const makeWayFor = async (db, { categories, lists }) => {
  const builtIn = categories
    .filter((category) => category.builtIn)
    .map(({ name }) => name);
  await db.runAsync(`DELETE FROM categories WHERE name IN ${LIST}`, [
    JSON.stringify(builtIn),
  ]);
  if (lists.some((list) => list.isDefault))
    await db.execAsync("DELETE FROM lists");
};

const readDrafts = (db) =>
  all(
    db,
    "SELECT drafts.*, name AS category FROM drafts JOIN categories ON categories.id = categoryId ORDER BY drafts.rowid",
  );

/** Drafts that were here join the file's: in the category of the same name, or Other. */
const keepDrafts = async (db, drafts, data, defaultListId) => {
  const categories = await all(db, "SELECT * FROM categories");
  const has = (table, wanted) => data[table].some(({ id }) => id === wanted);
  for (const { category, ...draft } of drafts) {
    if (has("items", draft.id) || has("drafts", draft.id)) continue;
    const { id: categoryId } =
      categories.find(({ name }) => name === category) ??
      otherCategory(categories);
    await insert(db, "drafts", {
      ...draft,
      categoryId,
      listId: has("lists", draft.listId) ? draft.listId : defaultListId,
      linkedToId: has("items", draft.linkedToId) ? draft.linkedToId : null,
    });
  }
};

const refill = async (db, data, onProgress) => {
  const drafts = await readDrafts(db);
  await db.execAsync(ERASE);
  await seedDefaults(db);
  await makeWayFor(db, data);

  const defaultList =
    data.lists.find((list) => list.isDefault) ??
    (await one(db, "SELECT id FROM lists"));
  const toItemRow = (item) =>
    withLookups({ ...item, listId: item.listId ?? defaultList.id });

  let done = 0;
  for (const table in TABLE_READERS) {
    for (const records of chunk(data[table], RECORDS_PER_STEP)) {
      const rows = table === "items" ? records.map(toItemRow) : records;
      await insertMany(db, table, rows);
      onProgress?.((done += rows.length) / countRecords(data));
    }
  }
  await keepDrafts(db, drafts, data, defaultList.id);
};

/** Replaces the records with checked ones. Call it in a transaction. */
export const writeRecords = async (db, data, onProgress) => {
  await rebuildDerived(db, () => refill(db, data, onProgress));
  await update(db, "settings", 1, data.settings);
};
