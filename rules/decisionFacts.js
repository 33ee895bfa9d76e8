import { budgetLevel } from "./budget";
import { MIN_REGRET_ANSWERS } from "./decision";

// What Decide may say about an item. Each rule gives null when it has nothing to say.

export const MAX_FACTS = 3;

/**
 * Where buying would leave the month's budget: a `level` of `budgetLevel`, or "furtherOver", and
 * how far from the budget that is.
 */
export const budgetAfterBuying = ({ priceMinor, currency }, budget) => {
  if (!priceMinor || budget?.currency !== currency) return null;
  const { amountMinor, spent } = budget;
  const afterMinor = spent.minor + priceMinor;
  return {
    level:
      spent.minor > amountMinor
        ? "furtherOver"
        : budgetLevel(afterMinor, amountMinor),
    minor: Math.abs(amountMinor - afterMinor),
  };
};

/** The commoner of "regret" and "glad" among a category's answers, with its count. */
export const leaningOf = ({ answered, glad, regret }) => {
  if (answered < MIN_REGRET_ANSWERS || glad + regret === 0) return null;
  const answer = regret >= glad ? "regret" : "glad";
  return { answer, count: Math.max(regret, glad), answered };
};
