// Photos, zips and damage, for the tests of backup and recovery.
import { Directory, File, Paths } from "expo-file-system";
import { unzipSync, zipSync } from "fflate";
import mapValues from "lodash/mapValues";
import fs from "node:fs";
import { join } from "node:path";
import { sqlite } from "./doubles/sqlite";

const folder = (name) => new Directory(Paths.document, name);

export const namesIn = (name) =>
  folder(name).exists ? fs.readdirSync(folder(name).path).sort() : [];

/** Starts and ends as a JPEG does. */
export const jpeg = (inside = "pixels") =>
  Buffer.concat([
    Buffer.from([0xff, 0xd8, 0xff]),
    Buffer.from(inside),
    Buffer.from([0xff, 0xd9]),
  ]);

export const addPhoto = (name, bytes = jpeg(name)) => {
  folder("photos").create({ idempotent: true });
  new File(folder("photos"), name).write(bytes);
  return name;
};

/** The photo folder, as hex by name. */
export const photosHere = () =>
  Object.fromEntries(
    namesIn("photos").map((name) => [
      name,
      fs.readFileSync(join(folder("photos").path, name), "hex"),
    ]),
  );

export const zipOf = (entries) =>
  Buffer.from(
    zipSync(mapValues(entries, (value) => new Uint8Array(Buffer.from(value)))),
  );

export const entriesOf = (zip) =>
  mapValues(unzipSync(zip), (bytes) => Buffer.from(bytes));

export const PAGE = 4096;

export const databasePath = () => join(sqlite.directory, "cooldown.db");

/** The number of the last leaf page of a table or an index, in the open database. */
export const pageOf = (name) =>
  sqlite.handle
    .prepare(
      "SELECT max(pageno) FROM dbstat WHERE name = ? AND pagetype = 'leaf'",
    )
    .pluck()
    .get(name);

export const zeroed = (page) => (bytes) =>
  bytes.fill(0, (page - 1) * PAGE, page * PAGE);

/** Replaces the closed database with `change(bytes)`, which it gives. */
export const spoil = (change) => {
  const bytes = change(fs.readFileSync(databasePath()));
  fs.writeFileSync(databasePath(), bytes);
  return bytes;
};
