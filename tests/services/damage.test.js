import fs from "node:fs";
import { checkIfSmall, keepUp } from "../../services/backup/upkeep";
import { decideItem } from "../../services/commands/decisions";
import { replaceData } from "../../services/commands/restore";
import { damageStore } from "../../services/db/connection";
import { listSnapshots, readSnapshot } from "../../services/db/snapshots";
import { loadApp } from "../../services/startup";
import { overviewStore } from "../../services/sync/live";
import { PAGE, spoil } from "../support/backups";
import { rowsOf, seed, takeReports } from "../support/data";
import { disk } from "../support/doubles/fileSystem";
import { sqlite } from "../support/doubles/sqlite";
import { endProcess } from "../support/process";
import { makeHistory } from "../support/seed";
import { START } from "../support/time";

const RUNS = process.env.FULL_TESTS ? 200 : 30;

let state = 19;
const random = (limit) => (state = (state * 48271) % 2147483647) % limit;
const noise = (length) => Buffer.from({ length }).map(() => random(256));
const somePage = (bytes) => random(bytes.length / PAGE) * PAGE;
const pageAt = (bytes, at) => bytes.subarray(at, at + PAGE);

const inPlace = (change) => (bytes) => {
  change(bytes);
  return bytes;
};

const DAMAGE = {
  "a page zeroed": inPlace((bytes) => pageAt(bytes, somePage(bytes)).fill(0)),
  "a page of noise": inPlace((bytes) =>
    bytes.set(noise(PAGE), somePage(bytes)),
  ),
  "a page written to the wrong place": inPlace((bytes) =>
    bytes.set(pageAt(bytes, somePage(bytes)), somePage(bytes)),
  ),
  "a sector zeroed": inPlace((bytes) => {
    const at = random(bytes.length / 512) * 512;
    bytes.fill(0, at, at + 512);
  }),
  "a few bytes of noise": inPlace((bytes) =>
    bytes.set(noise(16), random(bytes.length - 16)),
  ),
  "a bit flipped in a page's header": inPlace(
    (bytes) => (bytes[somePage(bytes) + random(16)] ^= 1 << random(8)),
  ),
  // Bytes 60 to 63 hold the format, where a higher number rightly means a newer version.
  "a bit flipped in the file's header": inPlace(
    (bytes) => (bytes[random(63)] ^= 1 << random(8)),
  ),
  "a bit flipped anywhere": inPlace(
    (bytes) => (bytes[random(bytes.length)] ^= 1 << random(8)),
  ),
  "the last pages cut off": (bytes) =>
    bytes.subarray(0, -PAGE * (1 + random(3))),
  "a cut anywhere": (bytes) => bytes.subarray(0, random(bytes.length)),
};

const figures = () => {
  const { kept, counts } = overviewStore.getState();
  return { kept, counts, days: rowsOf("dayTotals") };
};

/** Launches and decides an item, as far as the damage allows. */
const runThrough = () =>
  loadApp()
    .then(checkIfSmall)
    .then(() => decideItem("lamp", "skipped"));

test(`after each of ${RUNS} kinds of damage the totals are right, by themselves or from the snapshot`, async () => {
  await seed({ id: "lamp" }, ...makeHistory(120, START, 200));
  await loadApp();
  await keepUp();
  const items = rowsOf("items");
  const untouched = `${disk.root}-untouched`;
  await endProcess();
  fs.cpSync(disk.root, untouched, { recursive: true });
  await runThrough();
  const expected = figures();

  const outcomes = { unharmed: 0, repaired: 0, recovered: 0 };
  for (let run = 0; run < RUNS; run++) {
    const [kind, damage] = Object.entries(DAMAGE)[run % 10];
    await endProcess();
    fs.rmSync(disk.root, { recursive: true });
    fs.cpSync(untouched, disk.root, { recursive: true });
    spoil(damage);

    const failure = await runThrough().then(
      () => null,
      (error) => error,
    );
    takeReports();
    const [latest] = await listSnapshots();
    if (failure) {
      const seen = { run, kind, failure, isDamaged: damageStore.getState() };
      expect(seen).toEqual({ ...seen, isDamaged: true });
      await replaceData(await readSnapshot(latest));
      expect(rowsOf("items")).toEqual(items);
      await decideItem("lamp", "skipped");
    }
    expect({ run, kind, ...figures() }).toEqual({ run, kind, ...expected });
    expect(sqlite.handle.pragma("integrity_check", { simple: true })).toBe(
      "ok",
    );
    const wasRepaired = latest.kind === "repair";
    outcomes[failure ? "recovered" : wasRepaired ? "repaired" : "unharmed"]++;
  }
  fs.rmSync(untouched, { recursive: true });
  for (const count of Object.values(outcomes))
    expect(count).toBeGreaterThan(RUNS / 10);
});
