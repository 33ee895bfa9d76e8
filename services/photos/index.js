import { randomUUID } from "expo-crypto";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";
import { inTurn } from "../db/connection";
import { all, insert, LIST } from "../db/rows";
import report from "../device/report";
import { deleteFile, deleteTemporaryFile, keepFile } from "./files";

const MAX_SIDE = 600;

// Photos in an open form, which no record points to yet.
const held = new Set();

const shrink = async (uri, format) => {
  const context = ImageManipulator.manipulate(uri);
  let image = await context.renderAsync();
  if (Math.max(image.width, image.height) > MAX_SIDE) {
    const side = image.width >= image.height ? "width" : "height";
    image = await context.resize({ [side]: MAX_SIDE }).renderAsync();
  }
  return (await image.saveAsync({ format, compress: 0.85 })).uri;
};

/** Stores a resized copy and gives its file name. Call `releasePhoto` once it is saved or dropped. */
export const storePhoto = async (uri, mimeType) => {
  // JPEG would turn the clear ground of a cut-out black, so it is only for what can't have one.
  const isOpaque = /jpe?g|hei[cf]/i.test(mimeType);
  const format = isOpaque ? SaveFormat.JPEG : SaveFormat.PNG;
  const small = await shrink(uri, format);
  const name = `${randomUUID()}.${format}`;
  held.add(name);
  // Listed before it exists, so that a crash can't leave a file that nothing knows of.
  await inTurn((db) => insert(db, "loosePhotos", { name }));
  await keepFile(small, name);
  return name;
};

/** Lets the user choose from their library. Gives the stored name, or null if they cancel. */
export const pickPhoto = async () => {
  const { canceled, assets } = await launchImageLibraryAsync({
    mediaTypes: ["images"],
  });
  if (canceled) return null;
  const [{ uri, mimeType }] = assets;
  // The picker's full-size copy would outlive the item.
  return storePhoto(uri, mimeType).finally(() => deleteTemporaryFile(uri));
};

/** Deletes the files that have lost their last item or draft. */
export const sweepPhotos = () =>
  inTurn(async (db) => {
    const loose = await all(
      db,
      `SELECT name, EXISTS (SELECT 1 FROM items WHERE imageUri = name)
         OR EXISTS (SELECT 1 FROM drafts WHERE imageUri = name) AS used
       FROM loosePhotos`,
    );
    const free = loose.filter(({ name }) => !held.has(name));
    if (free.length === 0) return;
    for (const { name, used } of free) if (!used) await deleteFile(name);
    await db.runAsync(`DELETE FROM loosePhotos WHERE name IN ${LIST}`, [
      JSON.stringify(free.map(({ name }) => name)),
    ]);
  });

export const releasePhoto = (name) => {
  held.delete(name);
  return sweepPhotos().catch(report);
};
