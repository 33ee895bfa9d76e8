import { goalOf } from "../../rules/goal";
import { totalOf } from "../../rules/totals";
import { all, one } from "../db/rows";

/** The overview's `goal` (or null) and its `boughtLater` total. */
export const readFates = async (db, settings) => {
  const rows = await all(db, "SELECT *, 0 AS unpriced FROM fateTotals");
  const rowsOf = (fate) => rows.filter((row) => row.fate === fate);
  return {
    goal: goalOf(settings, rowsOf("goal")[0]?.minor ?? 0),
    boughtLater: totalOf(rowsOf("boughtLater"), settings.currency),
  };
};

/** The goal (see `goalOf`) with its progress to the end of the day `to`. Null before it was set. */
export const readGoal = async (db, { to }) => {
  const row = await one(
    db,
    `SELECT goalName, goalMinor, goalCurrency,
       (SELECT total(minor) FROM fateTotals WHERE fate = 'goal') -
       (SELECT total(minor) FROM skipFates WHERE fate = 'goal' AND day > $to) AS keptMinor
     FROM settings WHERE goalSetOn <= $to`,
    { $to: to },
  );
  return row && goalOf(row, row.keptMinor);
};
