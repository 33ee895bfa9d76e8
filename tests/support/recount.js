// What the rulings say of links, marks and the goal, counted plainly from a list of items.
import groupBy from "lodash/groupBy";
import sortBy from "lodash/sortBy";

const earlier = (items, item) => {
  const link = items.find(({ id }) => id === item.linkedToId);
  return link ? [link, ...earlier(items, link)] : [];
};

export const isBoughtLater = (items, skip) =>
  skip.state === "skipped" &&
  (Boolean(skip.markedAt) ||
    items.some(
      (item) => item.state === "bought" && earlier(items, item).includes(skip),
    ));

/** Each chain counts by its first priced skip since the goal was set and the thing last bought. */
export const skipsForGoal = (items, { currency, setAt }) =>
  Object.values(
    groupBy(items, (item) => (earlier(items, item).at(-1) ?? item).id),
  )
    .map((chain) => {
      const buys = chain.map((item) =>
        item.state === "bought" ? item.decidedAt : item.markedAt,
      );
      return sortBy(chain, ["decidedAt", "id"]).find(
        (item) =>
          item.state === "skipped" &&
          item.priceMinor > 0 &&
          item.currency === currency &&
          item.decidedAt >= setAt &&
          buys.every((at) => !at || at < item.decidedAt),
      );
    })
    .filter((skip) => skip && !isBoughtLater(items, skip));
