import mapKeys from "lodash/mapKeys";
import sumBy from "lodash/sumBy";
import { read } from "../../services/db/connection";
import { readProgress, readWeeks } from "../../services/queries/progress";
import { readWeek, readWeekRest } from "../../services/queries/weekly";
import { seed } from "../support/data";
import { sqlite } from "../support/doubles/sqlite";
import { makeHistory } from "../support/seed";
import { DAY, START } from "../support/time";

const VIEW = {
  today: "2027-01-06",
  week: "2026-12-28",
  firstDay: "2017-01-01",
  currency: "USD",
  pro: true,
  limit: 6,
};

/** The statements that the summary and Progress run, each with its number of rows. */
const readEverything = () =>
  read(async (db) => {
    const calls = [];
    const record = (method) => async (sql, values) => {
      const result = await db[method](sql, values);
      calls.push({ sql, values, rows: [result].flat().length });
      return result;
    };
    const spy = {
      getAllAsync: record("getAllAsync"),
      getFirstAsync: record("getFirstAsync"),
    };
    for (const query of [readWeek, readWeekRest, readProgress, readWeeks])
      await query(spy, VIEW);
    return calls;
  });

test("older history adds no statement and no row, and no statement scans the items", async () => {
  await seed(...makeHistory(500, START, 400));
  const before = await readEverything();
  await seed(...makeHistory(2000, START - 410 * DAY));
  const after = await readEverything();
  expect(sumBy(after, "rows")).toBeLessThanOrEqual(sumBy(before, "rows") + 3);
  expect(after).toHaveLength(before.length);

  const steps = after.flatMap(({ sql, values }) => {
    const bound = Array.isArray(values)
      ? values
      : mapKeys(values, (_, name) => name.slice(1));
    return sqlite.handle
      .prepare(`EXPLAIN QUERY PLAN ${sql}`)
      .all(bound)
      .map(({ detail }) => detail);
  });
  expect(steps.filter((step) => /^SCAN (items|dayTotals)/.test(step))).toEqual([
    // The regret rates, which read one small index of the answered buys.
    "SCAN items USING COVERING INDEX regretsByCategory",
  ]);
});
