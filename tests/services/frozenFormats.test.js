// The fixtures are what format 1 left on people's devices. Every version must open them, so never rewrite them.
import Database from "better-sqlite3";
import noop from "lodash/noop";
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
import { rowsOf } from "../support/data";
import { documents } from "../support/doubles/documents";
import { sqlite } from "../support/doubles/sqlite";

jest.mock("expo-sharing", () => require("../support/doubles/documents"));
jest.mock("expo-document-picker", () =>
  require("../support/doubles/documents"),
);

const EXPORT = fs.readFileSync("tests/fixtures/format-1.json", "utf8");

const openFrozenDatabase = async (change = "") => {
  await read(noop);
  const path = sqlite.handle.name;
  await closeDatabase();
  fs.copyFileSync("tests/fixtures/format-1.db", path);
  new Database(path).exec(change).close();
  await read(noop);
};

const expectWorkingData = async ({ format, ...records }) => {
  await exportData();
  expect(JSON.parse(documents.shared)).toMatchObject(records);
  await decideItem("trainers", "skipped");
  expect(overviewStore.getState()).toMatchObject({
    kept: {
      minor: 17300,
      others: [{ currency: "JPY", minor: 1200 }],
      unpriced: 1,
    },
    counts: { waiting: 1, ready: 0, decided: 5 },
  });
};

test("a format 1 database opens with all of its records, and takes writes", async () => {
  await openFrozenDatabase();
  await sync();
  expect(overviewStore.getState().drafts).toMatchObject([
    { title: "Camping stove" },
  ]);
  await expectWorkingData(JSON.parse(EXPORT));
});

test("a format 1 database gains what format 2 works out, and keeps its open Undo", async () => {
  await openFrozenDatabase(`
    UPDATE items SET title = 'Łódź T-shirt', searchText = 'łodz t-shirt' WHERE state = 'bought';
    INSERT INTO undos SELECT id, 'ready', 0 FROM items WHERE state = 'skipped' LIMIT 1`);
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

test("a format 1 database migrates to the same schema as a new one", async () => {
  const readSchema = () =>
    rowsOf("sqlite_schema")
      .flatMap(({ sql }) => sql?.replace(/\s+/g, " ") ?? [])
      .sort();
  await read(noop);
  const fresh = readSchema();
  await openFrozenDatabase();
  expect(readSchema()).toEqual(fresh);
});

test("a format 1 export restores with all of its records, and takes writes", async () => {
  documents.picked = EXPORT;
  await replaceData(await chooseExport());
  const file = JSON.parse(EXPORT);
  await expectWorkingData({
    ...file,
    items: file.items.map((item) => ({ ...item, imageUri: null })),
  });
});
