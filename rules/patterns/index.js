import countBy from "lodash/countBy";
import max from "lodash/max";
import sortBy from "lodash/sortBy";
import uniqBy from "lodash/uniqBy";
import { DAY_MS } from "../../utils/dates";
import { MIN_REGRET_ANSWERS } from "../decision";
import { KINDS } from "./candidates";
import { hourOf, TRAITS } from "./traits";

// `pools` holds the latest items of each sort, as `{ stashes, decisions, answers }`. Each item's
// `day` is the date on which it joined that pool.

/** Habits change, so patterns count only this many of the latest stashes, decisions or answers. */
export const POOL_SIZE = 100;

/** The items in a pattern's group and outside it. */
export const sidesOf = ({ kind, trait, group }, pools) => {
  const sides = { inside: [], outside: [] };
  for (const item of pools[KINDS[kind].pool] ?? []) {
    const has = TRAITS[trait].has(item, group);
    if (has !== null) sides[has ? "inside" : "outside"].push(item);
  }
  return sides;
};

/** A pattern's counts, whether or not it holds. */
export const tally = ({ kind, trait, group }, pools) => {
  const { outcome, pool } = KINDS[kind];
  const { inside, outside } = sidesOf({ kind, trait, group }, pools);
  const counted = outcome ? inside.filter(outcome) : inside;
  return {
    kind,
    trait,
    group,
    count: counted.length,
    total: inside.length + (outcome ? 0 : outside.length),
    ...(outcome && {
      otherCount: outside.filter(outcome).length,
      otherTotal: outside.length,
    }),
    ...(trait === "hours" && {
      byHour: countBy([...inside, ...outside], hourOf),
    }),
    addedOn: max(counted.map(({ day }) => day)),
    isPoolFull: pools[pool]?.length === POOL_SIZE,
  };
};

// Not even a count of stashes names a category that has too few answers.
const mayBeNamed = ({ trait, group }, { answers = [] }) =>
  trait !== "category" ||
  answers.filter(({ categoryId }) => categoryId === group).length >=
    MIN_REGRET_ANSWERS;

const topicOf = (pattern) =>
  KINDS[pattern.kind].topic?.(pattern) ?? pattern.trait + pattern.group;

/** Every pattern that holds, the strongest first. */
export const findPatterns = (pools) =>
  uniqBy(
    Object.entries(KINDS).flatMap(([kind, { pool, traits, holds, rank }]) =>
      sortBy(
        traits
          .flatMap((trait) =>
            TRAITS[trait]
              .groups(pools[pool] ?? [])
              .map((group) => tally({ kind, trait, group }, pools)),
          )
          .filter((pattern) => holds(pattern) && mayBeNamed(pattern, pools)),
        rank ?? (({ count }) => -count),
      ),
    ),
    topicOf,
  );

export const isSamePattern = (one, other) =>
  one.kind === other.kind && topicOf(one) === topicOf(other);

/** The strongest pattern of regret that an item, saved or not, falls under. */
export const strongestFor = (patterns, item) =>
  patterns.find(
    ({ kind, trait, group }) =>
      KINDS[kind].warns && TRAITS[trait].has(item, group),
  ) ?? null;

/**
 * The one pattern for a week's summary: a new one, else one that the week added to, else any.
 * Old ones take turns, so that a run of summaries doesn't repeat itself.
 */
export const patternOfWeek = (week, atEnd, atStart) => {
  const fresh = atEnd.find(
    (pattern) => !atStart.some((old) => isSamePattern(old, pattern)),
  );
  if (fresh) return { ...fresh, isNew: true };
  const addedTo = atEnd.filter(({ addedOn }) => addedOn >= week);
  const choices = addedTo.length > 0 ? addedTo : atEnd;
  const turn = Math.floor(Date.parse(week) / (7 * DAY_MS));
  return choices[turn % choices.length] ?? null;
};

/** The `{ trait, group }` that a link names, or null unless it is a group of one of `traits`. */
export const groupFromLink = ({ trait, group }, traits) =>
  traits.includes(trait) &&
  typeof group === "string" &&
  TRAITS[trait].isGroup(group)
    ? { trait, group }
    : null;

/** The same with a `kind`, or null when there is no such candidate. */
export const patternFromLink = ({ kind, ...params }) => {
  const group =
    Object.keys(KINDS).includes(kind) &&
    groupFromLink(params, KINDS[kind].traits);
  return group ? { kind, ...group } : null;
};
