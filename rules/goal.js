/** A whole percentage, which is 100 only once the amount is reached. */
export const goalPercent = (keptMinor, amountMinor) =>
  keptMinor >= amountMinor
    ? 100
    : Math.min(99, Math.round((keptMinor / amountMinor) * 100));

/** The goal in `settings`, given what was kept toward it. Null when there is none. */
export const goalOf = ({ goalName, goalMinor, goalCurrency }, keptMinor) =>
  goalMinor
    ? {
        name: goalName,
        amountMinor: goalMinor,
        currency: goalCurrency,
        keptMinor,
        percent: goalPercent(keptMinor, goalMinor),
        isReached: keptMinor >= goalMinor,
      }
    : null;

/** How many times the price holds an amount. Null when either is missing, or across currencies. */
const priceOver = ({ priceMinor, currency }, minor, itsCurrency) =>
  priceMinor > 0 && currency === itsCurrency ? priceMinor / minor : null;

/** The item's price as a whole percentage of the goal, or null. */
export const goalShare = (item, { goalMinor, goalCurrency }) => {
  const share = priceOver(item, goalMinor, goalCurrency);
  return share && Math.round(share * 100);
};

/** The work that the item's price stands for, as `{ unit, count }`, or null. */
export const workTime = (item, { payMinor, payCurrency }) => {
  const hours = priceOver(item, payMinor, payCurrency);
  if (hours === null) return null;
  const minutes = Math.max(1, Math.round(hours * 60));
  // Whole hours would be a third out between one and two.
  return minutes < 90 && minutes !== 60
    ? { unit: "minutes", count: minutes }
    : { unit: "hours", count: Math.round(hours) };
};
