import fc from "fast-check";
import omit from "lodash/omit";
import { SETTINGS_READERS, TABLE_READERS } from "../../rules/export/records";
import { backUp } from "../../services/backup/backUp";
import { deleteAllData } from "../../services/commands/deleteAll";
import { replaceData } from "../../services/commands/restore";
import { inSteps, transact } from "../../services/db/connection";
import { rebuildDerived } from "../../services/db/derived";
import { readRecords } from "../../services/db/readRecords";
import { chooseExport } from "../../services/export/chooseExport";
import { exportData } from "../../services/export/exportData";
import { sync } from "../../services/sync";
import { overviewStore } from "../../services/sync/live";
import { lengthOf, tidyLine } from "../../utils/text";
import { addPhoto, jpeg, photosHere } from "../support/backups";
import { rowsOf, seed } from "../support/data";
import { documents } from "../support/doubles/documents";
import { sqlite } from "../support/doubles/sqlite";
import { insertRow, makeHistory } from "../support/seed";
import { DAY, START } from "../support/time";

jest.mock("expo-sharing", () => require("../support/doubles/documents"));
jest.mock("expo-document-picker", () =>
  require("../support/doubles/documents"),
);

const READERS = { ...TABLE_READERS, settings: SETTINGS_READERS };

const name = fc
  .oneof(
    fc.string({ unit: "grapheme", maxLength: 12 }),
    fc.constantFrom("007", "null", '{"a":1}', "'; --"),
  )
  .map(tidyLine)
  .filter((text) => lengthOf(text) >= 1 && lengthOf(text) <= 40);
const currency = fc.constantFrom("USD", "EUR", "JPY", "KWD");
const amountMinor = fc.integer({ min: 1, max: 999_999_999 });
const time = fc.integer({ min: START - 900 * DAY, max: START });
const instant = time.map((ms) => new Date(ms).toISOString());
const bit = fc.constantFrom(0, 1);
const minute = fc.nat(1439);
const maybe = (value) => fc.option(value, { freq: 2 });

// A reader that looks for the zip's own signatures would cut these short.
const photo = fc
  .tuple(fc.uint8Array(), fc.constantFrom("", "PK\x03\x04", "PK\x07\x08"))
  .map(([noise, mark]) => jpeg([...noise, ...Buffer.from(mark), ...noise]));

const purchase = {
  title: name,
  priceMinor: maybe(fc.oneof(fc.constant(0), amountMinor)),
  priceUnseen: bit,
  currency,
  imageUri: maybe(fc.constantFrom("a.jpeg", "b.jpeg", "c.jpeg")),
  sourceUrl: maybe(fc.constant("https://shop.example/a?b=%C3%A9")),
  listId: fc.constantFrom("wishes", "snacks"),
  linkedToId: maybe(fc.constant("first")),
};

const item = fc
  .record({
    ...purchase,
    category: fc.constantFrom("Clothing", "Other"),
    state: fc.constantFrom("waiting", "ready", "bought", "skipped"),
    days: fc.constantFrom(10 / 1440, 3, 365, 900),
    decidedAt: time,
    stashedMinute: minute,
    decidedEarly: bit,
    sleepOffered: bit,
    boughtLaterAt: maybe(instant),
    score: fc.constantFrom(null, 25, 75),
    firstAnswers: maybe(
      fc.constant({
        usage: "daily",
        ownAlternative: true,
        affordable: false,
        fullPriceStillWant: true,
      }),
    ),
    reflectionQuestion: name,
    reflectionNote: maybe(fc.string({ unit: "binary" })),
    noteWrittenAt: maybe(instant),
    regret: fc.constantFrom(null, "glad", "regret", "unsure"),
  })
  .map((brief) => ({
    ...brief,
    regret: brief.state === "bought" ? brief.regret : null,
    boughtLaterAt: brief.state === "skipped" ? brief.boughtLaterAt : null,
    firstAnswers: brief.score && brief.firstAnswers,
  }));

const draft = fc.record({
  ...purchase,
  categoryId: fc.constantFrom("own", "another"),
  cooldownMinutes: fc.constantFrom(30, 1440),
});

const settings = fc
  .tuple(
    fc.record({
      currency,
      defaultCooldownMinutes: fc.constantFrom(1440, 10080),
      notifyDue: bit,
      notifyWeekly: bit,
      quietFrom: minute,
      quietTo: minute,
    }),
    maybe(
      fc.record({
        goalName: name,
        goalMinor: amountMinor,
        goalCurrency: currency,
        goalSetAt: instant,
      }),
    ),
    maybe(fc.record({ payMinor: amountMinor, payCurrency: currency })),
  )
  .map(([basics, goal, pay]) => ({
    ...basics,
    ...(goal && { ...goal, goalSetOn: goal.goalSetAt.slice(0, 10) }),
    ...pay,
  }));

const phone = fc.record({
  items: fc.array(item, { maxLength: 12 }),
  drafts: fc.array(draft, { maxLength: 3 }),
  photos: fc.array(photo, { minLength: 3, maxLength: 3 }),
  settings,
  title: name,
  money: fc.record({ currency, amountMinor }),
  date: fc.constantFrom("2024-02-29", "2027-01-01"),
});

