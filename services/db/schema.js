const bool = (name) => `${name} INTEGER NOT NULL CHECK (${name} IN (0, 1))`;
const CURRENCY =
  "currency TEXT NOT NULL CHECK (currency GLOB '[A-Z][A-Z][A-Z]')";
const TITLE = "title TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 120)";
const NAME = "name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 40)";
const WAIT = "cooldownMinutes INTEGER NOT NULL CHECK (cooldownMinutes > 0)";
const CATEGORY = "categoryId TEXT NOT NULL REFERENCES categories";

const PURCHASE = `
  id TEXT PRIMARY KEY,
  ${TITLE},
  priceMinor INTEGER CHECK (priceMinor >= 0),
  ${CURRENCY},
  imageUri TEXT,
  sourceUrl TEXT,
  ${CATEGORY},
  listId TEXT REFERENCES lists,
  ${WAIT}`;

const SUMS = `
  currency TEXT NOT NULL,
  minor INTEGER NOT NULL,
  count INTEGER NOT NULL,
  unpriced INTEGER NOT NULL`;

const addTo = (table, key, row, sign, when = "true") => `
  INSERT INTO ${table} SELECT ${key}, ${row}.currency,
    ${sign}coalesce(${row}.priceMinor, 0), ${sign}1, ${sign}(${row}.priceMinor IS NULL)
  WHERE ${when}
  ON CONFLICT DO UPDATE SET minor = minor + excluded.minor,
    count = count + excluded.count, unpriced = unpriced + excluded.unpriced;`;

const tally = (row, sign) => `
  ${addTo("totals", `${row}.state`, row, sign)}
  ${addTo("dayTotals", `${row}.stashedOn, 'stashed'`, row, sign)}
  ${addTo("dayTotals", `${row}.decidedOn, ${row}.state`, row, sign, `${row}.decidedOn IS NOT NULL`)}`;

const UNTALLY = `${tally("old", "-")}
  DELETE FROM dayTotals WHERE day IN (old.stashedOn, old.decidedOn) AND count = 0;`;

const LOOSEN_PHOTO = `
  WHEN old.imageUri IS NOT NULL BEGIN
    INSERT INTO loosePhotos VALUES (old.imageUri) ON CONFLICT DO NOTHING;
  END;`;

const photoTracking = (table) => `
  CREATE INDEX ${table}ByPhoto ON ${table} (imageUri) WHERE imageUri IS NOT NULL;
  CREATE TRIGGER ${table}PhotoDeleted AFTER DELETE ON ${table} ${LOOSEN_PHOTO}
  CREATE TRIGGER ${table}PhotoChanged AFTER UPDATE OF imageUri ON ${table} ${LOOSEN_PHOTO}`;

