import {
  findPatterns,
  isSamePattern,
  patternOfWeek,
  POOL_SIZE,
  strongestFor,
} from "../../rules/patterns";
import { KINDS } from "../../rules/patterns/candidates";
import { sundayOf } from "../../rules/weekly";
import { addDays } from "../../utils/dates";
import { all, one } from "../db/rows";

const LAST_DAY = "9999-12-31";

// Each pool is read newest first through its index, so its cost does not grow with the history.
const POOLS = {
  stashes: `stashedOn AS day, stashedMinute, sourceUrl, categoryId
    FROM items INDEXED BY itemsByStashDay WHERE stashedOn <= ?
    ORDER BY stashedOn DESC, stashedAt DESC`,
  decisions: `decidedOn AS day, state
    FROM items INDEXED BY itemsByDecision WHERE decidedOn <= ?
    ORDER BY decidedOn DESC, decidedAt DESC`,
  answers: `regretOn AS day, regret, answers, decidedEarly, stashedMinute, sourceUrl, categoryId,
      priceMinor, currency
    FROM items INDEXED BY regretsByDay WHERE regretOn <= ?
    ORDER BY regretOn DESC, decidedAt DESC`,
};

/** The pools with these `names`, as they stood at the end of the date `to`. */
export const readPools = async (
  db,
  { names = Object.keys(POOLS), to = LAST_DAY },
) => {
  const readPool = async (name) => [
    name,
    await all(db, `SELECT id, ${POOLS[name]} LIMIT ${POOL_SIZE}`, [to]),
  ];
  return Object.fromEntries(await Promise.all(names.map(readPool)));
};

const find = async (db, scope) => findPatterns(await readPools(db, scope));

const findWarnings = (db) => find(db, { names: ["answers"] });

/** Adds its `category` to a group that is one. */
export const withCategory = async (db, group) =>
  group?.trait === "category"
    ? {
        ...group,
        category: await one(db, "SELECT * FROM categories WHERE id = ?", [
          group.group,
        ]),
      }
    : group;

const withCategories = (db, patterns) =>
  Promise.all(patterns.map((pattern) => withCategory(db, pattern)));

/** Every pattern that holds today, the strongest first. */
export const readPatterns = async (db) =>
  withCategories(db, await find(db, {}));

/** Those that rest on regret answers, for `strongestFor`. */
export const readWarnings = async (db) =>
  withCategories(db, await findWarnings(db));

/** The strongest pattern of regret that fits a stashed `item`, or null. */
export const readStrongestPattern = async (db, { item }) =>
  withCategory(db, strongestFor(await findWarnings(db), item));

/** A summary's pattern, as of its week's end, or null. It `warns` if it still would today. */
export const readWeekPattern = async (db, { week }) => {
  const to = sundayOf(week);
  const [atEnd, atStart] = await Promise.all([
    find(db, { to }),
    find(db, { to: addDays(week, -1) }),
  ]);
  const pattern = patternOfWeek(week, atEnd, atStart);
  if (!pattern) return null;
  const today = KINDS[pattern.kind].warns ? await findWarnings(db) : [];
  return withCategory(db, {
    ...pattern,
    to,
    warns: today.some((other) => isSamePattern(other, pattern)),
  });
};
