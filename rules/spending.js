import groupBy from "lodash/groupBy";
import orderBy from "lodash/orderBy";
import { totalOf } from "./totals";

/**
 * A month from its rows, which are `totalOf` rows with a `kind` ("spent" or "kept") and a
 * `categoryId`. `peak` is the largest category amount in the lead currency, which fills a bar.
 */
export const summariseSpending = (rows, currency, budget) => {
  const totalsOf = (group, lead = currency) => {
    const { spent = [], kept = [] } = groupBy(group, "kind");
    return { spent: totalOf(spent, lead), kept: totalOf(kept, lead) };
  };
  const categories = Object.entries(groupBy(rows, "categoryId")).map(
    ([id, group]) => ({ id, ...totalsOf(group) }),
  );
  return {
    ...totalsOf(rows),
    categories: orderBy(
      categories,
      ["spent.minor", "kept.minor"],
      ["desc", "desc"],
    ),
    peak: Math.max(
      1,
      ...categories.flatMap(({ spent, kept }) => [spent.minor, kept.minor]),
    ),
    budget: budget && {
      ...budget,
      spent: totalsOf(rows, budget.currency).spent,
    },
  };
};
