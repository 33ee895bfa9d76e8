import fs from "node:fs";
import { join } from "node:path";
import { Paths } from "expo-file-system";
import {
  comeBackAfter,
  control,
  launch,
  openTab,
  quit,
  relaunch,
  screen,
  see,
  seeNo,
  tap,
  type,
  wait,
} from "../support/app";
import {
  addPhoto,
  databasePath,
  namesIn,
  PAGE,
  pageOf,
  spoil,
  zeroed,
} from "../support/backups";
import { itemById, rowsOf, seed, takeReports } from "../support/data";
import { documents } from "../support/doubles/documents";
import { disk } from "../support/doubles/fileSystem";
import { sqlite } from "../support/doubles/sqlite";
import { plainExport } from "../support/exportFile";
import { makeHistory } from "../support/seed";
import { DAY, START } from "../support/time";

jest.mock("expo-sharing", () => ({
  ...jest.requireActual("expo-sharing"),
  ...require("../support/doubles/documents"),
}));
jest.mock("expo-document-picker", () =>
  require("../support/doubles/documents"),
);

const SKIPS = [
  { id: "tent", title: "Tent", state: "skipped", priceMinor: 10000 },
  { id: "lamp", title: "Lamp", state: "skipped", priceMinor: 2500 },
];

const expectKept = (amount) =>
  expect(screen.getByTestId("money-kept")).toHaveTextContent(amount);

const passDays = async (count) => {
  await comeBackAfter(count * DAY);
  await wait(2000);
};

const labels = () => namesIn("snapshots").filter((name) => /label/.test(name));
const filesAside = () =>
  namesIn("snapshots").filter((name) => /damaged/.test(name));

/** Opens the app again on a file that `change` has spoiled, and gives that file. */
const relaunchAfter = async (change, url) => {
  await quit();
  const bytes = Buffer.from(spoil(change));
  await launch(url);
  takeReports();
  return bytes;
};

// Too many for the check at launch, so the damage lies in wait.
const seedLargeHistory = () =>
  seed(
    ...makeHistory(150, START).map((item) => ({
      ...item,
      reflectionNote: "語".repeat(2000),
    })),
  );

describe("damage to what can be derived mends itself", () => {
  test.each(["itemsByDue", "totals"])("a page of %s zeroed", async (name) => {
    await seed(...SKIPS);
    await launch();
    const items = rowsOf("items");
    await relaunchAfter(zeroed(pageOf(name)));
    expectKept("$125.00");
    expect(rowsOf("items")).toEqual(items);
  });

  test("the last page cut off", async () => {
    await seed(...SKIPS);
    await launch();
    await relaunchAfter((bytes) => bytes.subarray(0, -PAGE));
    expectKept("$125.00");
  });

  test("a wrong total, which no statement fails on", async () => {
    await seed(...SKIPS);
    sqlite.handle.exec("UPDATE totals SET minor = 1");
    await launch();
    expectKept("$125.00");
  });

  test("an index that only one screen reads", async () => {
    await seedLargeHistory();
    await launch();
    const { rootpage } = rowsOf("sqlite_schema").find(
      ({ name }) => name === "itemsByDecision",
    );
    await relaunchAfter(zeroed(rootpage));
    expect(filesAside()).toEqual([]);
    const quiet = jest.spyOn(console, "error").mockImplementation(() => {});
    await openTab("History");
    quiet.mockRestore();
    takeReports();
    expect(filesAside()).toHaveLength(1);
    seeNo("This screen couldn't be shown");
    expect(screen.getByTestId("money-kept")).toBeOnTheScreen();
  });

  test("a large file is checked as the app is left, once a day", async () => {
    await seedLargeHistory();
    await launch();
    const totals = rowsOf("totals");
    sqlite.handle.exec("UPDATE totals SET minor = 1");
    await passDays(1);
    expect(filesAside()).toEqual([]);
    await comeBackAfter(0);
    expect(filesAside()).toHaveLength(1);
    expect(rowsOf("totals")).toEqual(totals);
  });

  test("with no room to mend it, the disk is named and the file is left", async () => {
    await seed(...SKIPS);
    await launch();
    disk.isFull = true;
    const bytes = await relaunchAfter(zeroed(pageOf("totals")));
    see("This device is out of space");
    expect(fs.readFileSync(databasePath()).equals(bytes)).toBe(true);

    disk.isFull = false;
    await relaunch();
    takeReports();
    expectKept("$125.00");
  });
});

