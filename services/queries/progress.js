import sortBy from "lodash/sortBy";
import { priceBands } from "../../rules/item";
import { bandGroup } from "../../rules/patterns/traits";
import { withQuietRuns, withRegretRates } from "../../rules/progress";
import { sundayOf } from "../../rules/weekly";
import { mondayOf } from "../../utils/dates";
import { all } from "../db/rows";
import { readPatterns } from "./patterns";
import { readActiveWeeks, readTotals } from "./weekly";

const REGRETS = "count(*) AS answered, total(regret = 'regret') AS regretted";

/** The current week, then up to `limit` earlier active ones, with the quiet runs between them. */
export const readWeeks = async (db, { today, currency, limit }) => {
  const week = mondayOf(today);
  const [totals, earlier] = await Promise.all([
    readTotals(db, { from: week, to: sundayOf(week), currency }),
    readActiveWeeks(db, { before: week, limit: limit + 1, currency }),
  ]);
  return {
    rows: withQuietRuns([{ week, totals }, ...earlier.slice(0, limit)]),
    hasMore: earlier.length > limit,
  };
};

const readRegretsByCategory = async (db) => {
  const rows = await all(
    db,
    `SELECT * FROM categories JOIN (
       SELECT categoryId AS id, ${REGRETS} FROM items WHERE regret IS NOT NULL GROUP BY categoryId
     ) USING (id) ORDER BY name`,
  );
  return rows.map(({ answered, regretted, ...category }) => ({
    trait: "category",
    group: category.id,
    category,
    answered,
    regretted,
  }));
};

const readBandsIn = (db, currency) => {
  const bands = priceBands(currency);
  const select = `SELECT 'band' AS trait, ? AS "group", ${REGRETS} FROM items
    WHERE regret IS NOT NULL AND currency = ? AND priceMinor BETWEEN ? AND ?`;
  return all(
    db,
    bands.map(() => select).join(" UNION ALL "),
    bands.flatMap(({ band, min, max }) => [
      bandGroup(currency, band),
      currency,
      min,
      max,
    ]),
  );
};

const readRegretsByBand = async (db, leadCurrency) => {
  const used = await all(
    db,
    "SELECT currency FROM totals WHERE state = 'bought' ORDER BY currency != ?, currency",
    [leadCurrency],
  );
  const bands = used.map(({ currency }) => readBandsIn(db, currency));
  return (await Promise.all(bands)).flat();
};

const readRegretRates = async (db, currency) => {
  const [categories, bands] = await Promise.all([
    readRegretsByCategory(db),
    readRegretsByBand(db, currency),
  ]);
  return {
    byCategory: sortBy(withRegretRates(categories), ({ percent }) => -percent),
    byBand: withRegretRates(bands),
  };
};

export const readProgress = async (db, { currency }) => {
  const [patterns, rates] = await Promise.all([
    readPatterns(db),
    readRegretRates(db, currency),
  ]);
  return { patterns, rates };
};
