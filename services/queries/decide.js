import { budgetAfterBuying, leaningOf } from "../../rules/decisionFacts";
import { monthOf } from "../../utils/dates";
import { one } from "../db/rows";
import { readItem, readItems } from "./items";
import { readStrongestPattern } from "./patterns";
import { readSpending } from "./spending";

const ITEM_IN_QUEUE = `SELECT *,
  (SELECT id FROM items WHERE state = 'ready' AND id != $id ORDER BY dueAt, rowid LIMIT 1) AS nextId,
  (SELECT minor FROM skipFates WHERE itemId = $id AND fate = 'goal') AS forGoalMinor
  FROM items WHERE id = $id`;

/**
 * The item with its place in a run through the queue, or null if it was deleted. `earlier` maps
 * the run's items to the state that each was left in.
 */
export const readDecision = async (db, { id, earlier }) => {
  const ids = Object.keys(earlier).filter((other) => other !== id);
  const [row, others] = await Promise.all([
    one(db, ITEM_IN_QUEUE, { $id: id }),
    ids.length > 0 ? readItems(db, { ids }) : [],
  ]);
  if (!row) return null;
  const { nextId, forGoalMinor, ...item } = row;
  return {
    item,
    nextId,
    forGoalMinor: forGoalMinor ?? 0,
    // An undone decision no longer belongs to the run.
    handled: others.filter(
      (other) => other.decidedAt || other.state === earlier[other.id],
    ),
  };
};

/** The skip that the item was linked to or, failing that, the latest one of the same page. */
const readEarlierSkip = (db, { linkedToId, sourceKey }) =>
  (linkedToId || sourceKey) &&
  one(
    db,
    `SELECT id, decidedOn, priceMinor, currency, id IS $linkedToId AS isLinked FROM items
     WHERE (id = $linkedToId OR sourceKey = $sourceKey) AND +state = 'skipped'
     ORDER BY isLinked DESC, decidedAt DESC LIMIT 1`,
    { $linkedToId: linkedToId, $sourceKey: sourceKey },
  );

const readAnswers = (db, { categoryId }) =>
  one(
    db,
    `SELECT count(*) AS answered, total(regret = 'glad') AS glad, total(regret = 'regret') AS regret
     FROM items WHERE regret IS NOT NULL AND categoryId = ?`,
    [categoryId],
  );

/** What the user's own records say about buying the item today. Null once it is gone or decided. */
export const readFacts = async (db, { id, pro, today }) => {
  const item = await readItem(db, { id });
  if (!item || item.decidedAt) return null;
  const month = { month: monthOf(today), currency: item.currency };
  const [spending, earlierSkip, answers, pattern] = await Promise.all([
    pro ? readSpending(db, month) : null,
    readEarlierSkip(db, item),
    readAnswers(db, item),
    readStrongestPattern(db, { item }),
  ]);
  return {
    budget: budgetAfterBuying(item, spending?.budget),
    earlierSkip,
    record: leaningOf(answers),
    pattern,
  };
};
