import { MIN_REGRET_ANSWERS } from "../decision";
import { chanceOf } from "./fisher";

export const MIN_STASHES = 8;
export const MIN_DECISIONS = 5;
const MIN_GAP_POINTS = 30;
// Someone who looks every week gives chance many tries, so the usual 0.05 would be far too loose.
const MAX_CHANCE = 0.0045;

const isRegret = ({ regret }) => regret === "regret";
const isTwoThirds = ({ count, total }) => 3 * count >= 2 * total;

const isUnlikelyGap = (tally) => {
  const { count, total, otherCount, otherTotal } = tally;
  return (
    Math.min(total, otherTotal) >= MIN_REGRET_ANSWERS &&
    100 * (count * otherTotal - otherCount * total) >=
      MIN_GAP_POINTS * total * otherTotal &&
    chanceOf(tally) <= MAX_CHANCE
  );
};

/**
 * Every kind of pattern, the most telling first. Each looks at one `pool` of items, grouped by
 * each of its `traits`. With an `outcome` it counts that within the group (`count` of `total`)
 * and outside it (`otherCount` of `otherTotal`). Without one it counts the group within the pool.
 * The lowest `rank` is the strongest, and only the strongest of one `topic` is kept. A kind that
 * `warns` is also shown beside an item that it fits, and one that `standsAlone` says nothing of
 * the others.
 */
export const KINDS = {
  compared: {
    pool: "answers",
    traits: [
      "similar",
      "rarely",
      "unaffordable",
      "discounted",
      "early",
      "late",
      "category",
      "band",
    ],
    outcome: isRegret,
    holds: isUnlikelyGap,
    rank: chanceOf,
    warns: true,
  },
  regretted: {
    pool: "answers",
    traits: ["category", "shop"],
    outcome: isRegret,
    holds: (tally) => tally.count >= MIN_REGRET_ANSWERS && isTwoThirds(tally),
    standsAlone: true,
    warns: true,
  },
  when: {
    pool: "stashes",
    traits: ["hours"],
    holds: (tally) => tally.total >= MIN_STASHES && isTwoThirds(tally),
    topic: () => "when",
  },
  glad: {
    pool: "answers",
    traits: ["category", "shop"],
    outcome: ({ regret }) => regret === "glad",
    holds: ({ count, total }) => count >= MIN_REGRET_ANSWERS && count === total,
    standsAlone: true,
  },
  most: {
    pool: "stashes",
    traits: ["shop", "category"],
    holds: ({ count, total }) => total >= MIN_STASHES && 2 * count > total,
    topic: ({ trait }) => `most${trait}`,
  },
  letGo: {
    pool: "decisions",
    traits: ["skipped"],
    holds: ({ count, total }) => total >= MIN_DECISIONS && count > 0,
  },
};