/** Format 1. Released databases were made from this text, so change it only by a new migration. */
export const FIRST_SCHEMA = `
CREATE TABLE settings (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  ${CURRENCY},
  defaultCooldownMinutes INTEGER NOT NULL
    CHECK (defaultCooldownMinutes > 0 AND defaultCooldownMinutes % 1440 = 0),
  ${bool("notifyDue")},
  ${bool("notifyWeekly")},
  ${bool("onboarded")}
) STRICT;

CREATE TABLE categories (id TEXT PRIMARY KEY, ${NAME}, ${bool("builtIn")}) STRICT;

CREATE TABLE lists (
  id TEXT PRIMARY KEY,
  ${NAME},
  ${WAIT},
  sortIndex INTEGER NOT NULL,
  ${bool("isDefault")}
) STRICT;
CREATE UNIQUE INDEX oneDefaultList ON lists (isDefault) WHERE isDefault;
CREATE TRIGGER defaultWaitChanged AFTER UPDATE OF defaultCooldownMinutes ON settings BEGIN
  UPDATE lists SET cooldownMinutes = new.defaultCooldownMinutes WHERE isDefault;
END;

CREATE TABLE items (
  ${PURCHASE},
  stashedAt TEXT NOT NULL,
  stashedOn TEXT NOT NULL,
  dueAt TEXT NOT NULL,
  state TEXT NOT NULL CHECK (state IN ('waiting', 'ready', 'bought', 'skipped')),
  decidedAt TEXT,
  decidedOn TEXT,
  answers TEXT CHECK (answers IS NULL OR json_valid(answers)),
  worthItScore INTEGER CHECK (worthItScore BETWEEN 0 AND 100),
  firstScore INTEGER CHECK (firstScore BETWEEN 0 AND 100),
  firstScoredOn TEXT,
  reflectionQuestion TEXT NOT NULL,
  reflectionNote TEXT CHECK (length(reflectionNote) <= 2000),
  regret TEXT CHECK (regret IN ('glad', 'regret', 'unsure')),
  regretAskedAt TEXT,
  regretOn TEXT,
  searchText TEXT NOT NULL,
  sourceKey TEXT,
  actedDueAt TEXT,
  CHECK (round((julianday(dueAt) - julianday(stashedAt)) * 1440) IS cooldownMinutes),
  CHECK ((state IN ('bought', 'skipped')) = (decidedAt IS NOT NULL)),
  CHECK ((decidedAt IS NULL) = (decidedOn IS NULL)),
  CHECK ((answers IS NULL) = (worthItScore IS NULL)),
  CHECK (regret IS NULL OR state = 'bought')
) STRICT;
CREATE INDEX itemsByDue ON items (state, dueAt);
CREATE INDEX itemsByStashDay ON items (stashedOn);
CREATE INDEX itemsByDecision ON items (decidedOn, decidedAt, state, listId, searchText);
CREATE INDEX itemsByLink ON items (sourceKey) WHERE sourceKey IS NOT NULL;
CREATE INDEX buysByCategory ON items (categoryId, decidedAt) WHERE state = 'bought';
CREATE INDEX buysUnanswered ON items (regretAskedAt, decidedAt)
  WHERE state = 'bought' AND regret IS NULL;
CREATE INDEX regretsByCategory ON items (categoryId, regret) WHERE regret IS NOT NULL;
CREATE INDEX regretsByScore ON items (worthItScore, regret) WHERE regret IS NOT NULL;
CREATE INDEX regretsByPrice ON items (currency, priceMinor, regret) WHERE regret IS NOT NULL;
CREATE INDEX regretsByDay ON items (regretOn) WHERE regretOn IS NOT NULL;
${photoTracking("items")}

CREATE TABLE totals (
  state TEXT NOT NULL,
  ${SUMS},
  PRIMARY KEY (state, currency)
) STRICT, WITHOUT ROWID;
CREATE TABLE dayTotals (
  day TEXT NOT NULL,
  event TEXT NOT NULL,
  ${SUMS},
  PRIMARY KEY (day, event, currency)
) STRICT, WITHOUT ROWID;
CREATE TRIGGER itemAdded AFTER INSERT ON items BEGIN ${tally("new", "+")} END;
CREATE TRIGGER itemDeleted AFTER DELETE ON items BEGIN ${UNTALLY} END;
CREATE TRIGGER itemChanged
  AFTER UPDATE OF state, currency, priceMinor, stashedOn, decidedOn ON items
  BEGIN ${UNTALLY} ${tally("new", "+")} END;

CREATE TABLE undos (
  itemId TEXT PRIMARY KEY REFERENCES items ON DELETE CASCADE,
  priorState TEXT NOT NULL CHECK (priorState IN ('waiting', 'ready')),
  ${bool("savedSince")}
) STRICT;

CREATE TABLE drafts (${PURCHASE}) STRICT;
${photoTracking("drafts")}

CREATE TABLE loosePhotos (name TEXT PRIMARY KEY) STRICT;

CREATE TABLE outsidePurchases (
  id TEXT PRIMARY KEY,
  ${TITLE},
  amountMinor INTEGER NOT NULL CHECK (amountMinor > 0),
  ${CURRENCY},
  ${CATEGORY},
  date TEXT NOT NULL CHECK (date IS date(date))
) STRICT;
CREATE INDEX outsideByDate ON outsidePurchases (date);

CREATE TABLE budgets (
  monthKey TEXT PRIMARY KEY
    CHECK (monthKey = 'default' OR monthKey GLOB '[0-9][0-9][0-9][0-9]-[01][0-9]'),
  amountMinor INTEGER NOT NULL CHECK (amountMinor > 0),
  ${CURRENCY}
) STRICT;
`;
