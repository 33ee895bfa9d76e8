import range from "lodash/range";
import sortBy from "lodash/sortBy";
import { PRICE_BAND_EDGES } from "../../rules/item";
import { TREND_WEEKS, withRegretRates } from "../../rules/progress";
import { addWeeks, sundayOf, totalsByEvent } from "../../rules/weekly";
import { mondayOf, monthOf } from "../../utils/dates";
import { minorPerMajor } from "../../utils/money";
import { all } from "../db/rows";
import { readTotals } from "./weekly";

const MONDAY = "date(day, '-6 days', 'weekday 1')";
const REGRETS = "count(*) AS answered, total(regret = 'regret') AS regretted";

/** The totals of each of `weeks`, which are in order. */
const readWeekTotals = async (db, weeks, currency) => {
  const [first, last] = [weeks[0], weeks.at(-1)].sort();
  const rows = await all(
    db,
    `SELECT ${MONDAY} AS week, event, currency, sum(minor) AS minor, sum(count) AS count,
       sum(unpriced) AS unpriced
     FROM dayTotals WHERE day BETWEEN ? AND ? GROUP BY week, event, currency`,
    [first, sundayOf(last)],
  );
  return weeks.map((week) => ({
    id: week,
    week,
    totals: totalsByEvent(
      rows.filter((row) => row.week === week),
      currency,
    ),
  }));
};

/** A page of weeks, newest first: the current one, then each in which something happened. */
export const readWeeks = async (db, { today, currency, limit, offset }) => {
  const current = mondayOf(today);
  const rows = await all(
    db,
    `SELECT ? AS week UNION ALL
     SELECT * FROM (
       SELECT DISTINCT ${MONDAY} FROM dayTotals WHERE day < ? ORDER BY day DESC LIMIT ?)
     LIMIT ? OFFSET ?`,
    [current, current, limit + offset, limit, offset],
  );
  const weeks = rows.map(({ week }) => week);
  return weeks.length > 0 ? readWeekTotals(db, weeks, currency) : [];
};

const readRegretsByCategory = (db) =>
  all(
    db,
    `SELECT * FROM categories JOIN (
       SELECT categoryId AS id, ${REGRETS} FROM items WHERE regret IS NOT NULL GROUP BY categoryId
     ) USING (id) ORDER BY name`,
  );

const readBandsIn = (db, currency) => {
  const [low, high] = [PRICE_BAND_EDGES.low, PRICE_BAND_EDGES.high].map(
    (major) => major * minorPerMajor(currency),
  );
  const band = (name, where) =>
    `SELECT $currency AS currency, '${name}' AS band, ${REGRETS} FROM items
     WHERE regret IS NOT NULL AND currency = $currency AND priceMinor ${where}`;
  return all(
    db,
    [
      band("low", "< $low"),
      band("middle", "BETWEEN $low AND $high"),
      band("high", "> $high"),
    ].join(" UNION ALL "),
    { $currency: currency, $low: low, $high: high },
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

export const readProgress = async (db, { today, currency }) => {
  const month = monthOf(today);
  const weeks = range(1 - TREND_WEEKS, 1).map((count) =>
    addWeeks(mondayOf(today), count),
  );
  const [inMonth, trend, categories, bands] = await Promise.all([
    readTotals(db, { from: `${month}-01`, to: `${month}-31`, currency }),
    readWeekTotals(db, weeks, currency),
    readRegretsByCategory(db),
    readRegretsByBand(db, currency),
  ]);
  return {
    keptThisMonth: inMonth.skipped,
    trend: trend.map(({ week, totals }) => ({ week, kept: totals.skipped })),
    byCategory: sortBy(withRegretRates(categories), ({ percent }) => -percent),
    byBand: withRegretRates(bands),
  };
};
