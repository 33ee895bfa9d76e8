import { photoFolder } from "./files";

/** Lists for the next sweep each photo that no record names, such as those that a snapshot held. */
export const loosenUnusedPhotos = async (db) =>
  db.runAsync(
    `INSERT OR IGNORE INTO loosePhotos SELECT value FROM json_each(?)
     WHERE NOT EXISTS (SELECT 1 FROM items WHERE imageUri = value)
       AND NOT EXISTS (SELECT 1 FROM drafts WHERE imageUri = value)`,
    [JSON.stringify(await photoFolder.names())],
  );
