import { Paths } from "expo-file-system";
import fs from "node:fs";
import Refusal from "../../rules/Refusal";
import { replaceData } from "../../services/commands/restore";
import { chooseExport } from "../../services/export/chooseExport";
import { createZip } from "../../services/export/zip";
import { jpeg, namesIn, zipOf } from "../support/backups";
import { rowsOf } from "../support/data";
import { documents } from "../support/doubles/documents";
import { plainExport } from "../support/exportFile";

jest.mock("expo-sharing", () => require("../support/doubles/documents"));
jest.mock("expo-document-picker", () =>
  require("../support/doubles/documents"),
);

const MB = 2 ** 20;

const recordsWith = (...photos) => {
  const file = plainExport();
  const items = photos.map((imageUri, index) => ({
    ...file.items[0],
    id: `item${index}`,
    imageUri,
  }));
  return JSON.stringify({ ...file, items });
};
const BACKUP = {
  "export.json": recordsWith("a.jpeg"),
  "photos/a.jpeg": jpeg(),
};

const open = (zip) => {
  documents.picked = zip;
  return chooseExport();
};

/** Changes the size that the listing gives for each entry whose name matches. */
const declaring = (zip, name, size) => {
  for (let at = 0; (at = zip.indexOf("PK\x01\x02", at + 1)) >= 0;) {
    if (zip.toString("latin1", at + 46, at + 46 + name.length) === name)
      zip.writeUInt32LE(size, at + 24);
  }
  return zip;
};

const manyPhotos = Object.fromEntries(
  Array.from({ length: 401 }, (_, index) => [`photos/${index}`, "x"]),
);

test.each([
  [
    "holds other files",
    zipOf({ "notes.txt": "hi" }),
    /isn't a Cooldown backup/,
  ],
  ["is empty", zipOf({}), /isn't a Cooldown backup/],
  [
    "holds other JSON",
    zipOf({ "export.json": "{}" }),
    /isn't a Cooldown export/,
  ],
  ...["../a.jpeg", "photos/../../a", "/a.jpeg", "..\\a.jpeg", "C:\\a.jpeg"].map(
    (name) => [`names ${name}`, zipOf({ ...BACKUP, [name]: "x" }), /outside/],
  ),
  [
    "has too many records",
    declaring(zipOf(BACKUP), "export.json", 100 * MB + 1),
    /over 100 MB/,
  ],
  [
    "has too large a photo",
    declaring(zipOf(BACKUP), "photos/", 10 * MB + 1),
    /over 10 MB/,
  ],
  [
    "has too much in all",
    declaring(zipOf({ ...BACKUP, ...manyPhotos }), "photos/", 10 * MB),
    /over 4000 MB/,
  ],
  [
    "unpacks to more than it says",
    declaring(zipOf({ "export.json": Buffer.alloc(MB) }), "export.json", 99),
    /records in the zip are damaged/,
  ],
])("a zip that %s is refused with its cause", async (_, zip, cause) => {
  await expect(open(zip)).rejects.toThrow(cause);
  expect(fs.readdirSync(`${Paths.cache.path}/DocumentPicker`)).toEqual([]);
});

test("a zip cut at any byte is called cut short", async () => {
  const zip = zipOf(BACKUP);
  for (let length = 2; length < zip.length; length++)
    await expect(open(zip.subarray(0, length))).rejects.toThrow(/cut short/);
});

test("a zip with any byte changed is refused, or gives the same records and the photo or none", async () => {
  const zip = zipOf(BACKUP);
  const { items } = await open(zip);
  for (let at = 0; at < zip.length; at++) {
    const changed = Buffer.from(zip);
    changed[at] ^= 0x81;
    const data = await open(changed).catch((error) => error);
    if (data instanceof Refusal) continue;
    expect(data.items).toEqual(items);
    const photo = await data.readPhoto("a.jpeg");
    expect([null, [...jpeg()]]).toContainEqual(photo && [...photo]);
  }
});

test("missing and broken photos are left out and counted", async () => {
  const names = ["good", "missing", "text", "cut"].map(
    (name) => `${name}.jpeg`,
  );
  const zip = zipOf({
    "export.json": recordsWith(...names, "good.jpeg", "sub/dir.jpeg"),
    "photos/good.jpeg": jpeg(),
    "photos/text.jpeg": "<html>",
    "photos/cut.jpeg": jpeg().subarray(0, 6),
    "photos/sub/dir.jpeg": jpeg(),
    "photos/unused.jpeg": jpeg(),
  });
  expect(await replaceData(await open(zip))).toBe(4);
  expect(rowsOf("items").map(({ imageUri }) => imageUri)).toEqual([
    "good.jpeg",
    null,
    null,
    null,
    "good.jpeg",
    null,
  ]);
  expect(namesIn("photos")).toEqual(["good.jpeg"]);
});

test("a backup that was unpacked and zipped again on a Mac restores", async () => {
  const zip = zipOf({
    "__MACOSX/cooldown/._export.json": "attributes",
    "cooldown/photos/a.jpeg": BACKUP["photos/a.jpeg"],
    "cooldown/export.json": BACKUP["export.json"],
  });
  expect(await replaceData(await open(zip))).toBe(0);
  expect(namesIn("photos")).toEqual(["a.jpeg"]);
});

test("a backup with more photos than a plain zip can list still opens", async () => {
  const parts = [];
  const zip = createZip((bytes) => parts.push(bytes));
  zip.add("export.json", Buffer.from(BACKUP["export.json"]));
  const photo = jpeg();
  for (let number = 0; number < 2 ** 16; number++)
    zip.add(`photos/${number}.jpeg`, photo);
  zip.end();
  const { readPhoto } = await open(Buffer.concat(parts));
  expect([...(await readPhoto("65535.jpeg"))]).toEqual([...photo]);
});
