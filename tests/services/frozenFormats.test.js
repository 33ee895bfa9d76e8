// The fixtures are what format 1 left on people's devices. Every version must open them, so never rewrite them.
import noop from "lodash/noop";
import fs from "node:fs";
import { replaceData } from "../../services/commands/restore";
import { decideItem } from "../../services/commands/decisions";
import { closeDatabase, read } from "../../services/db/connection";
import { chooseExport } from "../../services/export/chooseExport";
import { exportData } from "../../services/export/exportData";
import { overviewStore } from "../../services/sync/live";
import { sync } from "../../services/sync";
import { rowsOf } from "../support/data";
import { documents } from "../support/doubles/documents";
import { sqlite } from "../support/doubles/sqlite";

jest.mock("expo-sharing", () => require("../support/doubles/documents"));
jest.mock("expo-document-picker", () =>
  require("../support/doubles/documents"),
);

const EXPORT = fs.readFileSync("tests/fixtures/format-1.json", "utf8");

const openFrozenDatabase = async () => {
  await read(noop);
  const path = sqlite.handle.name;
  await closeDatabase();
  fs.copyFileSync("tests/fixtures/format-1.db", path);
  await sync();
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
  expect(overviewStore.getState().drafts).toMatchObject([
    { title: "Camping stove" },
  ]);
  await expectWorkingData(JSON.parse(EXPORT));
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
