import fc from "fast-check";
import { read } from "../../services/db/connection";
import { rebuildDerived } from "../../services/db/derived";
import { readGoal } from "../../services/queries/goal";
import { rowsOf, seed } from "../support/data";
import { sqlite } from "../support/doubles/sqlite";
import { seedGoal } from "../support/goal";
import { DAY, START } from "../support/time";

const skip = (id, priceMinor, daysAgo, linkedToId = null) => ({
  id,
  state: "skipped",
  priceMinor,
  decidedAt: START - daysAgo * DAY,
  linkedToId,
});
const keptTo = async (to) =>
  (await read((db) => readGoal(db, { to })))?.keptMinor;

test("the goal has no progress before it was set, and a later skip of a chain rewrites no day", async () => {
  await seed(
    skip("before", 100, 6),
    skip("a", 2000, 4, "before"),
    skip("b", 3000, 1, "a"),
    skip("other", 500, 1),
  );
  seedGoal(sqlite.handle, START - 5 * DAY);
  const days = ["2026-12-31", "2027-01-01", "2027-01-02", "2027-01-05"];
  expect(await Promise.all(days.map(keptTo))).toEqual([
    undefined,
    0,
    2000,
    2500,
  ]);
});

test("a mark on any skip of a chain takes it out of the goal, but not a skip after the mark", async () => {
  const boughtLaterAt = new Date(START - 2 * DAY).toISOString();
  await seed(skip("a", 2000, 4), { ...skip("b", 2000, 3, "a"), boughtLaterAt });
  seedGoal(sqlite.handle, START - 5 * DAY);
  expect(await keptTo("2027-01-06")).toBe(0);
  await seed(skip("c", 700, 1, "b"));
  expect(await keptTo("2027-01-06")).toBe(700);
});

// A restored file can hold any links: forward, branching or in a loop.
test("whatever the links, edits and deletions, the running figures equal a rebuild", async () => {
  const id = fc.constantFrom(..."abcdef");
  const brief = fc.record({
    state: fc.constantFrom("skipped", "skipped", "bought", "ready"),
    priceMinor: fc.constantFrom(null, 100, 2000, 30000),
    currency: fc.constantFrom("USD", "USD", "EUR"),
    decidedAt: fc.nat(8).map((days) => START - days * DAY),
    linkedToId: fc.option(id, { freq: 3 }),
  });
  const change = fc.constantFrom(
    "DELETE FROM items WHERE id = ?",
    "UPDATE items SET priceMinor = 77, currency = 'USD' WHERE id = ?",
    "UPDATE items SET boughtLaterAt = '2027-01-03T00:00:00.000Z' WHERE id = ? AND state = 'skipped'",
    "UPDATE items SET state = 'ready', decidedAt = NULL, decidedOn = NULL, boughtLaterAt = NULL WHERE id = ?",
    "UPDATE settings SET goalCurrency = iif(? < 'd', 'EUR', 'USD')",
  );
  const figures = () => [rowsOf("skipFates"), rowsOf("fateTotals")];
  await seed();
  await fc.assert(
    fc.asyncProperty(
      fc.array(brief, { minLength: 6, maxLength: 6 }),
      fc.array(fc.tuple(change, id), { maxLength: 4 }),
      async (briefs, changes) => {
        sqlite.handle.exec("DELETE FROM items");
        expect(figures()).toEqual([[], []]);
        seedGoal(sqlite.handle, START - 6 * DAY);
        await seed(
          ...briefs.map((item, at) => ({ ...item, id: "abcdef"[at] })),
        );
        for (const [sql, value] of changes)
          sqlite.handle.prepare(sql).run(value);
        const running = figures();
        await read(rebuildDerived);
        expect(running).toEqual(figures());
      },
    ),
    { seed: 16, numRuns: process.env.FULL_TESTS ? 60 : 15 },
  );
});
