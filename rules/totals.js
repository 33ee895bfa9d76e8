import groupBy from "lodash/groupBy";
import sumBy from "lodash/sumBy";

/**
 * Adds up rows of `{ currency, minor, count, unpriced }` without crossing currencies.
 * The lead currency's amount is `minor`, even at zero, and the rest are in `others`.
 */
export const totalOf = (rows, leadCurrency) => {
  const { [leadCurrency]: lead, ...rest } = groupBy(rows, "currency");
  return {
    currency: leadCurrency,
    minor: sumBy(lead, "minor"),
    others: Object.keys(rest)
      .sort()
      .map((currency) => ({ currency, minor: sumBy(rest[currency], "minor") }))
      .filter(({ minor }) => minor > 0),
    count: sumBy(rows, "count"),
    unpriced: sumBy(rows, "unpriced"),
  };
};

export const totalOfItems = (items, leadCurrency) =>
  totalOf(
    items.map(({ currency, priceMinor }) => ({
      currency,
      minor: priceMinor ?? 0,
      count: 1,
      unpriced: priceMinor === null ? 1 : 0,
    })),
    leadCurrency,
  );
