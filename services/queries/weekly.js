import groupBy from "lodash/groupBy";
import { totalOf } from "../../rules/totals";
import {
  lastWeekOf,
  summarise,
  sundayOf,
  totalsByEvent,
  USUAL_WEEKS,
  usualWeek,
} from "../../rules/weekly";
import { addDays, mondayOf, monthOf } from "../../utils/dates";
import { all } from "../db/rows";
import { readGoal } from "./goal";
import { readAnswerCounts, readList, readListTotal } from "./itemLists";
import { readWeekPattern } from "./patterns";
import { readSpending } from "./spending";

export const MAX_PHOTOS = 6;
const MONDAY = "date(day, '-6 days', 'weekday 1')";

const readDayTotals = (db, { from, to }) =>
  all(db, "SELECT * FROM dayTotals WHERE day BETWEEN ? AND ?", [from, to]);

/** What was stashed, skipped and bought between two dates. */
export const readTotals = async (db, { currency, ...days }) =>
  totalsByEvent(await readDayTotals(db, days), currency);

/** The latest weeks before the Monday `before` in which something happened, newest first. */
export const readActiveWeeks = async (db, { before, limit, currency }) => {
  const rows = await all(
    db,
    `SELECT ${MONDAY} AS week, event, currency, sum(minor) AS minor, sum(count) AS count,
       sum(unpriced) AS unpriced
     FROM dayTotals WHERE day < $before AND day >= (
       SELECT min(week) FROM (
         SELECT DISTINCT ${MONDAY} AS week FROM dayTotals WHERE day < $before
         ORDER BY day DESC LIMIT $limit))
     GROUP BY week, event, currency ORDER BY week DESC`,
    { $before: before, $limit: limit },
  );
  return Object.entries(groupBy(rows, "week")).map(([week, group]) => ({
    week,
    totals: totalsByEvent(group, currency),
  }));
};

/** What a week's sentence is made from. */
export const readWeekStory = async (db, view) =>
  summarise(
    await readDayTotals(db, { from: view.week, to: sundayOf(view.week) }),
    view,
  );

/** The top of a summary, read together so that it changes in one paint. */
export const readWeek = async (db, view) => {
  const { week, currency } = view;
  const photosOf = (list) =>
    readList(db, { list, from: week, to: sundayOf(week), limit: MAX_PHOTOS });
  const [story, earlier, skipped, bought] = await Promise.all([
    readWeekStory(db, view),
    readActiveWeeks(db, { before: week, limit: USUAL_WEEKS, currency }),
    photosOf("skipped"),
    photosOf("bought"),
  ]);
  return { ...story, usual: usualWeek(earlier), photos: { skipped, bought } };
};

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

const readGoalMove = async (db, { from, to }) => {
  const atEnd = await readGoal(db, { to });
  if (!atEnd) return null;
  const atStart = await readGoal(db, { to: addDays(from, -1) });
  return { name: atEnd.name, from: atStart?.percent ?? 0, to: atEnd.percent };
};

const readNext = async (db, { today, currency }) => {
  const [[ready], due] = await Promise.all([
    readList(db, { list: "ready", limit: 1 }),
    readListTotal(db, { list: "due", to: sundayOf(mondayOf(today)), currency }),
  ]);
  return { readyId: ready?.id ?? null, dueCount: due.count };
};

/** A week's outside purchases, and the budget of the month in which it ends or now stands. */
const readSpendingOf = async (db, { today, ...scope }) => {
  const month = monthOf(scope.to < today ? scope.to : today);
  const [elsewhere, { budget }] = await Promise.all([
    readListTotal(db, { list: "elsewhere", ...scope }),
    readSpending(db, { month, currency: scope.currency }),
  ]);
  return { elsewhere, month, budget };
};

/** The rest of a summary, which is drawn after its top. */
export const readWeekRest = async (db, { week, today, currency, pro }) => {
  const days = { from: week, to: sundayOf(week) };
  const [pattern, goal, next, spending, answers, kept] = await Promise.all([
    readWeekPattern(db, { week }),
    readGoalMove(db, days),
    week >= lastWeekOf(today) ? readNext(db, { today, currency }) : null,
    pro ? readSpendingOf(db, { ...days, today, currency }) : null,
    readAnswerCounts(db, days),
    readKeptBy(db, days.to),
  ]);
  const keptByEnd = totalOf(kept, currency);
  return { week, pattern, goal, next, spending, answers, keptByEnd };
};
