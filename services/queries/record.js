import { MIN_REGRET_ANSWERS } from "../../rules/decision";
import { scoreBand } from "../../rules/worthIt";
import { all, one } from "../db/rows";
import { readSpending } from "./spending";

// How the user's earlier buys turned out.

/** Among buys in a score's band. Null with too few answers to say anything. */
export const readScoreRecord = async (db, { score }) => {
  const { min, max } = scoreBand(score);
  const record = await one(
    db,
    `SELECT count(*) AS answered, total(regret = 'glad') AS glad, total(regret = 'regret') AS regret
     FROM items WHERE regret IS NOT NULL AND worthItScore BETWEEN ? AND ?`,
    [min, max],
  );
  return record.answered >= MIN_REGRET_ANSWERS ? record : null;
};

const readRecentBuys = (db, categoryId) =>
  all(
    db,
    `SELECT id, title, decidedOn FROM items INDEXED BY buysByCategory
     WHERE state = 'bought' AND categoryId = ? ORDER BY decidedAt DESC LIMIT 3`,
    [categoryId],
  );

/** What the worth-it questions recall: the last buys in a category, and `budgetMonth`'s budget. */
export const readQuestionHelp = async (
  db,
  { categoryId, budgetMonth: month, currency },
) => {
  const [recentBuys, spending] = await Promise.all([
    readRecentBuys(db, categoryId),
    month && readSpending(db, { month, currency }),
  ]);
  return { recentBuys, budget: spending?.budget };
};
