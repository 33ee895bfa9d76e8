import AsyncStorage from "@react-native-async-storage/async-storage";
import { Paths } from "expo-file-system";
import fs from "node:fs";
import { join } from "node:path";
import { currentContext } from "../../services/sync/context";
import Notifier from "../../services/notifier";
import {
  choose,
  comeBackAfter,
  control,
  launch,
  openTab,
  relaunch,
  screen,
  see,
  seeNo,
  tap,
  type,
  wait,
} from "../support/app";
import { addPhoto, namesIn } from "../support/backups";
import { itemById, rowsOf, seed, takeReports } from "../support/data";
import { documents } from "../support/doubles/documents";
import { disk } from "../support/doubles/fileSystem";
import { sqlite } from "../support/doubles/sqlite";
import { plainExport } from "../support/exportFile";
import { startAsPro } from "../support/pro";
import { insertRow, makeHistory } from "../support/seed";
import { DAY, START } from "../support/time";
import { lookAtWidget, nativeWidget } from "../support/widget";

jest.mock("expo-sharing", () => ({
  ...jest.requireActual("expo-sharing"),
  ...require("../support/doubles/documents"),
}));
jest.mock("expo-document-picker", () =>
  require("../support/doubles/documents"),
);

const photoNames = () => namesIn("photos");

const contentsOf = (folder) =>
  fs
    .readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) =>
      fs.readFileSync(join(entry.parentPath, entry.name), "latin1"),
    );

const pick = async (file) => {
  documents.picked = typeof file === "string" ? file : JSON.stringify(file);
  await tap("Restore from export");
};

const restore = async (file) => {
  await pick(file);
  await tap(/^Re(place|store) my data$/);
};

const withItems = (...changes) => {
  const file = plainExport();
  return {
    ...file,
    items: changes.map((change) => ({ ...file.items[0], ...change })),
  };
};

test("an export holds every record and no entitlement, and Settings says so", async () => {
  await startAsPro();
  const [lamp] = await seed({ title: "Desk lamp", score: 50 });
  await launch("/Settings");
  see(/no photos, drafts or Pro/);
  await tap("Export data");

  const file = JSON.parse(documents.shared);
  expect(Object.keys(file).sort()).toEqual(Object.keys(plainExport()).sort());
  expect(Object.keys(file.items[0])).toEqual(
    expect.arrayContaining(Object.keys(plainExport().items[0])),
  );
  expect(file).toMatchObject({
    format: 2,
    items: [{ id: lamp.id, title: "Desk lamp", answers: { affordable: true } }],
    lists: [{ isDefault: true }],
    settings: { currency: "USD", notifyDue: true },
  });
});

test("an export stays in the cache for the app that receives it, until the next day", async () => {
  await seed({});
  await launch("/Settings");
  await tap("Export data");
  expect(contentsOf(Paths.cache.path)).toHaveLength(1);
  await comeBackAfter(DAY);
  await wait(2000);
  expect(contentsOf(Paths.cache.path)).toEqual([]);
});

test("a restore says what the file holds, and changes nothing until it is confirmed", async () => {
  await seed({ id: "tent", title: "Tent" });
  await launch("/Settings");
  await pick(plainExport());
  see(
    "The file holds 1 item, 1 list, 1 category, 1 outside purchase, 1 budget and settings.",
  );
  await tap("Cancel");
  expect(itemById("tent")).toBeDefined();
  expect(contentsOf(Paths.cache.path)).toEqual([]);

  await restore(withItems({ id: "a" }, { id: "b" }));
  see("Restored 2 items");
  expect(rowsOf("items")).toMatchObject([
    { id: "a", listId: "main" },
    { id: "b", listId: "main" },
  ]);
  expect(rowsOf("categories")).toHaveLength(6);
  expect(await Notifier.pending()).toEqual([]);
  expect(lookAtWidget().texts).toContain("$90.00");
  await openTab("Stash");
  expect(screen.getByTestId("money-kept")).toHaveTextContent("$90.00");
});

test("a file with no default list gets one, with the file's default cooldown", async () => {
  await seed();
  await launch("/Settings");
  const file = plainExport();
  await restore({
    ...file,
    lists: [],
    settings: { ...file.settings, defaultCooldownMinutes: 1440 },
  });
  expect(rowsOf("lists")).toMatchObject([
    { id: itemById("lamp").listId, isDefault: 1, cooldownMinutes: 1440 },
  ]);
});

test("a restore keeps items over the free limit, and can't grant Pro", async () => {
  await seed();
  await launch("/Settings");
  const overdue = [..."abcdefg"].map((id) => ({
    id,
    state: "waiting",
    decidedAt: null,
  }));
  const file = withItems(...overdue);
  await restore({
    ...file,
    entitlement: { tier: "pro" },
    settings: { ...file.settings, tier: "pro" },
  });
  expect(rowsOf("items").map(({ state }) => state)).toEqual(
    Array(7).fill("ready"),
  );
  expect(currentContext().pro).toBe(false);
  await openTab("Stash");
  see("7 / 5");
});

