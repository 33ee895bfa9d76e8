// The summaries and Progress against a naive recount of the items.
import fc from "fast-check";
import countBy from "lodash/countBy";
import filter from "lodash/filter";
import sumBy from "lodash/sumBy";
import { priceBand } from "../../rules/item";
import { KINDS } from "../../rules/patterns/candidates";
import { EVENTS } from "../../rules/weekly";
import { read } from "../../services/db/connection";
import {
  readItemSections,
  readPatternSections,
} from "../../services/queries/itemLists";
import { readOverview } from "../../services/queries/overview";
import { readProgress, readWeeks } from "../../services/queries/progress";
import { readWeek, readWeekRest } from "../../services/queries/weekly";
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
    sourceUrl: fc.constantFrom(
      null,
      "https://a.example/1",
      "https://www.a.example/2",
      "https://a.example/3",
      "https://b.example/",
    ),
    stashedMinute: fc.constantFrom(0, 239, 240, 1319, 1320, 1400, 1439),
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
const forEveryHistory = (check, lean = (item) => item) =>
  fc.assert(
    fc.asyncProperty(
      fc.array(brief.map(lean), { maxLength: 50, size: "max" }),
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
    { seed: 5, numRuns: process.env.FULL_TESTS ? 25 : 5 },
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
  Promise.all(
    WEEKS.map(async (week) => ({
      ...(await readWeek(db, { ...VIEW, week })),
      ...(await readWeekRest(db, { ...VIEW, week })),
    })),
  );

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
      const rows = await readInPages(db, readItemSections, {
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

test("the running total, the bar and the answers match a recount", () =>
  forEveryHistory(async (db, items) => {
    for (const { week, ...summary } of await readAllWeeks(db)) {
      const sunday = dayAfter(week, 6);
      expect(combined(summary.keptByEnd)).toEqual(
        recount(matching(items, "skipped", "0", sunday)),
      );

      for (const [event, side] of [
        ["skipped", "kept"],
        ["bought", "spent"],
      ]) {
        expect(
          addUp(summary.balances.map((one) => ({ ...one, minor: one[side] }))),
        ).toEqual(recount(matching(items, event, week, sunday)).sums);
      }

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
    const rows = (await readWeeks(db, { ...VIEW, limit: WEEKS.length })).rows;
    const first = items.map(({ stashedOn }) => stashedOn).sort()[0];
    const inUse = WEEKS.filter(
      (week) => dayAfter(week, 6) >= (first ?? VIEW.today),
    );
    expect(sumBy(rows, (row) => row.quietWeeks ?? 1)).toBe(inUse.length);

    const { keptThisMonth } = await readOverview(db, { now: START });
    for (const { week, totals } of await readAllWeeks(db)) {
      const row = rows.find((other) => other.week === week && other.totals);
      if (row) expect(row.totals).toEqual(totals);
      else expect(combined(...Object.values(totals)).count).toBe(0);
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
    const { byCategory, byBand } = (await readProgress(db, VIEW)).rates;
    expect(
      byCategory.map(({ group, percent }) => [group, percent]).sort(),
    ).toEqual(rates((item) => item.categoryId));
    expect(byBand.map(({ group, percent }) => [group, percent]).sort()).toEqual(
      rates((item) => priceBand(item) && `${item.currency}-${priceBand(item)}`),
    );

    for (const { trait, group, answered, regretted } of [
      ...byCategory,
      ...byBand,
    ]) {
      const [, ...rows] = await readInPages(db, readItemSections, {
        lists: ["answered"],
        trait,
        group,
        currency: "USD",
      });
      expect(rows).toHaveLength(answered);
      expect(rows.filter(({ item }) => item.regret === "regret")).toHaveLength(
        regretted,
      );
    }
  }));

// Written apart from the rules, on the stored rows.
const IN_GROUP = {
  category: (item, group) => item.categoryId === group,
  shop: ({ sourceUrl }, group) => sourceUrl?.includes(group) ?? false,
  hours: ({ stashedMinute }, start) =>
    (stashedMinute + 1440 - start * 60) % 1440 < 360,
  late: ({ stashedMinute }) => stashedMinute >= 1320 || stashedMinute < 240,
  skipped: ({ state }) => state === "skipped",
  similar: ({ answers }) => answers && JSON.parse(answers).ownAlternative,
  band: (item, group) =>
    item.currency === group.slice(0, 3) && priceBand(item)
      ? priceBand(item) === group.slice(4)
      : null,
};
const LEANINGS = { 25: "glad", 50: "regret", 65: "regret" };
const DATED_BY = { when: "stashedOn", most: "stashedOn", letGo: "decidedOn" };

test("each pattern's counts match a recount and the list that it opens", async () => {
  const kinds = new Set();
  const check = async (db, items) => {
    const ofWeeks = (await readAllWeeks(db)).map(({ pattern }) => pattern);
    const { patterns } = await readProgress(db, VIEW);
    for (const pattern of [...ofWeeks.filter(Boolean), ...patterns]) {
      const { kind, trait, group, to } = pattern;
      kinds.add(kind);
      const date = DATED_BY[kind] ?? "regretOn";
      const pool = items.filter(
        (item) => item[date] && item[date] <= (to ?? "9"),
      );
      const [inside, outside] = [true, false].map((side) =>
        pool.filter((item) => IN_GROUP[trait](item, group) === side),
      );
      const outcome = { regret: kind === "glad" ? "glad" : "regret" };
      expect(pattern).toMatchObject(
        DATED_BY[kind]
          ? { count: inside.length, total: pool.length }
          : {
              count: filter(inside, outcome).length,
              total: inside.length,
              otherCount: filter(outside, outcome).length,
              otherTotal: outside.length,
            },
      );

      const rows = await readInPages(db, readPatternSections, {
        candidate: pattern,
        to,
        currency: "USD",
      });
      const ids = (list) => list.map(({ id }) => id).sort();
      const listed = (list) =>
        ids(filter(rows, { list }).flatMap(({ item }) => item ?? []));
      expect(listed("inside")).toEqual(ids(inside));
      expect(listed("outside")).toEqual(
        ["glad", "regretted"].includes(kind) ? [] : ids(outside),
      );
    }
  };
  // Chance seldom makes every kind, so these histories lean towards them.
  await forEveryHistory(check, (item) => ({
    ...item,
    regret: item.regret && (LEANINGS[item.score] ?? item.regret),
    ...(item.score === 25 && { sourceUrl: "https://c.example/" }),
  }));
  expect([...kinds].sort()).toEqual(Object.keys(KINDS).sort());
});

test("outside purchases are left out", async () => {
  const [{ categoryId }] = await seed({ state: "bought" });
  const before = await read(readAllWeeks);
  sqlite.handle
    .prepare("INSERT INTO outsidePurchases VALUES (?, ?, ?, ?, ?, ?)")
    .run("rent", "Rent", 90_000, "USD", categoryId, "2027-01-05");
  expect(await read(readAllWeeks)).toEqual(before);
  expect(before.at(-1).totals.bought.minor).toBe(4500);
});
