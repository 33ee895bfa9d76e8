// A backup is a zip of `export.json`, which here holds the drafts too, and a folder of photos.
import sumBy from "lodash/sumBy";
import { checkSize, fits, refuseFile } from "./limits";

export const RECORDS_ENTRY = "export.json";
export const photoEntry = (name) => `photos/${name}`;

const OUTSIDE = /^[/\\]|^[a-z]:|(^|[/\\])\.\.([/\\]|$)/i;
const PHOTO_NAME = /^[\w-]{1,64}\.\w{1,5}$/;
const PHOTO_EDGES = [
  ["\xFF\xD8\xFF", "\xFF\xD9"],
  ["\x89PNG", "IEND\xAEB`\x82"],
];

const asText = (bytes) => String.fromCharCode(...bytes);

/** Whether these are the bytes of a JPEG or PNG, the two kinds that the app stores, to its end. */
export const isWholePhoto = (bytes) =>
  Boolean(bytes) &&
  fits("photo", bytes.length) &&
  PHOTO_EDGES.some(
    ([start, end]) =>
      asText(bytes.subarray(0, start.length)) === start &&
      asText(bytes.subarray(-end.length)) === end,
  );

const sizeOf = (entry) => Math.max(entry.size, entry.packedSize);

/** Checks a zip's listing before anything is unpacked. Gives the records' entry, and `photo(name)`. */
export const findContents = (entries) => {
  if (!entries) refuseFile("zipCutShort");
  if (entries.some(({ name }) => OUTSIDE.test(name))) refuseFile("outside");
  // Unpacking a backup and zipping it again puts it in a folder.
  const records = entries.find(({ name }) =>
    `/${name}`.endsWith(`/${RECORDS_ENTRY}`),
  );
  if (!records) refuseFile("notBackup");
  const folder = records.name.slice(0, -RECORDS_ENTRY.length);

  for (const entry of entries)
    checkSize(entry === records ? "records" : "photo", sizeOf(entry));
  checkSize("backup", sumBy(entries, sizeOf));

  const byName = new Map(entries.map((entry) => [entry.name, entry]));
  const photo = (name) =>
    PHOTO_NAME.test(name) && byName.get(folder + photoEntry(name));
  return { records, photo };
};
