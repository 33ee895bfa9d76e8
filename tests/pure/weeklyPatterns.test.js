import range from "lodash/range";
import {
  findPatterns,
  patternOfWeek,
  strongestFor,
} from "../../rules/patterns";
import { chanceOf } from "../../rules/patterns/fisher";
import { addWeeks } from "../../rules/weekly";

const many = (count, item) => Array(count).fill(item);
const found = (pools) =>
  findPatterns(pools).map(({ kind, group }) => `${kind} ${group}`);

test.each([
  // Fisher's lady tasting tea, with four cups right and with three.
  [[4, 4, 0, 4], 1 / 70],
  [[3, 4, 1, 4], 17 / 70],
  [[0, 5, 3, 5], 1],
])(
  "the chance of %p is %p",
  ([count, total, otherCount, otherTotal], chance) => {
    expect(chanceOf({ count, total, otherCount, otherTotal })).toBeCloseTo(
      chance,
      12,
    );
  },
);

describe("each pattern's minimum", () => {
  const night = { stashedMinute: 1320 };
  const noon = { stashedMinute: 720 };
  const shop = { sourceUrl: "https://m.shop.example/a" };
  const skip = { state: "skipped" };
  const answers = (count, regret, categoryId = "a") =>
    many(count, { regret, categoryId });

  test.each([
    [{ stashes: many(7, night) }, []],
    [{ stashes: many(8, night) }, ["when 22"]],
    [{ stashes: [...many(6, night), ...many(3, noon)] }, ["when 22"]],
    [{ stashes: [...many(5, night), ...many(3, noon)] }, []],
    [
      { stashes: [...many(4, night), ...many(4, { stashedMinute: 1200 })] },
      ["when 19"],
    ],
    [{ stashes: [...many(4, shop), ...many(4, {})] }, []],
    [{ stashes: [...many(5, shop), ...many(3, {})] }, ["most shop.example"]],
    [
      { stashes: many(8, { categoryId: "a" }), answers: answers(2, "unsure") },
      [],
    ],
    [
      { stashes: many(8, { categoryId: "a" }), answers: answers(3, "unsure") },
      ["most a"],
    ],
    [{ decisions: many(4, skip) }, []],
    [{ decisions: many(5, skip) }, ["letGo yes"]],
    [{ decisions: many(5, { state: "bought" }) }, []],
    [{ answers: [...answers(2, "regret"), ...answers(1, "glad")] }, []],
    [
      { answers: [...answers(3, "regret"), ...answers(1, "glad")] },
      ["regretted a"],
    ],
    [{ answers: answers(2, "glad") }, []],
    [{ answers: answers(3, "glad") }, ["glad a"]],
    [{ answers: [...answers(2, "regret"), ...answers(60, "unsure", "b")] }, []],
    [
      { answers: [...answers(60, "regret"), ...answers(2, "unsure", "b")] },
      ["regretted a"],
    ],
    [
      { answers: [...answers(3, "regret"), ...answers(9, "unsure", "b")] },
      ["regretted a"],
    ],
    [
      { answers: [...answers(3, "regret"), ...answers(10, "unsure", "b")] },
      ["compared a"],
    ],
    [
      {
        answers: [
          ...answers(14, "regret"),
          ...answers(36, "unsure"),
          ...answers(50, "unsure", "b"),
        ],
      },
      [],
    ],
    [
      {
        answers: [
          ...answers(15, "regret"),
          ...answers(35, "unsure"),
          ...answers(50, "unsure", "b"),
        ],
      },
      ["compared a"],
    ],
  ])("case %#", (pools, patterns) => {
    expect(found(pools)).toEqual(patterns);
  });
});

test("an item gets the strongest pattern of regret that fits it, and never a glad one", () => {
  const patterns = findPatterns({
    answers: [
      ...many(5, { regret: "regret", categoryId: "a", decidedEarly: true }),
      ...many(3, { regret: "regret", categoryId: "b", decidedEarly: true }),
      ...many(12, { regret: "glad", categoryId: "c" }),
    ],
  });
  const traitFor = (item) => strongestFor(patterns, item)?.trait;
  expect(traitFor({ categoryId: "a", state: "waiting" })).toBe("early");
  expect(traitFor({ categoryId: "a", state: "ready" })).toBe("category");
  expect(traitFor({ categoryId: "c" })).toBeUndefined();
});

test("a week takes a new pattern, else one that it added to, and old ones take turns", () => {
  const WEEK = "2027-01-04";
  const [a, b, c] = ["a", "b", "c"].map((group) => ({
    kind: "glad",
    trait: "category",
    group,
    addedOn: "2026-01-01",
  }));
  const added = { ...b, addedOn: WEEK };
  expect(patternOfWeek(WEEK, [a, added, c], [a, b])).toEqual({
    ...c,
    isNew: true,
  });
  expect(patternOfWeek(WEEK, [a, added, c], [a, b, c])).toBe(added);
  const turns = range(3).map((count) =>
    patternOfWeek(addWeeks(WEEK, count), [a, b, c], [a, b, c]),
  );
  expect(new Set(turns).size).toBe(3);
  expect(patternOfWeek(WEEK, [], [a])).toBeNull();
});
