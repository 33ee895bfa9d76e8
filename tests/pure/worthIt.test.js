import {
  breakdown,
  costPerUse,
  scoreAnswers,
  scoreBand,
} from "../../rules/worthIt";

const USAGE_POINTS = { daily: 40, weekly: 30, monthly: 15, rarely: 0 };
const BOTH = [true, false];
const ALL_ANSWERS = Object.keys(USAGE_POINTS).flatMap((usage) =>
  BOTH.flatMap((ownAlternative) =>
    BOTH.flatMap((affordable) =>
      BOTH.map((fullPriceStillWant) => ({
        usage,
        ownAlternative,
        affordable,
        fullPriceStillWant,
      })),
    ),
  ),
);

test("all 32 answer sets follow the formula", () => {
  expect(ALL_ANSWERS).toHaveLength(32);
  for (const answers of ALL_ANSWERS) {
    expect(scoreAnswers(answers)).toBe(
      USAGE_POINTS[answers.usage] +
        (answers.ownAlternative ? 0 : 25) +
        (answers.affordable ? 20 : 0) +
        (answers.fullPriceStillWant ? 15 : 0),
    );
  }
  expect(breakdown(ALL_ANSWERS[0]).map(({ max }) => max)).toEqual([
    40, 25, 20, 15,
  ]);
});

test.each([
  null,
  undefined,
  {},
  { ...ALL_ANSWERS[0], affordable: undefined },
  { ...ALL_ANSWERS[0], usage: "yearly" },
])("%j is not scored", (answers) => expect(scoreAnswers(answers)).toBeNull());

test("the bands meet at 40 and 70", () => {
  expect([0, 39, 40, 69, 70, 100].map((score) => scoreBand(score).key)).toEqual(
    "low low middle middle high high".split(" "),
  );
});

test("cost per use covers a year, and needs a price and a regular use", () => {
  expect(costPerUse(36500, "daily")).toBe(100);
  expect(costPerUse(5200, "weekly")).toBe(100);
  expect(costPerUse(1200, "monthly")).toBe(100);
  expect(costPerUse(1200, "rarely")).toBeNull();
  expect(costPerUse(null, "daily")).toBeNull();
});
