import { linkKey } from "../../utils/links";
import { foldForSearch } from "../../utils/text";
import { all, LIST, one } from "../db/rows";

export const readItem = (db, { id }) =>
  one(db, "SELECT * FROM items WHERE id = ?", [id]);

export const readItems = (db, { ids }) =>
  all(db, `SELECT * FROM items WHERE id IN ${LIST}`, [JSON.stringify(ids)]);

export const readLastAdded = (db) =>
  one(db, "SELECT id, listId FROM items ORDER BY rowid DESC LIMIT 1");

export const countActive = async (db) => {
  const { count } = await one(
    db,
    "SELECT total(count) AS count FROM totals WHERE state IN ('waiting', 'ready')",
  );
  return count;
};

// The lists below take `limit` and `offset`, and `listId` to show one cooldown list only.
const IN_LIST = "($listId IS NULL OR listId = $listId)";
const PAGE = "LIMIT $limit OFFSET $offset";
const bind = ({ listId = null, limit, offset = 0 }) => ({
  $listId: listId,
  $limit: limit,
  $offset: offset,
});

const soonestFirst = (state, condition = "true") =>
  `SELECT * FROM items WHERE state = '${state}' AND ${condition} AND ${IN_LIST}
   ORDER BY dueAt, rowid`;

/** One page of two ordered selections, the second after the first. */
const chained = (first, second) =>
  `SELECT * FROM (${first} LIMIT $limit + $offset)
   UNION ALL SELECT * FROM (${second} LIMIT $limit + $offset) ${PAGE}`;

/** Soonest first, after the item with `firstId` if it is waiting. */
export const readWaiting = (db, { firstId = null, ...page }) =>
  all(
    db,
    chained(
      `SELECT * FROM items WHERE id = $firstId AND state = 'waiting' AND ${IN_LIST}`,
      soonestFirst("waiting", "id IS NOT $firstId"),
    ),
    { ...bind(page), $firstId: firstId },
  );

export const readReady = (db, page) =>
  all(db, `${soonestFirst("ready")} ${PAGE}`, bind(page));

const PROMPTS = `SELECT * FROM items INDEXED BY buysUnanswered
  WHERE state = 'bought' AND regret IS NULL AND regretAskedAt IS NOT NULL AND ${IN_LIST}
  ORDER BY regretAskedAt, decidedAt`;

/** The Ready tab: items to decide, then buys whose regret prompt is due, or with `promptsFirst` the reverse. */
export const readReadyAndPrompts = (db, { promptsFirst, ...page }) =>
  all(
    db,
    promptsFirst
      ? chained(PROMPTS, soonestFirst("ready"))
      : chained(soonestFirst("ready"), PROMPTS),
    bind(page),
  );

const MAX_SEARCH_WORDS = 20;

/** Decided items, newest first. Every word of `search` must be in the name. */
export const readHistory = (db, { outcome = null, search = "", ...page }) => {
  const words = foldForSearch(search)
    .split(/\s+/)
    .filter(Boolean)
    .slice(0, MAX_SEARCH_WORDS);
  return all(
    db,
    `SELECT * FROM items INDEXED BY itemsByDecision
     WHERE decidedOn IS NOT NULL
       ${words.map((_, index) => `AND instr(searchText, $word${index})`).join(" ")}
       AND ($outcome IS NULL OR state = $outcome) AND ${IN_LIST}
     ORDER BY decidedOn DESC, decidedAt DESC ${PAGE}`,
    {
      ...bind(page),
      ...Object.fromEntries(
        words.map((word, index) => [`$word${index}`, word]),
      ),
      $outcome: outcome,
    },
  );
};

/** An item with the same link that is still stashed or, failing that, was skipped. */
export const findByLink = (db, { url }) =>
  one(
    db,
    `SELECT * FROM items WHERE sourceKey = ? AND state != 'bought'
     ORDER BY state = 'skipped', stashedAt DESC LIMIT 1`,
    [linkKey(url)],
  );
