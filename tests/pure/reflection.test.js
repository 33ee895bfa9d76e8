import countBy from "lodash/countBy";
import { createHash } from "node:crypto";
import pools from "../../locales/en/reflection";
import { BUILT_IN_CATEGORIES } from "../../rules/categories";
import { priceBand } from "../../rules/item";
import { pickReflection, reflectionPool } from "../../rules/reflection";

const CLOTHING = { name: "Clothing", builtIn: true };
const priced = (priceMinor, currency = "USD") => ({ priceMinor, currency });

test.each([
  [0, "USD", "low"],
  [4999, "USD", "low"],
  [5000, "USD", "middle"],
  [30000, "USD", "middle"],
  [30001, "USD", "high"],
  [49, "JPY", "low"],
  [300, "JPY", "middle"],
  [301, "JPY", "high"],
  [49999, "KWD", "low"],
  [50000, "KWD", "middle"],
  [null, "USD", null],
])("%s minor units of %s are in band %s", (minor, currency, band) => {
  expect(priceBand(priced(minor, currency))).toBe(band);
});

test("each category has four questions of its own in each band, and none asks why", () => {
  const questions = Object.values(BUILT_IN_CATEGORIES).flatMap((name) =>
    [100, 10000, 90000].flatMap((minor) => {
      const pool = reflectionPool(priced(minor), { name, builtIn: true });
      expect(pool.length).toBeGreaterThanOrEqual(4);
      return pool;
    }),
  );
  expect(new Set(questions).size).toBe(questions.length);
  expect(
    [...questions, ...pools.general].filter((text) =>
      /\bwhy\b|[^?]$/i.test(text),
    ),
  ).toEqual([]);
});

test("no price, or a custom category, uses the general pool", () => {
  expect(reflectionPool(priced(null), CLOTHING)).toEqual(pools.general);
  expect(
    reflectionPool(priced(100), { name: "Clothing", builtIn: false }),
  ).toEqual(pools.general);
});

test.each([100, null])(
  "random ids spread evenly over the pool for price %s",
  (minor) => {
    const ids = Array.from({ length: 16_000 }, (_, seed) =>
      createHash("md5").update(String(seed)).digest("hex"),
    );
    const pick = (id) => pickReflection({ id, ...priced(minor) }, CLOTHING);
    const pool = reflectionPool(priced(minor), CLOTHING);
    const counts = countBy(ids, pick);

    for (const question of pool) {
      expect(
        Math.abs((counts[question] * pool.length) / ids.length - 1),
      ).toBeLessThan(0.1);
    }
    expect(countBy(ids, pick)).toEqual(counts);
  },
);
