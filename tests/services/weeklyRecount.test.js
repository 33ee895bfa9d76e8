// The summaries and Progress against a naive recount of the items.
import fc from "fast-check";
import countBy from "lodash/countBy";
import sumBy from "lodash/sumBy";
import { priceBand } from "../../rules/item";
import { withQuietRuns } from "../../rules/progress";
import { EVENTS } from "../../rules/weekly";
import { read } from "../../services/db/connection";
import { readProgress, readWeeks } from "../../services/queries/progress";
import { readLists } from "../../services/queries/weekItems";
import { readWeek } from "../../services/queries/weekly";
import { rowsOf, seed } from "../support/data";
import { sqlite } from "../support/doubles/sqlite";
import { DAY, MINUTE, START } from "../support/time";

const VIEW = { today: "2027-01-06", firstDay: "2026-11-02", currency: "USD" };
const dayAfter = (day, count) =>
  new Date(Date.parse(day) + count * DAY).toISOString().slice(0, 10);
const WEEKS = Array.from({ length: 10 }, (_, index) =>
  dayAfter(VIEW.firstDay, 7 * index),
);

const currency = fc.constantFrom("USD", "EUR", "JPY", "KWD");
const priceMinor = fc.oneof(
  fc.constantFrom(null, 0, 50, 300, 5000, 30_000),
  fc.nat(60_000),
  fc.integer({ min: 1e9, max: 1e10 - 1 }),
);
const brief = fc
  .record({
    state: fc.constantFrom("waiting", "skipped", "bought", "bought"),
    minutesAgo: fc.nat(50 * 1440),
    days: fc.integer({ min: 1, max: 10 }),
    category: fc.constantFrom("Clothing", "Home"),
    regret: fc.constantFrom(null, "glad", "regret", "unsure"),
    score: fc.constantFrom(null, 25, 50, 65),
    currency,
    priceMinor,
  })
  .map(({ minutesAgo, regret, ...item }) => ({
    ...item,
    decidedAt: START - minutesAgo * MINUTE,
    stashedAt: START - minutesAgo * MINUTE - item.days * DAY,
    regret: item.state === "bought" ? regret : null,
  }));

const change = fc.oneof(
  fc.constant(["DELETE FROM items"]),
  fc.tuple(
    fc.constant("UPDATE items SET priceMinor = ?, currency = ?"),
    priceMinor,
    currency,
  ),
  fc.constant([
    "UPDATE items SET state = 'ready', decidedAt = NULL, decidedOn = NULL, regret = NULL, regretOn = NULL",
  ]),
);

/** Runs `check(db, items)` on random histories, after random edits, deletions and Undos. */
const forEveryHistory = (check) =>
  fc.assert(
    fc.asyncProperty(
      fc.array(brief, { maxLength: 50, size: "max" }),
      fc.array(change),
      async (briefs, changes) => {
        const rows = await seed(...briefs);
        changes.slice(0, rows.length).forEach(([sql, ...values], index) => {
          sqlite.handle
            .prepare(`${sql} WHERE id = ?`)
            .run(...values, rows[index].id);
        });
        try {
          await read((db) => check(db, rowsOf("items")));
        } finally {
          sqlite.handle.exec("DELETE FROM items");
        }
        expect(rowsOf("dayTotals")).toEqual([]);
      },
    ),
    { seed: 5, numRuns: 25 },
  );

const matching = (items, event, from, to) =>
  items.filter((item) => {
    const day = event === "stashed" ? item.stashedOn : item.decidedOn;
    return [item.state, "stashed"].includes(event) && day >= from && day <= to;
  });

const addUp = (amounts) => {
  const sums = {};
  for (const { currency: code, minor } of amounts) {
    if (minor) sums[code] = (sums[code] ?? 0) + minor;
  }
  return sums;
};

const recount = (items) => ({
  count: items.length,
  unpriced: items.filter((item) => item.priceMinor === null).length,
  sums: addUp(items.map((item) => ({ ...item, minor: item.priceMinor }))),
});

const combined = (...totals) => ({
  count: sumBy(totals, "count"),
  unpriced: sumBy(totals, "unpriced"),
  sums: addUp(totals.flatMap((total) => [total, ...total.others])),
});

const readAllWeeks = (db) =>
  Promise.all(WEEKS.map((week) => readWeek(db, { ...VIEW, week })));

const readInPages = async (db, query, args) => {
  const rows = [];
  for (let offset = 0; rows.length === offset; offset += 3) {
    rows.push(...(await query(db, { ...args, offset, limit: 3 })));
  }
  return rows;
};

test("days add up to their week, and weeks to the all-time totals in each currency", () =>
  forEveryHistory(async (db, items) => {
    const summaries = await readAllWeeks(db);
    for (const event of EVENTS) {
      for (const { days, totals } of summaries) {
        expect(days.map((facts) => combined(facts[event]))).toEqual(
          days.map(({ day }) => recount(matching(items, event, day, day))),
        );
        expect(combined(...days.map((facts) => facts[event]))).toEqual(
          combined(totals[event]),
        );
      }
      expect(combined(...summaries.map(({ totals }) => totals[event]))).toEqual(
        recount(matching(items, event, "0", "9")),
      );
    }
  }));

