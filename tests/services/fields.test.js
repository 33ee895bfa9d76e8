import mapValues from "lodash/mapValues";
import noop from "lodash/noop";
import { TABLES } from "../../rules/fields";
import { read, transact } from "../../services/db/connection";
import { rebuildDerived } from "../../services/db/derived";
import { rowsOf, seed } from "../support/data";
import { sqlite } from "../support/doubles/sqlite";
import { makeHistory } from "../support/seed";

const liveColumns = (table) => {
  const { sql } = rowsOf("sqlite_schema").find(({ name }) => name === table);
  const find = (pattern) => sql.match(new RegExp(pattern));
  const columns = sqlite.handle
    .pragma(`table_info(${table})`)
    .map(({ name }) => {
      const limit = find(`length\\(${name}\\) (?:BETWEEN 1 AND|<=) (\\d+)`);
      const isBoolean = find(`\\b${name} IN \\(0, 1\\)`);
      const isJson = find(`json_valid\\(${name}\\)`);
      return [
        name,
        {
          maxLength: limit ? Number(limit[1]) : undefined,
          storedAs: (isBoolean && "boolean") || (isJson && "json") || undefined,
        },
      ];
    });
  // The one row of settings has an id only to stay the one.
  return Object.fromEntries(table === "settings" ? columns.slice(1) : columns);
};

test.each(Object.keys(TABLES))(
  "the declared fields of %s are the live schema's, with its types and length limits",
  async (table) => {
    await read(noop);
    expect(
      mapValues(TABLES[table], ({ maxLength, storedAs }) => ({
        maxLength,
        storedAs,
      })),
    ).toStrictEqual(liveColumns(table));
  },
);

test("a later step can change items with no triggers, and gets them back with true totals", async () => {
  await seed(...makeHistory(200, Date.now()));
  const look = () => ({
    totals: rowsOf("totals"),
    days: rowsOf("dayTotals"),
    schema: rowsOf("sqlite_schema")
      .map(({ sql }) => sql)
      .sort(),
  });
  sqlite.handle.exec("UPDATE items SET priceMinor = priceMinor * 2");
  const byTriggers = look();
  sqlite.handle.exec("UPDATE items SET priceMinor = priceMinor / 2");
  await transact((db) =>
    rebuildDerived(db, () =>
      db.execAsync("UPDATE items SET priceMinor = priceMinor * 2"),
    ),
  );
  expect(look()).toEqual(byTriggers);
});
