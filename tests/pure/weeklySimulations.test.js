// Seeded users, to show that comparisons are rarely chance and that real ones are found.
import range from "lodash/range";
import { findPatterns } from "../../rules/patterns";
import { TRAITS } from "../../rules/patterns/traits";

const USERS = 500;

const createRandom = (seed) => {
  let state = seed;
  return () => (state = (state * 48271) % 2147483647) / 2147483647;
};

const CATEGORIES = ["clothing", "electronics", "home", "food", "hobbies", "x"];

const randomBuy = (random) => {
  const pick = (values) => values[Math.floor(random() * values.length)];
  return {
    state: "bought",
    categoryId: pick(CATEGORIES),
    currency: "USD",
    priceMinor: pick([2000, 3000, 9000, 12_000, 40_000]),
    stashedMinute: Math.floor(random() * 1440),
    decidedEarly: random() < 0.3,
    answers: {
      usage: pick(["daily", "weekly", "monthly", "rarely"]),
      ownAlternative: random() < 0.5,
      affordable: random() < 0.7,
      fullPriceStillWant: random() < 0.5,
    },
  };
};

const answer = (buy, regretRate, random) => ({
  ...buy,
  regret: random() < regretRate ? "regret" : random() < 0.8 ? "glad" : "unsure",
});

const comparisons = (answers) =>
  findPatterns({ answers }).filter(({ kind }) => kind === "compared");

const shareOfUsers = (isShown) => range(USERS).filter(isShown).length / USERS;

test.each(process.env.FULL_TESTS ? [0.15, 0.35, 0.5] : [0.5])(
  "with no pattern and a regret rate of %p, at most 15%% ever see a comparison by 60 answers",
  (rate) => {
    const random = createRandom(17);
    const share = shareOfUsers(() => {
      const answers = range(60).map(() =>
        answer(randomBuy(random), rate, random),
      );
      // They look after every answer.
      return range(6, 61).some(
        (count) => comparisons(answers.slice(0, count)).length > 0,
      );
    });
    expect(share).toBeLessThanOrEqual(0.15);
  },
);

test.each([
  ["similar", "yes"],
  ["rarely", "yes"],
  ["unaffordable", "yes"],
  ["discounted", "yes"],
  ["early", "yes"],
  ["late", "yes"],
  ["category", "home"],
  ["band", "USD-high"],
])(
  "a pattern planted in %s is found in 80%% with 40 answers",
  (trait, group) => {
    const random = createRandom(17);
    const buyOn = (side) => {
      const buy = randomBuy(random);
      return TRAITS[trait].has(buy, group) === side ? buy : buyOn(side);
    };
    const share = shareOfUsers(() => {
      const answers = range(40).map(() => {
        const isInGroup = random() < 0.4;
        return answer(buyOn(isInGroup), isInGroup ? 0.75 : 0.15, random);
      });
      return comparisons(answers).some(
        (found) => found.trait === trait && found.group === group,
      );
    });
    expect(share).toBeGreaterThanOrEqual(0.8);
  },
);
