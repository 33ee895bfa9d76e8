import { MIN_REGRET_ANSWERS } from "../../rules/decision";
import { scoreBand } from "../../rules/worthIt";
import { all, one } from "../db/rows";
import { readSpending } from "./spending";

// How the user's earlier buys turned out.

const gladShare = async (db, where, values) => {
  const share = await one(
    db,
    `SELECT count(*) AS answered, total(regret = 'glad') AS glad,
       total(regret = 'regret') AS regret
     FROM items WHERE regret IS NOT NULL AND ${where}`,
    values,
  );
  return share.answered >= MIN_REGRET_ANSWERS ? share : null;
};

export const readCategoryRecord = (db, { categoryId }) =>
  gladShare(db, "categoryId = ?", [categoryId]);

export const readScoreRecord = (db, { score }) => {
  const { min, max } = scoreBand(score);
  return gladShare(db, "worthItScore BETWEEN ? AND ?", [min, max]);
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
