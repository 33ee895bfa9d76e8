import sortBy from "lodash/sortBy";
import { totalOf } from "../../rules/totals";
import {
  addWeeks,
  lastWeekOf,
  summarise,
  sundayOf,
  totalsByEvent,
} from "../../rules/weekly";
import { mondayOf } from "../../utils/dates";
import { all } from "../db/rows";
import { readReady } from "./items";
import { readList, readListTotal } from "./weekItems";

const DUE_SHOWN = 3;

const readDayTotals = (db, { from, to }) =>
  all(db, "SELECT * FROM dayTotals WHERE day BETWEEN ? AND ?", [from, to]);

/** What was stashed, skipped and bought between two dates. */
export const readTotals = async (db, { currency, ...days }) =>
  totalsByEvent(await readDayTotals(db, days), currency);

// Counting back from the all-time total reads only the days since.
const readKeptBy = (db, day) =>
  all(
    db,
    `SELECT currency, minor, count, unpriced FROM totals WHERE state = 'skipped'
     UNION ALL
     SELECT currency, -sum(minor), -sum(count), -sum(unpriced) FROM dayTotals
     WHERE day > ? AND event = 'skipped' GROUP BY currency`,
    [day],
  );

const DECIDED =
  "FROM items INDEXED BY itemsByDecision WHERE decidedOn BETWEEN ? AND ?";

// Beside `max`, SQLite takes the other columns from the row that holds the maximum.
const readBiggestSkips = (db, days) =>
  all(
    db,
    `SELECT *, max(priceMinor) ${DECIDED} AND state = 'skipped' AND priceMinor > 0
     GROUP BY currency`,
    days,
  );

const readScores = (db, days) =>
  all(
    db,
    `SELECT state, round(avg(worthItScore)) AS average, count(*) AS count
     ${DECIDED} AND worthItScore IS NOT NULL GROUP BY state ORDER BY state DESC`,
    days,
  );

const readAnswers = (db, days) =>
  all(
    db,
    `SELECT regret, count(*) AS count FROM items INDEXED BY regretsByDay
     WHERE regretOn BETWEEN ? AND ? GROUP BY regret ORDER BY regret`,
    days,
  );

const readNext = async (db, { today, currency }) => {
  const due = { list: "due", to: sundayOf(mondayOf(today)) };
  const [[ready], dueItems, dueTotal] = await Promise.all([
    readReady(db, { limit: 1 }),
    readList(db, { ...due, limit: DUE_SHOWN }),
    readListTotal(db, { ...due, currency }),
  ]);
  return { readyId: ready?.id ?? null, dueItems, dueCount: dueTotal.count };
};

/** All that a weekly summary shows, read together so that it changes in one paint. */
export const readWeek = async (db, { week, today, firstDay, currency }) => {
  const sunday = sundayOf(week);
  const days = [week, sunday];
  const [rows, keptByEnd, skips, scores, answers, next] = await Promise.all([
    readDayTotals(db, { from: addWeeks(week, -1), to: sunday }),
    readKeptBy(db, sunday),
    readBiggestSkips(db, days),
    readScores(db, days),
    readAnswers(db, days),
    week >= lastWeekOf(today) ? readNext(db, { today, currency }) : null,
  ]);
  return {
    ...summarise(rows, { week, today, firstDay, currency }),
    keptByEnd: totalOf(keptByEnd, currency),
    biggestSkips: sortBy(skips, (item) => item.currency !== currency),
    scores,
    answers,
    next,
  };
};
