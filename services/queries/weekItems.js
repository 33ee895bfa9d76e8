import { totalOf } from "../../rules/totals";
import { endOfDay, toIso } from "../../utils/dates";
import { all } from "../db/rows";

// The items behind each figure of a summary, for the dates `from` to `to`.

const decided = (state, { from, to }) => ({
  source: `items INDEXED BY itemsByDecision WHERE decidedOn BETWEEN ? AND ? AND state = '${state}'`,
  values: [from, to],
  order: "decidedOn DESC, decidedAt DESC",
});

const LISTS = {
  stashed: ({ from, to }) => ({
    source: "items WHERE stashedOn BETWEEN ? AND ?",
    values: [from, to],
    order: "stashedAt DESC",
  }),
  skipped: (days) => decided("skipped", days),
  bought: (days) => decided("bought", days),
  kept: ({ to }) => decided("skipped", { from: "", to }),
  answered: ({ from, to }) => ({
    source: "items WHERE regretOn BETWEEN ? AND ?",
    values: [from, to],
    order: "regretOn DESC, decidedAt DESC",
  }),
  due: ({ to }) => ({
    source: "items WHERE state = 'waiting' AND dueAt <= ?",
    values: [toIso(endOfDay(to))],
    order: "dueAt, rowid",
  }),
};

export const LIST_NAMES = Object.keys(LISTS);

export const readList = (db, { list, limit, offset = 0, ...days }) => {
  const { source, values, order } = LISTS[list](days);
  return all(db, `SELECT * FROM ${source} ORDER BY ${order} LIMIT ? OFFSET ?`, [
    ...values,
    limit,
    offset,
  ]);
};

export const readListTotal = async (db, { list, currency, ...days }) => {
  const { source, values } = LISTS[list](days);
  const rows = await all(
    db,
    `SELECT currency, total(priceMinor) AS minor, count(*) AS count,
       total(priceMinor IS NULL) AS unpriced FROM ${source} GROUP BY currency`,
    values,
  );
  return totalOf(rows, currency);
};

/** A page of several lists end to end. Each that has items starts with a row holding its total. */
export const readLists = async (db, { lists, offset, limit, ...scope }) => {
  const rows = [];
  let skip = offset;
  for (const list of lists) {
    const total = await readListTotal(db, { list, ...scope });
    if (total.count === 0) continue;
    if (skip === 0) rows.push({ id: list, list, total });
    const items = await readList(db, {
      list,
      ...scope,
      offset: Math.max(0, skip - 1),
      limit,
    });
    // An item stashed and decided on one day is in two lists.
    rows.push(...items.map((item) => ({ id: list + item.id, item })));
    skip = Math.max(0, skip - 1 - total.count);
  }
  return rows.slice(0, limit);
};
