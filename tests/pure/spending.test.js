import fc from "fast-check";
import sumBy from "lodash/sumBy";
import { budgetLevel } from "../../rules/budget";
import { dropIndex } from "../../components/lists/dropIndex";
import { summariseSpending } from "../../rules/spending";
import { purchaseSchema } from "../../rules/forms/spending";

test.each([
  [7999, "under"],
  [8000, "near"],
  [10_000, "near"],
  [10_001, "over"],
])("%i of a budget of 10,000 is %s", (spent, level) => {
  expect(budgetLevel(spent, 10_000)).toBe(level);
});

test("categories add up to the month, and a budget counts its own currency", () => {
  const row = fc.record({
    kind: fc.constantFrom("spent", "kept"),
    categoryId: fc.constantFrom("a", "b", "c"),
    currency: fc.constantFrom("USD", "EUR", "JPY"),
    minor: fc.nat(1e9),
  });
  fc.assert(
    fc.property(fc.array(row), (rows) => {
      const sum = (kind, currency) =>
        sumBy(
          rows.filter((one) => one.kind === kind && one.currency === currency),
          "minor",
        );
      const month = summariseSpending(rows, "USD", { currency: "EUR" });
      for (const kind of ["spent", "kept"]) {
        expect(month[kind].minor).toBe(sum(kind, "USD"));
        expect(sumBy(month.categories, `${kind}.minor`)).toBe(sum(kind, "USD"));
      }
      expect(month.budget.spent.minor).toBe(sum("spent", "EUR"));
    }),
    { seed: 7 },
  );
});

test.each([
  ["2027-01-06", true],
  ["2024-02-29", true],
  ["2027-03-01", true],
  ["2027-01-07", false],
  ["2026-02-29", false],
  ["0027-01-02", false],
  ["", false],
])(
  "on 6 January, a purchase saved as 1 March may be dated %j: %s",
  (date, isValid) => {
    const values = { title: "Tea", price: "3", currency: "USD", date };
    expect(
      purchaseSchema("en-US", "2027-01-06", "2027-03-01").isValidSync(values),
    ).toBe(isValid);
  },
);

test.each([
  [1, 0, 1],
  [1, 50, 1],
  [1, 51, 2],
  [1, 131, 3],
  [1, 9000, 3],
  [3, -51, 2],
  [2, -9000, 0],
])("row %i dragged by %i lands at %i", (from, distance, to) => {
  expect(dropIndex([60, 60, 100, 60], from, distance)).toBe(to);
});
