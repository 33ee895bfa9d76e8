import countBy from "lodash/countBy";
import { isSameLink } from "../../rules/autofill";
import { categoryKey, otherCategory } from "../../rules/categories";
import { linkKey } from "../../utils/links";
import { all } from "../db/rows";
import { findByLink } from "./items";
import { readCategories } from "./overview";

const RECENT_FROM_SHOP = 20;

/** The category of most of the latest items from a link's shop, leaving aside those in Other. */
const readShopCategoryId = async (db, url, otherId) => {
  const [shop] = linkKey(url).split(/[/?]/);
  const rows = await all(
    db,
    `SELECT categoryId FROM items WHERE categoryId != $otherId AND rowid IN (
       SELECT rowid FROM items INDEXED BY itemsByLink
       WHERE sourceKey > $shop || '/' AND sourceKey < $shop || '0'
       ORDER BY rowid DESC LIMIT ${RECENT_FROM_SHOP})`,
    { $shop: shop, $otherId: otherId },
  );
  const counts = countBy(rows, "categoryId");
  return Object.keys(counts).find((id) => counts[id] > rows.length / 2);
};

/** The id of the `category` that a page declared, or else of the user's usual one for its shop. */
export const guessCategoryId = async (db, { url, category }) => {
  const categories = await readCategories(db);
  const other = otherCategory(categories);
  const declared = categories.find(
    (one) => category && one !== other && categoryKey(one) === category,
  );
  return declared?.id ?? (url && readShopCategoryId(db, url, other.id));
};

/**
 * The record that the user should hear of before `fields` are saved, as `{ kind, record }`: one with
 * the same link that is "stashed", a "draft" or "skipped". What they have settled is not raised again.
 */
export const findTwin = async (db, { id, sourceUrl, linkedToId }) => {
  if (!sourceUrl) return null;
  const item = await findByLink(db, { url: sourceUrl });
  if (item && item.state !== "skipped")
    return { kind: "stashed", record: item };

  const drafts = await all(db, "SELECT * FROM drafts");
  const draft = drafts.find((one) => isSameLink(one.sourceUrl, sourceUrl));
  if (draft && !drafts.some((one) => one.id === id))
    return { kind: "draft", record: draft };

  return item && !linkedToId ? { kind: "skipped", record: item } : null;
};
