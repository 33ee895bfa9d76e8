import groupBy from "lodash/groupBy";
import orderBy from "lodash/orderBy";
import sortBy from "lodash/sortBy";
import sumBy from "lodash/sumBy";
import { addDays, isDay, mondayOf } from "../utils/dates";
import { minorPerMajor } from "../utils/money";
import { totalOf } from "./totals";

// A week is named by its Monday. Rows are `{ day, event, currency, minor, count, unpriced }`.

export const EVENTS = ["stashed", "skipped", "bought"];
const EARLIEST_DAY = "1970-01-05";
/** A usual week is the median of at most this many earlier ones. */
export const USUAL_WEEKS = 8;
const MIN_USUAL_WEEKS = 3;

export const addWeeks = (week, count) => addDays(week, 7 * count);
export const sundayOf = (week) => addDays(week, 6);
export const lastWeekOf = (today) => addWeeks(mondayOf(today), -1);

/** The week of the date in a link. A bad or future one gives the current week. */
export const weekFromLink = (text, today) =>
  mondayOf(isDay(text) && text >= EARLIEST_DAY && text <= today ? text : today);

/** The weeks either side, or null beyond the first week of use and the current one. */
export const neighboursOf = (week, today, firstDay) => {
  const current = mondayOf(today);
  const first = firstDay && firstDay < today ? mondayOf(firstDay) : current;
  const following = week < first ? first : addWeeks(week, 1);
  return {
    previous: week > first ? addWeeks(week, -1) : null,
    next: week < current ? following : null,
  };
};

/** One total for each event. */
export const totalsByEvent = (rows, currency) =>
  Object.fromEntries(
    EVENTS.map((event) => [
      event,
      totalOf(
        rows.filter((row) => row.event === event),
        currency,
      ),
    ]),
  );

export const isQuiet = (totals) =>
  EVENTS.every((event) => totals[event].count === 0);

const hasAmount = ({ minor, others }) => minor > 0 || others.length > 0;

/** How many of a total's items add to its amount: "all", "some" or "none". */
export const pricedShare = (total) => {
  if (!hasAmount(total)) return "none";
  return total.unpriced > 0 ? "some" : "all";
};

/**
 * Kept against spent in each currency that has either. The one with most items is first, and
 * between equals the one with the larger figure.
 */
const balancesOf = (rows) =>
  orderBy(
    Object.entries(
      groupBy(
        rows.filter(({ event }) => event !== "stashed"),
        "currency",
      ),
    )
      .map(([currency, group]) => {
        const { skipped, bought } = groupBy(group, "event");
        return {
          currency,
          count: sumBy(group, "count") - sumBy(group, "unpriced"),
          kept: sumBy(skipped, "minor"),
          spent: sumBy(bought, "minor"),
        };
      })
      .filter(({ kept, spent }) => kept + spent > 0),
    [
      "count",
      ({ kept, spent, currency }) => (kept + spent) / minorPerMajor(currency),
    ],
    ["desc", "desc"],
  );

/** A week's totals, and each of its days on which something happened. */
export const summarise = (rows, { week, today, firstDay, currency }) => ({
  week,
  isCurrent: week === mondayOf(today),
  isFirst: firstDay !== null && week === mondayOf(firstDay),
  totals: totalsByEvent(rows, currency),
  balances: balancesOf(rows),
  days: sortBy(Object.entries(groupBy(rows, "day")), 0).map(([day, group]) => ({
    day,
    ...totalsByEvent(group, currency),
  })),
});

const median = (counts) => {
  const sorted = sortBy(counts);
  const middle = (sorted.length - 1) / 2;
  return Math.round(
    (sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2,
  );
};

/** The median count of each event in `weeks`, or null when they are too few to tell. */
export const usualWeek = (weeks) =>
  weeks.length < MIN_USUAL_WEEKS
    ? null
    : Object.fromEntries(
        EVENTS.map((event) => [
          event,
          median(weeks.map(({ totals }) => totals[event].count)),
        ]),
      );
