// Usage: node copier <folder> <job> [step]. Does one job on the app's data, and dies at that step of it.
import fs from "node:fs";
import { join } from "node:path";
import { backUp } from "../../services/backup/backUp";
import { keepUp } from "../../services/backup/upkeep";
import { replaceData } from "../../services/commands/restore";
import { read } from "../../services/db/connection";
import { listSnapshots, readSnapshot } from "../../services/db/snapshots";
import { chooseExport } from "../../services/export/chooseExport";
import { photoFolder } from "../../services/photos/files";
import { loadApp } from "../../services/startup";
import { documents } from "../support/doubles/documents";
import { disk } from "../support/doubles/fileSystem";
import { sqlite } from "../support/doubles/sqlite";
import { seedItems } from "../support/seed";

const [root, job, fatalStep] = process.argv.slice(2);
disk.root = root;
const BACKUP = join(root, "backup.zip");

const photoOf = (id) => Buffer.from(`\xFF\xD8\xFF${id}\xFF\xD9`, "latin1");

const fill = async (ids) => {
  sqlite.handle.exec("DELETE FROM items");
  const items = ids.map((id) => ({ id, imageUri: `${id}.jpeg` }));
  seedItems(sqlite.handle, items, Date.now());
  for (const id of ids) await photoFolder.write(`${id}.jpeg`, photoOf(id));
};

/** The ids of the items, each marked if its photo is not whole. */
const describe = async (items) => {
  const ids = [];
  for (const { id, imageUri } of items) {
    const bytes = imageUri && (await photoFolder.bytes(imageUri));
    ids.push(bytes && photoOf(id).equals(bytes) ? id : `${id} without photo`);
  }
  return ids.join();
};

/** Each statement and each change to a file is a step. A write that is fatal gets half-way. */
const dieAtStep = () => {
  let steps = 0;
  const step = (lastAct) => {
    if (++steps !== Number(fatalStep)) return;
    lastAct?.();
    process.kill(process.pid, "SIGKILL");
  };
  sqlite.pause = step;
  const { writeFileSync, renameSync, rmSync } = fs;
  Object.assign(fs, {
    writeFileSync: (target, bytes, options) => {
      step(() => writeFileSync(target, bytes.slice(0, bytes.length >> 1)));
      writeFileSync(target, bytes, options);
    },
    renameSync: (...args) => step() ?? renameSync(...args),
    rmSync: (...args) => step() ?? rmSync(...args),
  });
};

const JOBS = {
  // Leaves a backup of "new", a snapshot of "old", and "old" with one more in the database.
  prepare: async () => {
    await loadApp();
    await fill(["new1", "new2"]);
    await backUp();
    fs.writeFileSync(BACKUP, documents.shared);
    await fill(["old1"]);
    await keepUp();
    await fill(["old1", "old2"]);
  },
  snapshot: keepUp,
  backup: backUp,
  restore: async () => {
    documents.picked = fs.readFileSync(BACKUP);
    await replaceData(await chooseExport());
  },
  repair: async () => {
    sqlite.handle.exec("UPDATE totals SET minor = 1");
    await keepUp();
  },
  // As a user would: launches, and takes the latest snapshot if recovery is offered.
  look: async () => {
    await loadApp().catch(async () =>
      replaceData(await readSnapshot((await listSnapshots())[0])),
    );
    const items = await read((db) => db.getAllAsync("SELECT * FROM items"));
    const snapshots = [];
    for (const snapshot of await listSnapshots())
      snapshots.push(await describe((await readSnapshot(snapshot)).items));
    console.log(JSON.stringify({ items: await describe(items), snapshots }));
  },
};

const run = async () => {
  if (fatalStep) {
    await loadApp();
    // A tiny cache spills pages into the file before the commit, so a kill leaves it half written.
    sqlite.handle.pragma("cache_size = 1");
    dieAtStep();
  }
  await JOBS[job]();
};
run();
