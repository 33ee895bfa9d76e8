import { randomUUID } from "expo-crypto";
import { otherCategory } from "../../rules/categories";
import Refusal from "../../rules/Refusal";
import { t } from "../../utils/i18n";
import { foldForSearch, tidyLine } from "../../utils/text";
import { all, insert, remove, update } from "../db/rows";
import { categoryName } from "../wording/format";
import { readCategories } from "../queries/overview";
import command from "./command";
import { changeItem } from "./items";

/** The built-in categories can't be renamed or deleted. */
const requireCustom = (categories, id) => {
  if (!categories.some((category) => category.id === id && !category.builtIn)) {
    throw new Refusal(t("settings.categories.notCustom"));
  }
};

/** Renames the category `id`, or adds one when there is no id. */
export const saveCategory = command(async (db, _, { id, name: typed }) => {
  const name = tidyLine(typed);
  const categories = await readCategories(db);
  const twin = categories.find(
    (other) =>
      other.id !== id &&
      foldForSearch(categoryName(other)) === foldForSearch(name),
  );
  if (twin)
    throw new Refusal(
      t("settings.categories.taken", { name: categoryName(twin) }),
    );

  if (!id)
    return insert(db, "categories", { id: randomUUID(), name, builtIn: false });
  requireCustom(categories, id);
  return update(db, "categories", id, { name });
});

export const deleteCategory = command(async (db, context, id) => {
  const categories = await readCategories(db);
  requireCustom(categories, id);
  const categoryId = otherCategory(categories).id;

  // These move as an edit would move them, which may pick a new reflection question.
  const undecided =
    "SELECT * FROM items WHERE state IN ('waiting', 'ready') AND categoryId = ?";
  for (const item of await all(db, undecided, [id])) {
    await changeItem(db, context, item, { categoryId });
  }
  for (const table of ["items", "drafts", "outsidePurchases"]) {
    await db.runAsync(
      `UPDATE ${table} SET categoryId = ? WHERE categoryId = ?`,
      [categoryId, id],
    );
  }
  await remove(db, "categories", id);
});
