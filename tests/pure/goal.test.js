import fc from "fast-check";
import { goalPercent, goalShare, workTime } from "../../rules/goal";

const SETTINGS = {
  goalMinor: 120_000,
  goalCurrency: "USD",
  payMinor: 2200,
  payCurrency: "USD",
};
const usd = (priceMinor) => ({ priceMinor, currency: "USD" });

test("a goal reads 100% exactly when it is reached, and never falls as more is kept", () => {
  const amount = fc.integer({ min: 1, max: 5000 });
  fc.assert(
    fc.property(amount, amount, (kept, goal) => {
      expect(goalPercent(kept, goal) === 100).toBe(kept >= goal);
      expect(goalPercent(kept + 1, goal)).toBeGreaterThanOrEqual(
        goalPercent(kept, goal),
      );
    }),
    { seed: 16 },
  );
  expect(goalPercent(119_999, 120_000)).toBe(99);
});

test.each([
  [1, "minutes", 1, 0],
  [2200, "hours", 1, 2],
  [2900, "minutes", 79, 2],
  [34900, "hours", 16, 29],
  [240_000, "hours", 109, 200],
])(
  "%d is %s: %d of work, and %d%% of the goal",
  (price, unit, count, share) => {
    expect(workTime(usd(price), SETTINGS)).toEqual({ unit, count });
    expect(goalShare(usd(price), SETTINGS)).toBe(share);
  },
);

test.each([
  [usd(null), SETTINGS],
  [usd(0), SETTINGS],
  [{ priceMinor: 4500, currency: "EUR" }, SETTINGS],
  [usd(4500), { goalCurrency: null, payCurrency: null }],
])("%j has no hours and no share with %j", (item, settings) => {
  expect(workTime(item, settings)).toBeNull();
  expect(goalShare(item, settings)).toBeNull();
});
