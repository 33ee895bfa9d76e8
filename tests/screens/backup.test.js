import {
  comeBackAfter,
  launch,
  openTab,
  relaunch,
  screen,
  see,
  seeNo,
  tap,
} from "../support/app";
import { addPhoto, entriesOf, namesIn } from "../support/backups";
import { rowsOf, seed } from "../support/data";
import { documents } from "../support/doubles/documents";
import { sqlite } from "../support/doubles/sqlite";
import { insertRow, makeHistory } from "../support/seed";
import { DAY, START } from "../support/time";
import { deleteAllData } from "../../services/commands/deleteAll";
import { backUp } from "../../services/backup/backUp";

jest.mock("expo-sharing", () => ({
  ...jest.requireActual("expo-sharing"),
  ...require("../support/doubles/documents"),
}));
jest.mock("expo-document-picker", () =>
  require("../support/doubles/documents"),
);

const CARD = /on this device only/;

const addDraft = (id, fields) =>
  insertRow(sqlite.handle, "drafts", {
    id,
    title: id,
    currency: "USD",
    categoryId: rowsOf("categories")[0].id,
    cooldownMinutes: 1440,
    ...fields,
  });

test("Back up everything shares one zip, counts a lost photo, and Settings then says when", async () => {
  await seed({ imageUri: addPhoto("tent.jpeg") }, { imageUri: "gone.jpeg" });
  addDraft("kettle", { imageUri: addPhoto("kettle.jpeg") });
  await launch("/Settings");
  see(/None made yet/);
  await tap("Back up everything");
  see("1 photo was missing or broken, and was left out");

  const entries = entriesOf(documents.shared);
  expect(Object.keys(entries)).toEqual([
    "export.json",
    "photos/tent.jpeg",
    "photos/kettle.jpeg",
  ]);
  expect(JSON.parse(entries["export.json"]).drafts).toMatchObject([
    { title: "kettle" },
  ]);
  await relaunch("/Settings");
  see(/Last made Wed, Jan 6/);
});

test("a new phone restores a backup from onboarding, with no set-up", async () => {
  await seed({ title: "Tent", imageUri: addPhoto("tent.jpeg") });
  await backUp();
  await deleteAllData();
  await launch();
  documents.picked = documents.shared;
  await tap("Restore from export");
  await tap("Restore my data");

  expect(screen).toHavePathname("/");
  see("Restored 1 item");
  see("Tent");
  expect(namesIn("photos")).toEqual(["tent.jpeg"]);
  expect(namesIn("snapshots")).toEqual([]);
});

test("a backup's drafts join the ones that are here, each once", async () => {
  await seed({});
  addDraft("both");
  addDraft("theirs");
  await launch("/Settings");
  await tap("Back up everything");
  sqlite.handle.exec("DELETE FROM drafts WHERE id = 'theirs'");
  addDraft("ours");

  documents.picked = documents.shared;
  await tap("Restore from export");
  see(/1 item, 2 drafts/);
  await tap("Replace my data");
  expect(rowsOf("drafts").map(({ id }) => id)).toEqual([
    "both",
    "theirs",
    "ours",
  ]);
});

test("Stash suggests a backup from 10 decisions on, monthly at most, and only after a new one", async () => {
  // Long ago, so that no weekly card takes the place.
  const decideOne = async (decidedAt) => {
    await seed({ state: "skipped", decidedAt });
    await relaunch();
  };
  await seed(
    ...makeHistory(9, START - 60 * DAY).map((item) => ({
      ...item,
      state: "skipped",
      regret: null,
    })),
  );
  await launch();
  seeNo(CARD);
  await decideOne(START - 60 * DAY);
  see(CARD);

  await tap("Not now");
  await comeBackAfter(30 * DAY);
  seeNo(CARD);
  await comeBackAfter(DAY);
  await tap("Back up everything");
  expect(entriesOf(documents.shared)).toHaveProperty(["export.json"]);
  seeNo(CARD);

  const backedUpAt = Date.now();
  await comeBackAfter(40 * DAY);
  seeNo(CARD);
  await decideOne(backedUpAt + DAY);
  see(CARD);
  await openTab("Settings");
  see(/Last made Sat, Feb 6/);
});