test("every event is listed in exactly one week", () =>
  forEveryHistory(async (db, items) => {
    const listed = [];
    for (const from of WEEKS) {
      const scope = { from, to: dayAfter(from, 6), currency: "USD" };
      const rows = await readInPages(db, readLists, {
        ...scope,
        lists: EVENTS,
      });
      let event;
      for (const { list, total, item } of rows) {
        event = list ?? event;
        if (item) listed.push(event + item.id);
        else {
          expect(combined(total)).toEqual(
            recount(matching(items, event, from, scope.to)),
          );
        }
      }
    }
    const happened = items.flatMap(({ id, state, decidedOn }) =>
      decidedOn ? [`stashed${id}`, state + id] : [`stashed${id}`],
    );
    expect(listed.sort()).toEqual(happened.sort());
  }));

test("the running total, biggest skips, scores and answers match a recount", () =>
  forEveryHistory(async (db, items) => {
    for (const { week, ...summary } of await readAllWeeks(db)) {
      const sunday = dayAfter(week, 6);
      expect(combined(summary.keptByEnd)).toEqual(
        recount(matching(items, "skipped", "0", sunday)),
      );

      const biggest = {};
      for (const item of matching(items, "skipped", week, sunday)) {
        if (item.priceMinor > (biggest[item.currency] ?? 0))
          biggest[item.currency] = item.priceMinor;
      }
      expect(recount(summary.biggestSkips).sums).toEqual(biggest);

      const scores = ["skipped", "bought"].flatMap((state) => {
        const scored = matching(items, state, week, sunday).filter(
          (item) => item.worthItScore !== null,
        );
        const count = scored.length;
        const average = Math.round(sumBy(scored, "worthItScore") / count);
        return count > 0 ? [{ state, count, average }] : [];
      });
      expect(summary.scores).toEqual(scores);

      const answered = items.filter(
        ({ regretOn }) => regretOn >= week && regretOn <= sunday,
      );
      expect(
        Object.fromEntries(summary.answers.map((a) => [a.regret, a.count])),
      ).toEqual(countBy(answered, "regret"));
    }
  }));

test("Progress lists every week since the first once, with the summary's totals", () =>
  forEveryHistory(async (db, items) => {
    const rows = withQuietRuns(await readInPages(db, readWeeks, VIEW));
    const first = items.map(({ stashedOn }) => stashedOn).sort()[0];
    const inUse = WEEKS.filter(
      (week) => dayAfter(week, 6) >= (first ?? VIEW.today),
    );
    expect(sumBy(rows, (row) => row.quietWeeks ?? 1)).toBe(inUse.length);

    const { trend, keptThisMonth } = await readProgress(db, VIEW);
    for (const { week, totals } of await readAllWeeks(db)) {
      const row = rows.find((other) => other.week === week && other.totals);
      if (row) expect(row.totals).toEqual(totals);
      else expect(combined(...Object.values(totals)).count).toBe(0);
      expect(trend).toContainEqual({ week, kept: totals.skipped });
    }
    expect(combined(keptThisMonth)).toEqual(
      recount(matching(items, "skipped", "2027-01-01", "2027-01-31")),
    );
  }));

test("regret rates match a recount, in groups of at least 3 answers", () =>
  forEveryHistory(async (db, items) => {
    const rates = (keyOf) => {
      const answered = items.filter((item) => item.regret && keyOf(item));
      const regrets = answered.filter((item) => item.regret === "regret");
      return Object.entries(countBy(answered, keyOf))
        .filter(([, count]) => count >= 3)
        .map(([key, count]) => [
          key,
          Math.round((100 * (countBy(regrets, keyOf)[key] ?? 0)) / count),
        ])
        .sort();
    };
    const { byCategory, byBand } = await readProgress(db, VIEW);
    expect(byCategory.map(({ id, percent }) => [id, percent]).sort()).toEqual(
      rates((item) => item.categoryId),
    );
    expect(
      byBand
        .map((group) => [group.currency + group.band, group.percent])
        .sort(),
    ).toEqual(
      rates((item) => priceBand(item) && item.currency + priceBand(item)),
    );
  }));

test("outside purchases are left out", async () => {
  const [{ categoryId }] = await seed({ state: "bought" });
  const before = await read(readAllWeeks);
  sqlite.handle
    .prepare("INSERT INTO outsidePurchases VALUES (?, ?, ?, ?, ?, ?)")
    .run("rent", "Rent", 90_000, "USD", categoryId, "2027-01-05");
  expect(await read(readAllWeeks)).toEqual(before);
  expect(before.at(-1).totals.bought.minor).toBe(4500);
});
