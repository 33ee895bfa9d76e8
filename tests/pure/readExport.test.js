import fc from "fast-check";
import set from "lodash/set";
import { MAX_MEGABYTES } from "../../rules/export/limits";
import { readExport } from "../../rules/export/readExport";
import { SETTINGS_READERS, TABLE_READERS } from "../../rules/export/records";
import { exportBytes } from "../../rules/export/writeExport";
import Refusal from "../../rules/Refusal";
import { localDay, localMinute } from "../../utils/dates";
import { plainExport } from "../support/exportFile";

const readContent = (content) => {
  const bytes = Buffer.from(content);
  return readExport({ size: bytes.length, bytes: async () => bytes });
};
const TEXT = JSON.stringify(plainExport());
const readWith = (path, value) =>
  readContent(JSON.stringify(set(plainExport(), path, value)));

test("fields beyond the data model's are worked out when the file has none", async () => {
  const { items, budgets } = await readContent(TEXT);
  const [given] = plainExport().items;
  expect(items).toEqual([
    {
      ...given,
      stashedOn: localDay(given.stashedAt),
      decidedOn: localDay(given.decidedAt),
      firstScore: 50,
      firstScoredOn: localDay(given.stashedAt),
      regretOn: null,
      stashedMinute: localMinute(given.stashedAt),
      decidedEarly: false,
      sleepOffered: false,
      priceUnseen: false,
      linkedToId: null,
      boughtLaterAt: null,
      firstAnswers: null,
      noteWrittenAt: null,
    },
  ]);
  expect(budgets).toEqual([
    { monthKey: "default", amountMinor: 20000, currency: "USD" },
  ]);
});

const reversed = (_, value) =>
  value?.constructor === Object
    ? Object.fromEntries(Object.entries(value).reverse())
    : value;

test.each([
  ["a byte-order mark", `\ufeff${TEXT}`],
  [
    "tabs and CRLF",
    JSON.stringify(plainExport(), null, "\t").replaceAll("\n", "\r\n"),
  ],
  ["another key order", JSON.stringify(plainExport(), reversed)],
  ["escaped characters", TEXT.replace("é", "\\u00e9").replaceAll("/", "\\/")],
  [
    "its nulls left out",
    JSON.stringify(plainExport(), (_, value) => value ?? undefined),
  ],
  [
    "times as SQL writes them",
    TEXT.replaceAll("T12:00:00.000Z", " 12:00:00+0000"),
  ],
  ["times in another zone", TEXT.replaceAll("12:00:00.000Z", "14:00:00+02:00")],
  [
    "an entitlement added",
    JSON.stringify({ ...plainExport(), entitlement: { tier: "pro" } }),
  ],
])("a file saved again with %s reads the same", async (_, text) => {
  expect(await readContent(text)).toEqual(await readContent(TEXT));
});

