import fc from "fast-check";
import { deleteAllData } from "../../services/commands/deleteAll";
import { replaceData } from "../../services/commands/restore";
import { chooseExport } from "../../services/export/chooseExport";
import { exportData } from "../../services/export/exportData";
import { overviewStore } from "../../services/sync/live";
import { sync } from "../../services/sync";
import { foldForSearch, lengthOf, tidyLine } from "../../utils/text";
import { rowsOf, seed } from "../support/data";
import { documents } from "../support/doubles/documents";
import { sqlite } from "../support/doubles/sqlite";
import { insertRow, makeHistory } from "../support/seed";
import { DAY, START } from "../support/time";

jest.mock("expo-sharing", () => require("../support/doubles/documents"));
jest.mock("expo-document-picker", () =>
  require("../support/doubles/documents"),
);

const TABLES = [
  "items",
  "lists",
  "categories",
  "outsidePurchases",
  "budgets",
  "settings",
  "dayTotals",
];

const name = fc
  .oneof(
    fc.string({ unit: "grapheme", maxLength: 12 }),
    fc.constantFrom("007", "null", '{"a":1}', "'; --"),
  )
  .map(tidyLine)
  .filter((text) => lengthOf(text) >= 1 && lengthOf(text) <= 40);
const currency = fc.constantFrom("USD", "EUR", "JPY", "KWD");
const amountMinor = fc.integer({ min: 1, max: 999_999_999 });

const item = fc
  .record({
    title: name,
    priceMinor: fc.option(fc.oneof(fc.constant(0), amountMinor)),
    currency,
    category: fc.constantFrom("Clothing", "Other"),
    state: fc.constantFrom("waiting", "ready", "bought", "skipped"),
    days: fc.constantFrom(10 / 1440, 3, 365, 900),
    decidedAt: fc.integer({ min: START - 900 * DAY, max: START }),
    score: fc.constantFrom(null, 25, 75),
    reflectionNote: fc.option(fc.string({ unit: "binary" })),
    regret: fc.constantFrom(null, "glad", "regret", "unsure"),
    listId: fc.constant("wishes"),
  })
  .map((brief) => ({
    ...brief,
    regret: brief.state === "bought" ? brief.regret : null,
  }));

const snapshot = () => {
  const { kept, counts } = overviewStore.getState();
  return { kept, counts, rows: TABLES.map(rowsOf) };
};

const roundTrip = async (onProgress) => {
  await sync();
  const before = snapshot();
  await exportData(onProgress);
  await deleteAllData();
  expect(rowsOf("items")).toEqual([]);

  documents.picked = documents.shared;
  await replaceData(await chooseExport(), onProgress);
  expect(snapshot()).toEqual(before);
};

// A long check pauses on a timer.
beforeEach(() => jest.useFakeTimers({ now: START, doNotFake: ["setTimeout"] }));

test("export, delete all and restore give back the same records and totals", async () => {
  const data = fc.record({
    items: fc.array(item, { maxLength: 12 }),
    name,
    currency,
    amountMinor,
  });
  const property = fc.asyncProperty(
    data,
    async ({ items, name: title, ...money }) => {
      await deleteAllData();
      const db = sqlite.handle;
      db.prepare(
        "UPDATE settings SET currency = ?, notifyDue = 0, defaultCooldownMinutes = 10080",
      ).run(money.currency);
      insertRow(db, "categories", { id: "own", name: title, builtIn: 0 });
      insertRow(db, "lists", {
        id: "wishes",
        name: title,
        cooldownMinutes: 30,
        sortIndex: 1,
        isDefault: 0,
      });
      insertRow(db, "outsidePurchases", {
        id: "rug",
        title,
        ...money,
        categoryId: "own",
        date: "2024-02-29",
      });
      insertRow(db, "budgets", { monthKey: "2027-01", ...money });
      await seed(...items);
      // The seed only lowers the case, where the app also folds accents.
      db.function("fold", foldForSearch).exec(
        "UPDATE items SET searchText = fold(title)",
      );
      await roundTrip();
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 30 });
});

test("a long history makes the same trip in steps, each reported as progress", async () => {
  await seed(...makeHistory(1200, START));
  const onProgress = jest.fn();
  await roundTrip(onProgress);
  const percents = onProgress.mock.calls.map(([share]) =>
    Math.round(share * 100),
  );
  expect(new Set(percents).size).toBeGreaterThan(8);
  expect(percents.filter((percent) => percent === 100)).not.toEqual([]);
});