test("a restore keeps the photos that are here, deletes the rest with its snapshot, and points at nothing else", async () => {
  await seed(
    { imageUri: addPhoto("kept.jpg") },
    { imageUri: addPhoto("dropped.jpg") },
  );
  await launch("/Settings");
  const names = [
    "kept.jpg",
    "elsewhere.jpg",
    "../SQLite/cooldown.db",
    "https://shop.example/a.jpg",
  ];
  await restore(
    withItems(
      ...names.map((imageUri, index) => ({ id: `item${index}`, imageUri })),
    ),
  );
  expect(rowsOf("items").map(({ imageUri }) => imageUri)).toEqual([
    "kept.jpg",
    null,
    null,
    null,
  ]);
  await comeBackAfter(29 * DAY);
  await wait(2000);
  expect(photoNames()).toEqual(["dropped.jpg", "kept.jpg"]);
  await comeBackAfter(DAY);
  await wait(2000);
  expect(photoNames()).toEqual(["kept.jpg"]);
});

test("a bad file gets its cause and a cancelled pick gets nothing, with the data untouched", async () => {
  await seed({ title: "Tent" });
  const before = rowsOf("items");
  await launch("/Settings");
  await pick(withItems({ id: "a" }, { id: "b", priceMinor: -1 }));
  see("Item 2 has a missing or wrong “priceMinor”. Your data is unchanged.");
  await tap("Close");

  documents.picked = null;
  await tap("Restore from export");
  seeNo(/Your data is unchanged|The file holds/);
  expect(rowsOf("items")).toEqual(before);
});

test("a full disk during an export or a restore says so and loses nothing", async () => {
  await seed({ title: "Tent", imageUri: addPhoto("tent.jpg") });
  const before = rowsOf("items");
  await launch("/Settings");

  disk.isFull = true;
  await tap("Export data");
  see(/Couldn't export/);
  expect(contentsOf(Paths.cache.path)).toEqual([]);
  await tap("Back up everything");
  see(/Couldn't back up/);
  see(/None made yet/);
  expect(contentsOf(Paths.cache.path)).toEqual([]);

  disk.isFull = false;
  await pick(plainExport());
  disk.isFull = true;
  await tap("Replace my data");
  see(/nothing changed/);
  expect(namesIn("snapshots")).toEqual([]);
  await tap("Cancel");

  disk.isFull = false;
  sqlite.handle.pragma("max_page_count = 1");
  await restore(
    withItems(
      ...Array.from({ length: 400 }, (_, index) => ({ id: `item${index}` })),
    ),
  );
  see(/nothing changed/);
  expect(takeReports()).toEqual([
    ...Array(3).fill("No space left on device"),
    "database or disk is full",
  ]);
  expect(rowsOf("items")).toEqual(before);
  expect(photoNames()).toEqual(["tent.jpg"]);
});

test("Delete all needs the word, leaves no item text anywhere, keeps Pro and ends at onboarding", async () => {
  const SECRET = /zanzibar/i;
  const secret = {
    title: "Zanzibar rug",
    reflectionNote: "zanzibar ".repeat(200),
    sourceUrl: "https://zanzibar.example/",
  };
  await startAsPro();
  const [{ categoryId }] = await seed(
    { ...secret, imageUri: addPhoto("rug.jpg"), days: 1 },
    { ...secret, days: 30 },
    ...makeHistory(300, START).map((item) => ({ ...item, ...secret })),
  );
  insertRow(sqlite.handle, "drafts", {
    id: "draft",
    title: secret.title,
    currency: "USD",
    categoryId,
    cooldownMinutes: 1440,
  });
  await launch("/Settings");
  await choose("Dark");
  await wait(6 * DAY);
  await wait(2000);
  await tap("Export data");
  Notifier.fireDue();

  const traces = async () => ({
    database: contentsOf(sqlite.directory).some((bytes) => SECRET.test(bytes)),
    cache: contentsOf(Paths.cache.path).length > 0,
    snapshots: namesIn("snapshots").length > 0,
    photos: photoNames().length > 0,
    flags: /dark/.test(await AsyncStorage.getItem("flags")),
    widget: SECRET.test(JSON.stringify(nativeWidget)),
    pending: (await Notifier.pending()).length > 0,
    delivered: (await Notifier.delivered()).length > 0,
  });
  expect(Object.values(await traces())).not.toContain(false);

  await tap("Delete all data");
  await type("Type DELETE to confirm", "delete");
  see("Type it in capital letters.");
  expect(control("Delete everything")).toBeDisabled();
  await type("Type DELETE to confirm", "DELETE ");
  await tap("Delete everything");

  expect(screen).toHavePathname("/screens/Onboarding");
  expect(Object.entries(await traces()).filter(([, isLeft]) => isLeft)).toEqual(
    [],
  );
  await relaunch();
  await tap("Get started");
  see("Nothing stashed yet");
  expect(currentContext().pro).toBe(true);
});

test("drafts outlive a restore, with their photo and category", async () => {
  await seed({});
  const home = () =>
    rowsOf("categories").find(({ name }) => name === "Home").id;
  insertRow(sqlite.handle, "drafts", {
    id: "draft",
    title: "Kettle",
    currency: "USD",
    imageUri: addPhoto("kettle.jpeg"),
    categoryId: home(),
    cooldownMinutes: 1440,
  });
  await launch("/Settings");
  await restore(plainExport());

  expect(rowsOf("drafts")).toMatchObject([
    { title: "Kettle", categoryId: home() },
  ]);
  expect(photoNames()).toEqual(["kettle.jpeg"]);
});
