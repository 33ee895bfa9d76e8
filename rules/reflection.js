import { addDays, localDay } from "../utils/dates";
import { t } from "../utils/i18n";
import { categoryKey } from "./categories";
import { isActive, MAX_NOTE_LENGTH, priceBand } from "./item";

export const reflectionPool = (item, category) => {
  const key = categoryKey(category);
  const band = priceBand(item);
  return t(key && band ? `reflection.${key}.${band}` : "reflection.general");
};

const HASH_PRIME = 1_000_003;
const hash = (text) =>
  Array.from(text).reduce(
    (sum, character) => (sum * 131 + character.charCodeAt(0)) % HASH_PRIME,
    0,
  );

/** The same item id always gets the same question from its pool. */
export const pickReflection = (item, category) => {
  const pool = reflectionPool(item, category);
  return pool[hash(item.id) % pool.length];
};

/** A note or a decision answers the question it was made under, so that question stays. */
export const needsNewReflection = (before, after) =>
  isActive(before) &&
  !after.reflectionNote &&
  (before.categoryId !== after.categoryId ||
    priceBand(before) !== priceBand(after));

/** Typed text as it is stored, or null when blank. SQLite on web would cut it off at a NUL. */
export const toNote = (typed) => {
  const note = Array.from(typed.replaceAll("\0", ""))
    .slice(0, MAX_NOTE_LENGTH)
    .join("");
  return note.trim() ? note : null;
};

const DAWN_HOUR = 5;
const PARTS_OF_DAY = [
  { part: "night", until: DAWN_HOUR },
  { part: "morning", until: 12 },
  { part: "afternoon", until: 17 },
  { part: "evening", until: 21 },
  { part: "night", until: 24 },
];

/** An instant as people recall it, `{ day, part }`: 1 AM on Thursday is Wednesday night. */
export const recalledTime = (instant) => {
  const date = new Date(instant);
  const hour = date.getHours();
  return {
    day: addDays(localDay(date), hour < DAWN_HOUR ? -1 : 0),
    part: PARTS_OF_DAY.find(({ until }) => hour < until).part,
  };
};
