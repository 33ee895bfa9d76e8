import { localMinute } from "../../../utils/dates";
import { refillLookups } from "../derived";
import { all, updateMany } from "../rows";
import links from "./links";

const flag = (name) =>
  `${name} INTEGER NOT NULL DEFAULT 0 CHECK (${name} IN (0, 1))`;
const minute = (name, initial) =>
  `${name} INTEGER NOT NULL DEFAULT ${initial} CHECK (${name} BETWEEN 0 AND 1439)`;
const money = (name) => [
  `${name}Currency TEXT CHECK (${name}Currency GLOB '[A-Z][A-Z][A-Z]')`,
  `${name}Minor INTEGER CHECK (${name}Minor > 0) CHECK ((${name}Minor IS NULL) = (${name}Currency IS NULL))`,
];

const PURCHASE = [flag("priceUnseen"), "linkedToId TEXT"];

const NEW_COLUMNS = {
  items: [
    ...PURCHASE,
    minute("stashedMinute", 0),
    flag("decidedEarly"),
    flag("sleepOffered"),
    "boughtLaterAt TEXT",
    "firstAnswers TEXT CHECK (firstAnswers IS NULL OR json_valid(firstAnswers))",
    "noteWrittenAt TEXT",
  ],
  drafts: PURCHASE,
  settings: [
    minute("quietFrom", 1320),
    minute("quietTo", 480),
    ...money("goal"),
    "goalName TEXT CHECK (length(goalName) BETWEEN 1 AND 40)",
    "goalSetAt TEXT",
    "goalSetOn TEXT",
    ...money("pay"),
  ],
};

const ADD_COLUMNS = Object.entries(NEW_COLUMNS)
  .flatMap(([table, columns]) =>
    columns.map((column) => `ALTER TABLE ${table} ADD COLUMN ${column};`),
  )
  .join("\n");

/** Format 2. Released databases were made by this step, so change them only by a later one. */
export const toFormat2 = async (db) => {
  await db.execAsync(`${ADD_COLUMNS}
    UPDATE items SET decidedEarly = 1 WHERE decidedAt < dueAt;`);
  // Format 1 kept no time of day, so the device's zone stands in.
  const items = await all(db, "SELECT id, stashedAt FROM items");
  await updateMany(
    db,
    "items",
    items.map(({ id, stashedAt }) => ({
      id,
      stashedMinute: localMinute(stashedAt),
    })),
  );
  await refillLookups(db);
  await db.execAsync(links.create + links.refill);
};
