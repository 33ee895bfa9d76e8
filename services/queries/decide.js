import { sundayOf } from "../../rules/weekly";
import { mondayOf } from "../../utils/dates";
import { readItem, readItems, readReady } from "./items";
import { readCategoryRecord } from "./record";
import { readTotals } from "./weekly";

const readKeptInWeek = async (db, { decidedOn }, currency) => {
  const monday = mondayOf(decidedOn);
  const week = { from: monday, to: sundayOf(monday), currency };
  return (await readTotals(db, week)).skipped;
};

/** All that Decide shows, read together so that it changes in one paint. Null for a deleted item. */
export const readDecision = async (db, { id, earlierIds, currency }) => {
  const item = await readItem(db, { id });
  if (!item) return null;
  const [ready, earlier, record, keptInWeek] = await Promise.all([
    readReady(db, { limit: 2 }),
    readItems(db, { ids: earlierIds }),
    item.decidedAt ? null : readCategoryRecord(db, item),
    item.state === "skipped" ? readKeptInWeek(db, item, currency) : null,
  ]);
  return {
    item,
    record,
    keptInWeek,
    nextId: ready.find((other) => other.id !== id)?.id ?? null,
    // An undone item is ready again, so it rejoins the queue.
    handled: earlier.filter(
      (other) => other.id !== id && other.state !== "ready",
    ),
  };
};