describe("lost records are named, with three ways on", () => {
  const reachRecovery = async (change = () => zeroed(pageOf("items"))) => {
    await seed({ ...SKIPS[0], imageUri: addPhoto("tent.jpeg") }, SKIPS[1]);
    await launch();
    await passDays(1);
    const bytes = await relaunchAfter(change());
    see("Your data is damaged");
    return bytes;
  };

  test("the latest snapshot, with the damaged file kept aside for 30 days", async () => {
    const bytes = await reachRecovery();
    await tap("Restore the latest snapshot");
    await tap("Restore my data");
    see("Restored 2 items");
    expectKept("$125.00");
    expect(itemById("tent").imageUri).toBe("tent.jpeg");
    const aside = join(Paths.document.path, "snapshots", filesAside()[0]);
    expect(fs.readFileSync(aside).equals(bytes)).toBe(true);

    await passDays(29);
    expect(filesAside()).toHaveLength(1);
    await passDays(1);
    expect(filesAside()).toEqual([]);
  });

  test("an export, after a bad file that changes nothing", async () => {
    await reachRecovery();
    documents.picked = "{}";
    await tap("Restore from export");
    await tap("Close");
    expect(filesAside()).toEqual([]);
    documents.picked = JSON.stringify(plainExport());
    await tap("Restore from export");
    await tap("Restore my data");
    expectKept("$45.00");
  });

  test("starting again, which leaves the snapshot to go back to", async () => {
    await reachRecovery();
    await tap("Start again");
    await tap("Start with no data");
    await tap("Get started");
    see("Nothing stashed yet");
    expect(filesAside()).toHaveLength(1);

    await relaunch("/Settings");
    await tap("Snapshots");
    await tap(/Jan 7/);
    await tap("Restore my data");
    see("Restored 2 items");
  });

  test("a file that is emptied is not taken for a new phone", async () => {
    await reachRecovery(() => () => Buffer.alloc(0));
    await relaunch();
    takeReports();
    expect(control("Restore the latest snapshot")).toBeOnTheScreen();
  });
});

describe("with damage that the app has not met yet", () => {
  beforeEach(async () => {
    await seedLargeHistory();
    await launch();
    await relaunchAfter(zeroed(pageOf("items")), "/Settings");
    see("Your data");
  });

  test("Restore works", async () => {
    documents.picked = JSON.stringify(plainExport());
    await tap("Restore from export");
    await tap("Replace my data");
    see("Restored 1 item");
    expect(filesAside()).toHaveLength(1);
  });

  test("Delete all works", async () => {
    await tap("Delete all data");
    await type("Type DELETE to confirm", "DELETE");
    await tap("Delete everything");
    expect(screen).toHavePathname("/screens/Onboarding");
    expect(rowsOf("items")).toEqual([]);
  });

  test("the day's snapshot meets it", async () => {
    await passDays(1);
    see("Your data is damaged");
    expect(labels()).toEqual([]);
    takeReports();
  });

  test("Export says that the data is damaged", async () => {
    await tap("Export data");
    see("Your data is damaged");
    takeReports();
  });
});

describe("snapshots", () => {
  const deleteItem = (id) =>
    sqlite.handle.prepare("DELETE FROM items WHERE id = ?").run(id);

  test("one follows each day with changes, and goes after 7 days unless it is the newest", async () => {
    await seed({ ...SKIPS[0], imageUri: addPhoto("tent.jpeg") }, SKIPS[1]);
    await launch();
    await wait(2000);
    expect(labels()).toEqual([]);
    await passDays(1);
    await passDays(1);
    expect(labels()).toEqual(["1.label"]);

    deleteItem("tent");
    await passDays(5);
    expect(labels()).toEqual(["1.label", "2.label"]);
    expect(namesIn("photos")).toEqual(["tent.jpeg"]);
    await passDays(1);
    expect(namesIn("snapshots")).toEqual(["2.json", "2.label"]);
    expect(namesIn("photos")).toEqual([]);
    await passDays(100);
    expect(labels()).toEqual(["2.label"]);
  });

  test("one undoes a wrong restore, with the photos", async () => {
    await seed({ ...SKIPS[0], imageUri: addPhoto("tent.jpeg") }, SKIPS[1]);
    await launch("/Settings");
    const items = rowsOf("items");
    await tap("Snapshots");
    see(/There is none yet/);
    await tap("Close");
    documents.picked = JSON.stringify(plainExport());
    await tap("Restore from export");
    await tap("Replace my data");

    await relaunch("/Settings");
    await tap("Snapshots");
    see("Before a restore · 2 items");
    await tap(/Jan 6/);
    await tap("Replace my data");
    see("Restored 2 items");
    expect(rowsOf("items")).toEqual(items);
    expect(namesIn("photos")).toEqual(["tent.jpeg"]);
  });
});