const fill = async ({ items, drafts, photos, title, money, date, ...own }) => {
  await deleteAllData();
  const db = sqlite.handle;
  const changes = Object.keys(own.settings).map((key) => `${key} = @${key}`);
  db.prepare(`UPDATE settings SET ${changes}`).run(own.settings);
  for (const id of ["own", "another"])
    insertRow(db, "categories", { id, name: title, builtIn: 0 });
  for (const [sortIndex, id] of ["wishes", "snacks"].entries()) {
    const list = { id, name: title, cooldownMinutes: 30, sortIndex };
    insertRow(db, "lists", { ...list, isDefault: 0 });
  }
  const categoryId = items.length % 2 ? "own" : "another";
  const bought = { id: date, title, ...money, categoryId, date };
  insertRow(db, "outsidePurchases", bought);
  insertRow(db, "budgets", { monthKey: date.slice(0, 7), ...money });
  await seed({ id: "first", state: "skipped" }, ...items);
  drafts.forEach((row, id) => insertRow(db, "drafts", { id: `${id}`, ...row }));
  photos.forEach((bytes, index) => {
    const file = `${"abc"[index]}.jpeg`;
    if ([...items, ...drafts].some(({ imageUri }) => imageUri === file))
      addPhoto(file, bytes);
  });
  // The seed leaves out the look-up columns that the app fills.
  await transact(rebuildDerived);
};

const everything = () => {
  const { kept, counts } = overviewStore.getState();
  const tables = rowsOf("sqlite_schema").filter(({ type }) => type === "table");
  const rows = tables.map(({ name: table }) => [
    table,
    // An emptied total stays as a row of zeros.
    rowsOf(table).filter(({ count }) => count !== 0),
  ]);
  return { kept, counts, photos: photosHere(), ...Object.fromEntries(rows) };
};

const moveToNewPhone = async (save, onProgress) => {
  await save(onProgress);
  await deleteAllData();
  expect(everything()).toMatchObject({ items: [], drafts: [] });
  expect(photosHere()).toEqual({});
  documents.picked = documents.shared;
  await replaceData(await chooseExport(), onProgress);
  await sync();
  return everything();
};

// A long check pauses on a timer.
beforeEach(() => jest.useFakeTimers({ now: START, doNotFake: ["setTimeout"] }));

test("back up, delete all and restore give the same records, drafts, photos and totals, in every field", async () => {
  const values = {};
  const property = fc.asyncProperty(phone, async (data) => {
    await fill(data);
    await sync();
    const before = everything();
    expect(await moveToNewPhone(backUp)).toEqual(before);

    for (const [table, readers] of Object.entries(READERS))
      for (const field in readers)
        for (const row of before[table])
          (values[`${table}.${field}`] ??= new Set()).add(row[field]);
  });
  await fc.assert(property, {
    seed: 1,
    numRuns: process.env.FULL_TESTS ? 50 : 10,
  });

  // A new field that no run varies would prove nothing.
  const unvaried = Object.keys(values).filter((key) => values[key].size < 2);
  expect(unvaried).toEqual(["settings.onboarded"]);
});

test("an export makes the same trip without the drafts and photos", async () => {
  const property = fc.asyncProperty(phone, async (data) => {
    const items = data.items.map((brief) => omit(brief, "imageUri"));
    await fill({ ...data, items });
    await sync();
    const expected = { ...everything(), drafts: [], photos: {} };
    expect(await moveToNewPhone(exportData)).toEqual(expected);
  });
  await fc.assert(property, {
    seed: 2,
    numRuns: process.env.FULL_TESTS ? 15 : 2,
  });
});

test("a long history makes the trip in steps, each reported as progress", async () => {
  await seed(...makeHistory(600, START));
  await sync();
  const before = everything();
  const onProgress = jest.fn();
  expect(await moveToNewPhone(exportData, onProgress)).toEqual(before);

  const shares = onProgress.mock.calls.flat();
  const oneWay = shares.slice(0, shares.indexOf(1) + 1);
  expect(oneWay).toEqual([...oneWay].sort((a, b) => a - b));
  expect(new Set(oneWay).size).toBeGreaterThan(5);
  expect(shares.at(-1)).toBe(1);
});

test("a write gets its turn while the records are being read, and the result is of one moment", async () => {
  await seed(...makeHistory(600, START));
  const order = [];
  let write;
  const { items } = await inSteps((step) =>
    readRecords(step, (share) => {
      order.push(share === 1 ? "read" : "reading");
      if (share < 0.3) return;
      write ??= transact((db) =>
        db.execAsync("UPDATE items SET title = 'New'"),
      ).then(() => order.push("written"));
    }),
  );
  expect(order.indexOf("written")).toBeLessThan(order.indexOf("read"));
  expect(new Set(items.map(({ title }) => title))).toEqual(new Set(["New"]));
});
