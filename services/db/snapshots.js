// A snapshot is two files: its records, as a backup holds them, and a label. The label is written
// last and removed first, so a snapshot that is listed is whole.
import memoize from "lodash/memoize";
import sortBy from "lodash/sortBy";
import { checkExport } from "../../rules/export/readExport";
import { EXPORT_FORMAT, photoNames } from "../../rules/export/records";
import { exportText } from "../../rules/export/writeExport";
import Refusal from "../../rules/Refusal";
import { hasExpired } from "../../rules/snapshots";
import clock from "../device/clock";
import { openFolder } from "../device/folder";
import OpenError from "./OpenError";
import { readRecords } from "./readRecords";
import { one } from "./rows";

export const snapshotFolder = openFolder("snapshots");

const labelFile = (id) => `${id}.label`;
const recordsFile = (id) => `${id}.json`;
export const damagedFile = () => `damaged-${clock.now()}.db`;

const readLabel = (name) =>
  snapshotFolder.text(name).then((text) => {
    try {
      return JSON.parse(text);
    } catch {
      return null;
    }
  });

/** Each snapshot's `{ id, kind, at, items, photos }`, newest first whatever the clock did. */
export const listSnapshots = async () => {
  const names = await snapshotFolder.names();
  const labels = await Promise.all(
    names.filter((name) => name.endsWith(".label")).map(readLabel),
  );
  return sortBy(labels.filter(Boolean), "id").reverse();
};

const neededPhotos = memoize(
  async () => new Set((await listSnapshots()).flatMap(({ photos }) => photos)),
);

export const isInSnapshot = (photo) =>
  neededPhotos().then(
    (names) => names.has(photo),
    (error) => {
      neededPhotos.cache.clear();
      throw error;
    },
  );

const changing =
  (change) =>
  (...args) =>
    change(...args).finally(() => neededPhotos.cache.clear());

const remove = async ({ id }) => {
  await snapshotFolder.remove(labelFile(id));
  await snapshotFolder.remove(recordsFile(id));
};

/** The database's records as `{ data, text }`, after the check that a restore would make. */
export const readChecked = async (step, onProgress) => {
  const pause = () => step((db) => db.isInTransactionAsync());
  const records = await readRecords(step, onProgress);
  const data = await checkExport(
    { format: EXPORT_FORMAT, ...records },
    pause,
  ).catch((error) => {
    throw error instanceof Refusal ? new OpenError("damaged", error) : error;
  });
  const isBlank = !records.settings.onboarded && data.items.length === 0;
  return { data, text: await exportText(data, pause), isBlank };
};

/** Keeps checked records and their text. `kind` is daily, restore, migration or repair. */
export const saveSnapshot = changing(async (kind, { data, text }) => {
  const [newest] = await listSnapshots();
  const isRepeat =
    newest && text === (await snapshotFolder.text(recordsFile(newest.id)));
  if (isRepeat && kind === "daily") return;

  const id = (newest?.id ?? 0) + 1;
  await snapshotFolder.write(recordsFile(id), text);
  if (text !== (await snapshotFolder.text(recordsFile(id))))
    throw new Error("A snapshot did not read back as it was written");
  const label = {
    id,
    kind,
    at: clock.now(),
    items: data.items.length,
    photos: photoNames(data),
  };
  await snapshotFolder.write(labelFile(id), JSON.stringify(label));
  if (isRepeat) await remove(newest);
});

/** `step(task)` runs each piece of the work on the database. */
export const takeSnapshot = async (kind, step, onProgress) => {
  const records = await readChecked(step, onProgress);
  if (records.isBlank) return;
  await step(async (db) => {
    // Damage can hide rows without an error, and a copy without them must not become the newest.
    const { count } = await one(db, "SELECT total(count) AS count FROM totals");
    if (count !== records.data.items.length) throw new OpenError("damaged");
    await saveSnapshot(kind, records);
  });
};

/** A snapshot's records, checked and ready to restore. */
export const readSnapshot = async ({ id }) =>
  checkExport(JSON.parse(await snapshotFolder.text(recordsFile(id))));

/** Removes what has had its time, the newest snapshot aside, and what a kill left unfinished. */
export const pruneSnapshots = changing(async () => {
  const now = clock.now();
  const kept = new Set();
  for (const [index, snapshot] of (await listSnapshots()).entries()) {
    if (index > 0 && hasExpired(snapshot, now)) await remove(snapshot);
    else kept.add(labelFile(snapshot.id)).add(recordsFile(snapshot.id));
  }
  for (const name of await snapshotFolder.names()) {
    const [, at] = name.match(/^damaged-(\d+)/) ?? [];
    const isOver = at ? hasExpired({ at: Number(at) }, now) : !kept.has(name);
    if (isOver) await snapshotFolder.remove(name);
  }
});

export const deleteSnapshots = changing(snapshotFolder.empty);
