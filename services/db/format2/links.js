// What became of skips. `skipFates` lists those that were bought later and those that count
// toward the goal, and `fateTotals` sums them, so that neither costs more with a long history.

/** Names `chain`: the items of `seed` and all that links join to them. UNION ends any loop. */
const withChain = (seed) => `WITH RECURSIVE chain(id) AS (${seed}
  UNION SELECT linkedToId FROM chain CROSS JOIN items USING (id)
  UNION SELECT items.id FROM chain CROSS JOIN items ON linkedToId = chain.id)`;
const MEMBERS = "chain CROSS JOIN items USING (id)";

/** Names `later`: the item `id` and every wait that followed from it. */
export const withLater = (id) => `WITH RECURSIVE later(id) AS (SELECT ${id}
  UNION SELECT items.id FROM later CROSS JOIN items ON linkedToId = later.id)`;

const IS_BOUGHT_LATER = `skip.boughtLaterAt IS NOT NULL OR EXISTS (${withLater("skip.id")}
  SELECT 1 FROM later CROSS JOIN items USING (id) WHERE state = 'bought')`;

// A chain counts once, by its first skip, so later ones never rewrite an earlier week.
// Skips from before the thing was last bought kept nothing.
const IS_FOR_GOAL = `skip.id = (${withChain("SELECT skip.id")}
  SELECT items.id FROM ${MEMBERS} CROSS JOIN settings
  WHERE state = 'skipped' AND priceMinor > 0 AND items.currency = goalCurrency
    AND decidedAt >= goalSetAt AND decidedAt > (
      SELECT max(coalesce(iif(state = 'bought', decidedAt, boughtLaterAt), '')) FROM ${MEMBERS})
  ORDER BY decidedAt, items.id LIMIT 1)`;

const recordFates = (where) => `
  INSERT INTO skipFates SELECT * FROM (
    SELECT id, decidedOn, currency, coalesce(priceMinor, 0),
      CASE WHEN ${IS_BOUGHT_LATER} THEN 'boughtLater' WHEN ${IS_FOR_GOAL} THEN 'goal' END AS fate
    FROM items AS skip WHERE +state = 'skipped' AND ${where})
  WHERE fate IS NOT NULL;`;

const reviseChain = (...ids) => {
  const chain = `(${withChain(`VALUES ${ids.map((id) => `(${id})`)}`)} SELECT id FROM chain)`;
  return `DELETE FROM skipFates WHERE itemId IN ${chain}; ${recordFates(`id IN ${chain}`)}`;
};

/** False for most items, which then pay nothing for the triggers. */
const matters = (
  row,
) => `(${row}.linkedToId IS NOT NULL OR ${row}.boughtLaterAt IS NOT NULL
  OR EXISTS (SELECT 1 FROM items WHERE linkedToId = ${row}.id)
  OR ${row}.decidedAt >= (SELECT goalSetAt FROM settings))`;

const tally = (row, sign) => `
  INSERT INTO fateTotals VALUES (${row}.fate, ${row}.currency, ${sign}${row}.minor, ${sign}1)
  ON CONFLICT DO UPDATE SET minor = minor + excluded.minor, count = count + excluded.count;`;

const closeGap = (table) => `
  UPDATE ${table} SET linkedToId = nullif(old.linkedToId, id) WHERE linkedToId = old.id;`;

const create = `
CREATE INDEX itemsByEarlierSkip ON items (linkedToId) WHERE linkedToId IS NOT NULL;
CREATE INDEX draftsByEarlierSkip ON drafts (linkedToId) WHERE linkedToId IS NOT NULL;

CREATE TABLE skipFates (
  itemId TEXT PRIMARY KEY,
  day TEXT NOT NULL,
  currency TEXT NOT NULL,
  minor INTEGER NOT NULL,
  fate TEXT NOT NULL
) STRICT, WITHOUT ROWID;
CREATE INDEX fatesByDay ON skipFates (fate, day, minor);
CREATE TABLE fateTotals (
  fate TEXT NOT NULL,
  currency TEXT NOT NULL,
  minor INTEGER NOT NULL,
  count INTEGER NOT NULL,
  PRIMARY KEY (fate, currency)
) STRICT, WITHOUT ROWID;
CREATE TRIGGER fateAdded AFTER INSERT ON skipFates BEGIN ${tally("new", "+")} END;
CREATE TRIGGER fateRemoved AFTER DELETE ON skipFates BEGIN
  ${tally("old", "-")}
  DELETE FROM fateTotals WHERE count = 0;
END;

CREATE TRIGGER chainGrown AFTER INSERT ON items WHEN ${matters("new")}
  BEGIN ${reviseChain("new.id")} END;
CREATE TRIGGER chainChanged
  AFTER UPDATE OF decidedAt, priceMinor, currency, linkedToId, boughtLaterAt ON items
  WHEN ${matters("old")} OR ${matters("new")}
  BEGIN ${reviseChain("new.id", "old.linkedToId")} END;
CREATE TRIGGER chainShortened AFTER DELETE ON items BEGIN
  DELETE FROM skipFates WHERE itemId = old.id;
  ${closeGap("items")}
  ${closeGap("drafts")}
END;
CREATE TRIGGER chainLostFollower AFTER DELETE ON items WHEN old.linkedToId IS NOT NULL
  BEGIN ${reviseChain("old.linkedToId")} END;

CREATE TRIGGER goalChanged AFTER UPDATE OF goalCurrency, goalSetAt ON settings
  WHEN new.goalCurrency IS NOT old.goalCurrency OR new.goalSetAt IS NOT old.goalSetAt
BEGIN
  DELETE FROM skipFates WHERE fate = 'goal';
  ${recordFates(
    // Two days cover any change of time zone since.
    "decidedOn >= date(new.goalSetAt, '-2 days') AND id NOT IN (SELECT itemId FROM skipFates)",
  )}
END;
`;

const refill = `
DELETE FROM skipFates;
${recordFates(matters("skip"))}
DELETE FROM fateTotals;
INSERT INTO fateTotals SELECT fate, currency, sum(minor), count(*) FROM skipFates GROUP BY 1, 2;
`;

export default { create, refill };
