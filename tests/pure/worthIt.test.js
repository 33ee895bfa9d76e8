import {
  breakdown,
  changedAnswers,
  costPerUse,
  scoreAnswers,
  scoreBand,
  strongestDoubt,
} from "../../rules/worthIt";
import { ALL_ANSWERS } from "../support/answers";

const USAGE_POINTS = { daily: 40, weekly: 30, monthly: 15, rarely: 0 };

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

test("the strongest doubt follows one order in all 32 sets", () => {
  for (const answers of ALL_ANSWERS) {
    expect(strongestDoubt(answers)).toBe(
      (!answers.affordable && "affordable") ||
        (answers.ownAlternative && "ownAlternative") ||
        (answers.usage === "rarely" && "usage") ||
        (!answers.fullPriceStillWant && "fullPriceStillWant") ||
        null,
    );
  }
  expect(strongestDoubt(null)).toBeNull();
});

test("any two different sets differ in some answer, whatever they score", () => {
  for (const firstAnswers of ALL_ANSWERS) {
    for (const answers of ALL_ANSWERS) {
      const changed = changedAnswers({ firstAnswers, answers });
      expect(changed.length === 0).toBe(firstAnswers === answers);
    }
    expect(
      changedAnswers({ firstAnswers: null, answers: firstAnswers }),
    ).toEqual([]);
  }
});

test("cost per use covers a year, and needs a price, a lasting thing and no doubt", () => {
  const cost = (priceMinor, given, category = "home") =>
    costPerUse(
      {
        priceMinor,
        answers: {
          usage: "daily",
          ownAlternative: false,
          affordable: true,
          fullPriceStillWant: true,
          ...given,
        },
      },
      category,
    );
  expect(cost(36500)).toBe(100);
  expect(cost(5200, { usage: "weekly" })).toBe(100);
  expect(cost(1200, { usage: "monthly" })).toBe(100);
  expect(cost(1200, { usage: "rarely" })).toBeNull();
  expect(cost(1200, { affordable: false })).toBeNull();
  expect(cost(null)).toBeNull();
  for (const category of ["food", "other", null])
    expect(cost(1200, {}, category)).toBeNull();
});
