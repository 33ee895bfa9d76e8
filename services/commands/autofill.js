import { lateChanges } from "../../rules/autofill";
import { one, update } from "../db/rows";
import { readItem } from "../queries/items";
import command from "./command";
import { changeItem } from "./items";

/** Fills the empty fields of a saved item or draft, unless it is gone or has another link by now. */
export const fillLate = command(async (db, context, id, url, found) => {
  const item = await readItem(db, { id });
  const record =
    item ?? (await one(db, "SELECT * FROM drafts WHERE id = ?", [id]));
  if (record?.sourceUrl !== url) return;
  const changes = lateChanges(record, found);
  if (item) await changeItem(db, context, item, { ...item, ...changes });
  else await update(db, "drafts", id, changes);
});
