import { budgetFor } from "../../rules/budget";
import { summariseSpending } from "../../rules/spending";
import { all, one } from "../db/rows";

const daysOf = (month) => ({ $first: `${month}-01`, $last: `${month}-31` });

const MONTH_ROWS = `
  SELECT iif(state = 'bought', 'spent', 'kept') AS kind, categoryId, currency,
    total(priceMinor) AS minor, count(*) AS count, total(priceMinor IS NULL) AS unpriced
  FROM items INDEXED BY itemsByDecision WHERE decidedOn BETWEEN $first AND $last
  GROUP BY state, categoryId, currency
  UNION ALL
  SELECT 'spent', categoryId, currency, total(amountMinor), count(*), 0
  FROM outsidePurchases WHERE date BETWEEN $first AND $last
  GROUP BY categoryId, currency`;

/** Reads only that month's records. */
export const readSpending = async (db, { month, currency }) => {
  const [rows, budgets] = await Promise.all([
    all(db, MONTH_ROWS, daysOf(month)),
    all(db, "SELECT * FROM budgets"),
  ]);
  return {
    ...summariseSpending(rows, currency, budgetFor(budgets, month)),
    budgetKeys: budgets.map(({ monthKey }) => monthKey),
  };
};

export const readOutsidePurchases = (db, { month, limit, offset }) =>
  all(
    db,
    `SELECT * FROM outsidePurchases WHERE date BETWEEN $first AND $last
     ORDER BY date DESC, rowid DESC LIMIT $limit OFFSET $offset`,
    { ...daysOf(month), $limit: limit, $offset: offset },
  );

export const hasSpendingRecords = async (db) =>
  Boolean(
    await one(
      db,
      "SELECT 1 FROM outsidePurchases UNION ALL SELECT 1 FROM budgets LIMIT 1",
    ),
  );
