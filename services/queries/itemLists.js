import { priceBands } from "../../rules/item";
import { sidesOf, tally } from "../../rules/patterns";
import { KINDS } from "../../rules/patterns/candidates";
import { splitBand } from "../../rules/patterns/traits";
import { totalOf } from "../../rules/totals";
import { endOfDay, toIso } from "../../utils/dates";
import { all, LIST } from "../db/rows";
import { BOUGHT_LATER } from "./boughtLater";
import { readPools, withCategory } from "./patterns";

// The items behind each figure. A figure and its list are read from the same source.

const NEWEST_DECISION = "decidedOn DESC, decidedAt DESC";
const REGRETS_FIRST = "regret IS NOT 'regret', decidedAt DESC";

const decided = (state, { from, to }) => ({
  source: `items INDEXED BY itemsByDecision WHERE decidedOn BETWEEN ? AND ? AND state = '${state}'`,
  values: [from, to],
  order: NEWEST_DECISION,
});

/** A condition for the answered buys of a category or a price band, or for those of some dates. */
const answeredIn = ({ trait, group, from, to }) => {
  if (trait === "category") return ["categoryId = ?", group];
  if (trait !== "band") return ["regretOn BETWEEN ? AND ?", from, to];
  const { currency, band } = splitBand(group);
  const { min, max } = priceBands(currency).find((one) => one.band === band);
  return ["currency = ? AND priceMinor BETWEEN ? AND ?", currency, min, max];
};

const LISTS = {
  stashed: ({ from, to }) => ({
    source: "items WHERE stashedOn BETWEEN ? AND ?",
    values: [from, to],
    order: "stashedAt DESC",
  }),
  skipped: (days) => decided("skipped", days),
  bought: (days) => decided("bought", days),
  kept: ({ to }) => decided("skipped", { from: "", to }),
  answered: (scope) => {
    const [where, ...values] = answeredIn(scope);
    return {
      source: `items WHERE regret IS NOT NULL AND ${where}`,
      values,
      order: REGRETS_FIRST,
      hasAnswers: true,
    };
  },
  due: ({ to }) => ({
    source: "items WHERE state = 'waiting' AND dueAt <= ?",
    values: [toIso(endOfDay(to))],
    order: "dueAt",
  }),
  ready: () => ({ source: "items WHERE state = 'ready'", order: "dueAt" }),
  prompts: () => ({
    source: `items INDEXED BY buysUnanswered
      WHERE state = 'bought' AND regret IS NULL AND regretAskedAt IS NOT NULL`,
    order: "regretAskedAt, decidedAt",
  }),
  boughtLater: () => ({
    source: `items WHERE ${BOUGHT_LATER}`,
    order: NEWEST_DECISION,
  }),
  elsewhere: ({ from, to }) => ({
    source: `(SELECT *, rowid, amountMinor AS priceMinor FROM outsidePurchases)
      WHERE date BETWEEN ? AND ?`,
    values: [from, to],
    order: "date DESC",
  }),
};

const itemsOf = (db, { source, values = [], order }, { limit, offset = 0 }) =>
  all(db, `SELECT * FROM ${source} ORDER BY ${order}, rowid LIMIT ? OFFSET ?`, [
    ...values,
    limit,
    offset,
  ]);

const totalIn = async (db, { source, values }, currency) =>
  totalOf(
    await all(
      db,
      `SELECT currency, total(priceMinor) AS minor, count(*) AS count,
         total(priceMinor IS NULL) AS unpriced FROM ${source} GROUP BY currency`,
      values,
    ),
    currency,
  );

const answersIn = (db, { source, values }) =>
  all(
    db,
    `SELECT regret, count(*) AS count FROM ${source} GROUP BY regret ORDER BY regret`,
    values,
  );

export const readList = (db, scope) =>
  itemsOf(db, LISTS[scope.list](scope), scope);

export const readListTotal = (db, scope) =>
  totalIn(db, LISTS[scope.list](scope), scope.currency);

/** How many gave each regret answer, as `{ regret, count }`. */
export const readAnswerCounts = (db, scope) =>
  answersIn(db, LISTS.answered(scope));

/** A page of several lists end to end. Each that has items starts with a row holding its total. */
const pageOf = async (db, sections, { currency, offset, limit }) => {
  const rows = [];
  let skip = offset;
  for (const { list, pattern, ...section } of sections) {
    const total = await totalIn(db, section, currency);
    if (total.count === 0) continue;
    if (skip === 0) {
      const answers = section.hasAnswers ? await answersIn(db, section) : [];
      rows.push({ id: list, list, pattern, total, answers });
    }
    const items = await itemsOf(db, section, {
      offset: Math.max(0, skip - 1),
      limit,
    });
    // An item stashed and decided on one day is in two lists.
    rows.push(...items.map((item) => ({ id: list + item.id, list, item })));
    skip = Math.max(0, skip - 1 - total.count);
  }
  return rows.slice(0, limit);
};

export const readItemSections = (db, { lists, ...scope }) =>
  pageOf(
    db,
    lists.map((list) => ({ list, ...LISTS[list](scope) })),
    scope,
  );

/** The same for the two sides of a pattern as of the date `to`: "inside" and "outside". */
export const readPatternSections = async (db, { candidate, to, ...page }) => {
  const { pool, standsAlone } = KINDS[candidate.kind];
  const pools = await readPools(db, { names: [pool], to });
  const pattern = await withCategory(db, tally(candidate, pools));
  const sides = Object.entries(sidesOf(candidate, pools)).filter(
    ([side]) => side === "inside" || !standsAlone,
  );
  return pageOf(
    db,
    sides.map(([list, items]) => ({
      list,
      pattern,
      source: `items WHERE id IN ${LIST}`,
      values: [JSON.stringify(items.map(({ id }) => id))],
      order: pool === "answers" ? REGRETS_FIRST : "stashedAt DESC",
      hasAnswers: pool === "answers",
    })),
    page,
  );
};
