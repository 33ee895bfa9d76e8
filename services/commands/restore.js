import chunk from "lodash/chunk";
import { otherCategory } from "../../rules/categories";
import { countRecords } from "../../rules/export/readExport";
import { TABLE_FIELDS } from "../../rules/export/records";
import { withLookups } from "../db/itemRow";
import { all, insert, LIST, one, update } from "../db/rows";
import { readItem } from "../queries/items";
import { readCategories } from "../queries/overview";
import command from "./command";
import { startAfresh } from "./deleteAll";

const ROWS_PER_WRITE = 500;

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

const readPhotoNames = async (db) => {
  const rows = await all(
    db,
    "SELECT imageUri FROM items WHERE imageUri IS NOT NULL",
  );
  return new Set(rows.map(({ imageUri }) => imageUri));
};

const readDrafts = (db) =>
  all(
    db,
    "SELECT drafts.*, name AS category FROM drafts JOIN categories ON categories.id = categoryId ORDER BY drafts.rowid",
  );

/** No export holds drafts, so they outlive a restore: in the category of the same name, or Other. */
const keepDrafts = async (db, drafts, listId) => {
  const categories = await readCategories(db);
  for (const { category, ...draft } of drafts) {
    if (await readItem(db, draft)) continue;
    const { id: categoryId } =
      categories.find(({ name }) => name === category) ??
      otherCategory(categories);
    await insert(db, "drafts", { ...draft, categoryId, listId });
  }
};

/** Replaces all but the drafts with `data`, which `readExport` has checked. */
export const replaceData = command(async (db, _, data, onProgress) => {
  const photos = await readPhotoNames(db);
  const drafts = await readDrafts(db);
  await startAfresh(db);
  await makeWayFor(db, data);

  const defaultList =
    data.lists.find((list) => list.isDefault) ??
    (await one(db, "SELECT id FROM lists"));
  const toItemRow = (item) =>
    withLookups({
      ...item,
      listId: item.listId ?? defaultList.id,
      // A file can name only a photo that is already here, and so never an outside path.
      imageUri: photos.has(item.imageUri) ? item.imageUri : null,
    });

  let done = 0;
  for (const table in TABLE_FIELDS) {
    for (const records of chunk(data[table], ROWS_PER_WRITE)) {
      await insertMany(
        db,
        table,
        table === "items" ? records.map(toItemRow) : records,
      );
      onProgress?.((done += records.length) / countRecords(data));
    }
  }
  await keepDrafts(db, drafts, defaultList.id);
  await update(db, "settings", 1, data.settings);
});
