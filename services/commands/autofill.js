import { isSameLink, lateChanges } from "../../rules/autofill";
import { update } from "../db/rows";
import { readItem } from "../queries/items";
import command from "./command";
import { changeItem, readDraft } from "./items";

/** Applies `changesFor(record)` to what a form saved, be it an item or a draft, unless it is gone. */
const changeSaved = async (db, context, id, changesFor) => {
  const item = await readItem(db, { id });
  if (item) return changeItem(db, context, item, changesFor(item));
  const draft = await readDraft(db, id);
  if (draft) await update(db, "drafts", id, changesFor(draft));
};

/** Adds what was `found` at `url` after Save, unless the record is decided or has another link by now. */
export const fillLate = command((db, context, { id, standIns }, url, found) =>
  changeSaved(db, context, id, (record) =>
    !record.decidedAt &&
    (url ? isSameLink(record.sourceUrl, url) : !record.sourceUrl)
      ? lateChanges(record, found, standIns)
      : {},
  ),
);

/** Adds the photo that the user chose, which was still loading at Save. */
export const addChosenPhoto = command((db, context, { id }, imageUri) =>
  changeSaved(db, context, id, () => ({ imageUri })),
);
