// Writes items straight into a database (a better-sqlite3 handle), for tests and benchmarks.
const { randomUUID } = require("node:crypto");
const deburr = require("lodash/deburr");
const isPlainObject = require("lodash/isPlainObject");
const mapValues = require("lodash/mapValues");
const moment = require("moment");

const DAY = 86_400_000;
const iso = (time) => (time === null ? null : new Date(time).toISOString());
const day = (time) =>
  time === null ? null : moment(time).format("YYYY-MM-DD");

const ANSWERS = {
  25: {
    usage: "rarely",
    ownAlternative: false,
    affordable: false,
    fullPriceStillWant: false,
  },
  50: {
    usage: "weekly",
    ownAlternative: true,
    affordable: true,
    fullPriceStillWant: false,
  },
  65: {
    usage: "weekly",
    ownAlternative: true,
    affordable: true,
    fullPriceStillWant: true,
  },
  75: {
    usage: "weekly",
    ownAlternative: false,
    affordable: true,
    fullPriceStillWant: false,
  },
};

/**
 * Fills in what a brief item leaves out. Times are in milliseconds, `category` is a name,
 * `days` is the wait, and `score` is a key of ANSWERS unless `answers` is given.
 */
const toRow = (brief, { now, categoryIds, listId }) => {
  const {
    category = "Clothing",
    days = 3,
    score = null,
    regretAt,
    ...given
  } = brief;
  const { state = "waiting", title = "Canvas trainers" } = given;
  const isDecided = state === "bought" || state === "skipped";
  const decidedAt = isDecided ? (given.decidedAt ?? now - DAY) : null;
  const stashedAt =
    given.stashedAt ??
    (state === "waiting" ? now : (decidedAt ?? now) - days * DAY);
  const answeredAt = given.regret
    ? (regretAt ?? Math.min(now, decidedAt + 14 * DAY))
    : null;
  return {
    id: randomUUID(),
    priceMinor: 4500,
    currency: "USD",
    categoryId: categoryIds[category],
    listId,
    reflectionQuestion: "What will you stop wearing if you buy this?",
    ...given,
    title,
    searchText: deburr(title).replace(/[-']/g, "").toLowerCase(),
    state,
    cooldownMinutes: Math.round(days * 1440),
    stashedAt: iso(stashedAt),
    stashedOn: day(stashedAt),
    stashedMinute:
      given.stashedMinute ??
      moment(stashedAt).hour() * 60 + moment(stashedAt).minute(),
    dueAt: iso(stashedAt + Math.round(days * 1440) * 60_000),
    decidedAt: iso(decidedAt),
    decidedOn: day(decidedAt),
    answers: given.answers ?? (score && ANSWERS[score]),
    worthItScore: score,
    firstScore: given.firstScore ?? score,
    firstScoredOn:
      given.firstScoredOn ?? (score === null ? null : day(stashedAt)),
    regretAskedAt: iso(answeredAt),
    regretOn: day(answeredAt),
  };
};

const toColumn = (value) => {
  if (typeof value === "boolean") return Number(value);
  return isPlainObject(value) ? JSON.stringify(value) : value;
};

const insertRow = (db, table, row) =>
  db
    .prepare(
      `INSERT INTO ${table} (${Object.keys(row)}) VALUES (${Object.keys(row).map((key) => `@${key}`)})`,
    )
    .run(mapValues(row, toColumn));

const categoryIdsOf = (db) =>
  Object.fromEntries(db.prepare("SELECT name, id FROM categories").raw().all());

/** Marks the app as onboarded, adds the items, and returns their rows. */
const seedItems = (db, items, now) => {
  const listId = db
    .prepare("SELECT id FROM lists WHERE isDefault")
    .pluck()
    .get();
  const context = { now, categoryIds: categoryIdsOf(db), listId };
  const rows = items.map((brief) => toRow(brief, context));
  db.transaction(() => {
    db.exec("UPDATE settings SET onboarded = 1");
    rows.forEach((row) => insertRow(db, "items", row));
  })();
  return rows;
};

const GOODS = [
  ["Linen overshirt", "Clothing"],
  ["Wireless headphones", "Electronics"],
  ["Espresso grinder", "Home"],
  ["Ramen delivery", "Food & takeaway"],
  ["Game controller", "Hobbies"],
  ["Leather notebook", "Other"],
  ["Trail jacket", "Clothing"],
];

/** A repeatable history of decided items, spread evenly over the `days` before `now`. */
const makeHistory = (count, now, days = 3650) => {
  let state = 7;
  const random = (limit) => (state = (state * 48271) % 2147483647) % limit;
  return Array.from({ length: count }, (_, index) => {
    const [name, category] = GOODS[random(GOODS.length)];
    const decidedAt = Math.round(now - ((index + 0.5) / count) * days * DAY);
    const isBought = random(3) === 0;
    const isAnswered = isBought && decidedAt < now - 14 * DAY;
    return {
      title: `${name} ${index + 1}`,
      category,
      priceMinor:
        random(25) === 0
          ? null
          : 300 + random(random(4) === 0 ? 45_000 : 9_000),
      currency: random(20) === 0 ? "EUR" : "USD",
      state: isBought ? "bought" : "skipped",
      decidedAt,
      score: [null, 25, 50, 65, 75][random(5)],
      regret: isAnswered
        ? ["glad", "glad", "regret", "unsure"][random(4)]
        : null,
    };
  });
};

module.exports = { categoryIdsOf, insertRow, makeHistory, seedItems };
