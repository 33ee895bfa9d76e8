import pick from "lodash/pick";
import { DRAFT_FIELDS, editableFields } from "../../rules/fields/items";
import { withWait } from "../../rules/item";
import { needsNewReflection, pickReflection } from "../../rules/reflection";
import Refusal from "../../rules/Refusal";
import { canChooseList, canChooseWait, hasRoom } from "../../rules/tier";
import { localDay, localMinute, toIso } from "../../utils/dates";
import { t } from "../../utils/i18n";
import { withLookups } from "../db/itemRow";
import { insert, one, remove, update } from "../db/rows";
import { countActive, readItem } from "../queries/items";
import command from "./command";

const readCategory = (db, id) =>
  one(db, "SELECT * FROM categories WHERE id = ?", [id]);

export const readDraft = (db, id) =>
  one(db, "SELECT * FROM drafts WHERE id = ?", [id]);

export const requireItem = async (db, id) => {
  const item = await readItem(db, { id });
  if (!item) throw new Refusal(t("item.deleted"));
  return item;
};

/** Checks only the choices given, so that an untouched Pro wait or list outlives a lapse. */
const checkTier = async (db, pro, { cooldownMinutes, listId }) => {
  const list =
    listId && (await one(db, "SELECT * FROM lists WHERE id = ?", [listId]));
  if (
    (cooldownMinutes && !canChooseWait(pro, cooldownMinutes)) ||
    (list && !canChooseList(pro, list))
  ) {
    throw new Refusal(t("item.needsPro"));
  }
};

/** Gives "stashed", or "draft" when the free limit kept it as one. */
const stash = async (db, { now, pro }, entered) => {
  // The form owns the id, so a second tap on Save finds the first one's item.
  if (await readItem(db, entered)) return "stashed";
  await checkTier(db, pro, entered);
  const earlier =
    entered.linkedToId && (await readItem(db, { id: entered.linkedToId }));
  const fields = {
    ...pick(entered, Object.keys(DRAFT_FIELDS)),
    linkedToId: earlier?.state === "skipped" ? earlier.id : null,
  };
  await remove(db, "drafts", fields.id);

  if (!hasRoom(pro, await countActive(db))) {
    await insert(db, "drafts", fields);
    return "draft";
  }

  const stashedAt = toIso(now);
  await insert(db, "items", {
    ...withLookups(fields),
    ...withWait(stashedAt, fields.cooldownMinutes, now),
    stashedAt,
    stashedOn: localDay(now),
    stashedMinute: localMinute(now),
    reflectionQuestion: pickReflection(
      fields,
      await readCategory(db, fields.categoryId),
    ),
  });
  await db.runAsync("UPDATE undos SET savedSince = 1");
  return "stashed";
};

/** Stashes a new item or a draft from its `DRAFT_FIELDS`. */
export const stashItem = command(stash);

/** Starts a draft's wait from now, as it stands. */
export const startDraft = command(async (db, context, id) => {
  const record = (await readDraft(db, id)) ?? (await requireItem(db, id));
  if ((await stash(db, context, record)) === "draft")
    throw new Refusal(t("form.limit.noRoom"));
  return "stashed";
});

export const discardDraft = command((db, _, id) => remove(db, "drafts", id));

/** Writes the fields of `wanted` that differ and that the item's state lets change. */
export const changeItem = async (db, { now, pro }, item, wanted) => {
  const changes = pick(
    wanted,
    editableFields(item).filter((field) => wanted[field] !== item[field]),
  );
  await checkTier(db, pro, changes);

  if (changes.cooldownMinutes) {
    Object.assign(
      changes,
      withWait(item.stashedAt, changes.cooldownMinutes, now),
    );
  }
  const after = { ...item, ...changes };
  if (needsNewReflection(item, after)) {
    changes.reflectionQuestion = pickReflection(
      after,
      await readCategory(db, after.categoryId),
    );
  }
  await update(db, "items", item.id, withLookups(changes));
};

/** A price that the user has entered is one that they have seen. */
export const editItem = command(async (db, context, id, wanted) =>
  changeItem(db, context, await requireItem(db, id), {
    ...("priceMinor" in wanted && { priceUnseen: false }),
    ...wanted,
  }),
);

/** For when the user has looked at a price that arrived after Save. */
export const markPriceSeen = command((db, _, id) =>
  update(db, "items", id, { priceUnseen: false }),
);

export const deleteItem = command((db, _, id) => remove(db, "items", id));
