export const DEFAULT_BUDGET = "default";

/** The month's own budget, else the default one, else null. */
export const budgetFor = (budgets, monthKey) =>
  budgets.find((budget) => budget.monthKey === monthKey) ??
  budgets.find((budget) => budget.monthKey === DEFAULT_BUDGET) ??
  null;

/** "under", "near" from 80% up to and including 100%, or "over". Whole numbers keep the edges exact. */
export const budgetLevel = (spentMinor, budgetMinor) => {
  if (spentMinor > budgetMinor) return "over";
  return spentMinor * 5 >= budgetMinor * 4 ? "near" : "under";
};
