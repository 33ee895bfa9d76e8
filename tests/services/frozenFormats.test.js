// The fixtures are what each format left on people's devices. Every version must open them, so never rewrite them.
import Database from "better-sqlite3";
import noop from "lodash/noop";
import omit from "lodash/omit";
import fs from "node:fs";
import { replaceData } from "../../services/commands/restore";
import { decideItem } from "../../services/commands/decisions";
import { closeDatabase, read } from "../../services/db/connection";
import { chooseExport } from "../../services/export/chooseExport";
import { exportData } from "../../services/export/exportData";
import { overviewStore } from "../../services/sync/live";
import { sync } from "../../services/sync";
import { readHistory } from "../../services/queries/items";
import { localMinute } from "../../utils/dates";
import { jpeg, photosHere } from "../support/backups";
import { itemById, rowsOf } from "../support/data";
import { documents } from "../support/doubles/documents";
import { sqlite } from "../support/doubles/sqlite";

jest.mock("expo-sharing", () => require("../support/doubles/documents"));
jest.mock("expo-document-picker", () =>
  require("../support/doubles/documents"),
);

const fixture = (format, kind) => `tests/fixtures/format-${format}.${kind}`;
const recordsOf = (format) =>
  omit(JSON.parse(fs.readFileSync(fixture(format, "json"))), "format");

const openFrozenDatabase = async (format, change = "") => {
  await read(noop);
  const path = sqlite.handle.name;
  await closeDatabase();
  fs.copyFileSync(fixture(format, "db"), path);
  new Database(path).exec(change).close();
  await read(noop);
};

const YEN = [{ currency: "JPY", minor: 1200 }];

describe.each([
  [
    1,
    {
      kept: { minor: 17300, others: YEN, unpriced: 1 },
      counts: { waiting: 1, ready: 0, decided: 5 },
    },
  ],
  [
    2,
    {
      kept: { minor: 20300, others: YEN, unpriced: 1 },
      counts: { waiting: 2, ready: 0, decided: 6 },
      goal: { name: "Lisbon in May", keptMinor: 7500 },
      boughtLater: { others: YEN },
    },
  ],
])("format %i", (format, afterSkip) => {
  const records = recordsOf(format);

  const expectWorkingData = async (expected) => {
    await exportData();
    expect(JSON.parse(documents.shared)).toMatchObject(expected);
    await decideItem("trainers", "skipped");
    expect(overviewStore.getState()).toMatchObject(afterSkip);
  };

  test("its database opens with all of its records, and takes writes", async () => {
    await openFrozenDatabase(format);
    await sync();
    expect(overviewStore.getState().drafts).toMatchObject([
      { title: "Camping stove" },
    ]);
    await expectWorkingData(records);
  });

  test("its database ends with the same schema as a new one", async () => {
    const readSchema = () =>
      rowsOf("sqlite_schema")
        .flatMap(({ sql }) => sql?.replace(/\s+/g, " ") ?? [])
        .sort();
    await read(noop);
    const fresh = readSchema();
    await openFrozenDatabase(format);
    expect(readSchema()).toEqual(fresh);
  });

  test("its export restores with all of its records, and takes writes", async () => {
    documents.picked = fs.readFileSync(fixture(format, "json"));
    await replaceData(await chooseExport());
    await expectWorkingData({
      ...records,
      items: records.items.map((item) => ({ ...item, imageUri: null })),
    });
  });
});

test("a format 2 backup restores with its records, drafts and photos", async () => {
  documents.picked = fs.readFileSync(fixture(2, "zip"));
  await replaceData(await chooseExport());
  await exportData();
  const { items, ...rest } = recordsOf(2);
  expect(JSON.parse(documents.shared)).toMatchObject({
    ...rest,
    items: items.map((item) => omit(item, "imageUri")),
  });
  expect(rowsOf("drafts")).toMatchObject([{ title: "Camping stove" }]);
  expect(photosHere()).toEqual({
    [itemById("tent").imageUri]: jpeg("tent.jpeg").toString("hex"),
  });
});

test("a format 1 database gains what format 2 works out, and keeps its open Undo", async () => {
  await openFrozenDatabase(
    1,
    `
    UPDATE items SET title = 'Łódź T-shirt', searchText = 'łodz t-shirt' WHERE state = 'bought';
    INSERT INTO undos SELECT id, 'ready', 0 FROM items WHERE state = 'skipped' LIMIT 1`,
  );
  expect(
    await read((db) => readHistory(db, { search: "lodz tshirt", limit: 1 })),
  ).toHaveLength(1);
  expect(rowsOf("undos")).toHaveLength(1);
  for (const {
    stashedAt,
    stashedMinute,
    decidedAt,
    dueAt,
    decidedEarly,
  } of rowsOf("items")) {
    expect(stashedMinute).toBe(localMinute(stashedAt));
    expect(decidedEarly).toBe(Number(decidedAt !== null && decidedAt < dueAt));
  }
});
