import { t } from "../utils/i18n";
import { categoryKey } from "./categories";
import { priceBand } from "./item";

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

/** A written note answers the question it was written under, so that question stays. */
export const needsNewReflection = (before, after) =>
  !after.reflectionNote &&
  (before.categoryId !== after.categoryId ||
    priceBand(before) !== priceBand(after));
