import { goalOf } from "../../rules/goal";
import { one } from "../db/rows";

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