test.each([
  ["empty", " \n", /is empty/],
  ["a spreadsheet", "name,price\nLamp,45", /isn't a Cooldown export/],
  ["other JSON", '{"name":"cooldown"}', /isn't a Cooldown export/],
  ["JSON's null", "null", /isn't a Cooldown export/],
  ["a photo", [0xff, 0xd8, 0xff, 0xe0], /isn't a Cooldown export/],
  ["Latin-1", Buffer.from(TEXT.replace("💡", ""), "latin1"), /UTF-8/],
  ["from a newer version", '{"format":3}', /newer version/],
])("a file that is %s is refused with its cause", async (_, content, cause) => {
  await expect(readContent(content)).rejects.toThrow(cause);
});

test("a file cut at any byte is called cut short", async () => {
  const bytes = Buffer.from(TEXT);
  for (let length = 1; length < bytes.length; length++) {
    await expect(readContent(bytes.subarray(0, length))).rejects.toThrow(
      /cut short/,
    );
  }
});

test("a file over 100 MB is refused without being read", async () => {
  const bytes = jest.fn();
  await expect(readExport({ size: 100 * 2 ** 20 + 1, bytes })).rejects.toThrow(
    /over 100 MB/,
  );
  expect(bytes).not.toHaveBeenCalled();
});

test.each([
  ["items.0.title", " ", "Item 1"],
  ["items.0.title", "x".repeat(121), "Item 1"],
  ["items.0.priceMinor", 45.5, "Item 1"],
  ["items.0.priceMinor", "4500", "Item 1"],
  ["items.0.currency", "XYZ", "Item 1"],
  ["items.0.sourceUrl", "javascript:alert(1)", "Item 1"],
  ["items.0.categoryId", "gone", "Item 1"],
  ["items.0.listId", "gone", "Item 1"],
  ["items.0.stashedAt", "2026-02-30T12:00:00.000Z", "Item 1"],
  ["items.0.stashedAt", "2026-12-01T12:00:00", "Item 1"],
  ["items.0.dueAt", "2026-12-09T12:00:00.000Z", "Item 1"],
  ["items.0.decidedAt", null, "Item 1"],
  ["items.0.answers", { usage: "daily" }, "Item 1"],
  ["items.0.regret", "glad", "Item 1"],
  ["outsidePurchases.0.amountMinor", 0, "Outside purchase 1"],
  ["outsidePurchases.0.date", "02/12/2026", "Outside purchase 1"],
  ["budgets.0.monthKey", "2026-13", "Budget 1"],
  ["settings.defaultCooldownMinutes", 90, "The settings record"],
])("%s of %j is refused by record and field", async (path, value, record) => {
  await expect(readWith(path, value)).rejects.toThrow(
    `${record} has a missing or wrong “${path.split(".").at(-1)}”.`,
  );
});

test.each([
  ["items.1", plainExport().items[0], /Item 2 has the same “id”/],
  ["items.1", null, /Item 2 is not a record/],
  [
    "lists.1",
    { ...plainExport().lists[0], id: "second" },
    /more than one default list/,
  ],
  ["budgets", undefined, /“budgets” is missing/],
  ["settings", undefined, /“settings” is missing/],
  ["format", "1", /“format” is missing or wrong/],
])("a bad %s is refused with its cause", async (path, value, cause) => {
  await expect(readWith(path, value)).rejects.toThrow(cause);
});

test("any value in any field is read or refused, and never crashes the reader", async () => {
  const { format, settings, ...tables } = plainExport();
  const paths = Object.entries(tables).flatMap(([table, [record]]) =>
    Object.keys(record).map((field) => `${table}.0.${field}`),
  );
  const property = fc.asyncProperty(
    fc.constantFrom(...paths),
    fc.jsonValue(),
    (path, value) =>
      readWith(path, value).then(
        (data) => data.items.length === 1,
        (error) => error instanceof Refusal,
      ),
  );
  await fc.assert(property, { seed: 1, numRuns: 500 });
});

test.each([
  ["an object that can't be a string", '{"toString":1,"valueOf":1}'],
  ["a very deep list", "[".repeat(50_000) + "]".repeat(50_000)],
  ["a very deep object", `${'{"a":'.repeat(50_000)}1${"}".repeat(50_000)}`],
])("%s anywhere is read or refused", async (_, json) => {
  const paths = [
    ...Object.keys(plainExport()),
    "drafts",
    "items.0.answers.usage",
    ...Object.keys(SETTINGS_READERS).map((field) => `settings.${field}`),
    ...Object.entries(TABLE_READERS).flatMap(([table, readers]) =>
      Object.keys(readers).map((field) => `${table}.0.${field}`),
    ),
  ];
  const crashes = [];
  for (const path of paths) {
    const text = JSON.stringify(set(plainExport(), path, "@"));
    await readContent(text.replace('"@"', json)).catch(
      (error) => error instanceof Refusal || crashes.push(path),
    );
  }
  expect(crashes).toEqual([]);
  await expect(readContent(json)).rejects.toThrow(Refusal);
});

test("near the size limit, whatever is restored can be exported and restored again", async () => {
  const limit = jest.replaceProperty(MAX_MEGABYTES, "records", 0.05);
  const outcomes = new Set();
  for (let count = 40; count < 100; count += 3) {
    const [item] = plainExport().items;
    const items = Array.from({ length: count }, (_, id) => ({
      ...item,
      id: `${id}`,
    }));
    const data = await readWith("items", items).catch((error) => error);
    outcomes.add(data instanceof Refusal);
    if (data instanceof Refusal) expect(data.message).toMatch(/over 0.05 MB/);
    else expect(await readContent(await exportBytes(data))).toEqual(data);
  }
  expect(outcomes.size).toBe(2);
  limit.restore();
});
