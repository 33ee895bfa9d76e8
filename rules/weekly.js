import range from "lodash/range";
import { addDays, isDay, mondayOf } from "../utils/dates";
import { totalOf } from "./totals";

// A week is named by its Monday. Rows are `{ day, event, currency, minor, count, unpriced }`.

export const EVENTS = ["stashed", "skipped", "bought"];
const EARLIEST_DAY = "1970-01-05";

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

export const hasAmount = ({ minor, others }) => minor > 0 || others.length > 0;

const amountsOf = ({ currency, minor, others }) => [
  { currency, minor },
  ...others,
];

const amountIn = (total, currency) =>
  amountsOf(total).find((amount) => amount.currency === currency)?.minor ?? 0;

const currenciesOf = (...totals) => [
  ...new Set(totals.flatMap(amountsOf).map(({ currency }) => currency)),
];

/** The signed difference in each currency that has one. */
export const amountChanges = (total, before) =>
  currenciesOf(total, before)
    .map((currency) => ({
      currency,
      minor: amountIn(total, currency) - amountIn(before, currency),
    }))
    .filter(({ minor }) => minor !== 0);

/** Bars share one scale, so one currency: the first of `totals` that has an amount. */
export const chartCurrency = (totals) =>
  currenciesOf(...totals).find((currency) =>
    totals.some((total) => amountIn(total, currency) > 0),
  ) ?? totals[0].currency;

/** A total's bar in `currency`, and whether it holds anything that the bar can't show. */
export const toBar = (total, currency) => ({
  minor: amountIn(total, currency),
  hasMore:
    total.unpriced > 0 ||
    amountsOf(total).some(
      (amount) => amount.currency !== currency && amount.minor > 0,
    ),
});

/**
 * A week's totals and days. `before` is the week before, as far as the same weekday while this
 * one is running, and null when the app was not yet in use.
 */
export const summarise = (rows, { week, today, firstDay, currency }) => {
  const between = (from, to) =>
    totalsByEvent(
      rows.filter(({ day }) => day >= from && day <= to),
      currency,
    );
  const sunday = sundayOf(week);
  const isCurrent = week === mondayOf(today);
  return {
    week,
    isCurrent,
    totals: between(week, sunday),
    days: range(7)
      .map((index) => addDays(week, index))
      .map((day) => ({ day, ...between(day, day) })),
    before:
      firstDay && firstDay < week
        ? between(addWeeks(week, -1), addDays(isCurrent ? today : sunday, -7))
        : null,
  };
};
