import { MIN_REGRET_ANSWERS } from "../../rules/decision";
import { scoreBand } from "../../rules/worthIt";
import { all, one } from "../db/rows";

// How the user's earlier buys turned out.

const gladShare = async (db, where, values) => {
  const share = await one(
    db,
    `SELECT count(*) AS answered, total(regret = 'glad') AS glad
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

export const readRecentBuys = (db, { categoryId }) =>
  all(
    db,
    `SELECT id, title, decidedOn FROM items INDEXED BY buysByCategory
     WHERE state = 'bought' AND categoryId = ? ORDER BY decidedAt DESC LIMIT 3`,
    [categoryId],
  );
