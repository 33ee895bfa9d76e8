import { randomUUID } from "expo-crypto";
import { File, Paths } from "expo-file-system";
import { isInSnapshot } from "../db/snapshots";
import { openFolder } from "../device/folder";

export const photoFolder = openFolder("photos");

/** Moves a temporary image into the photo folder. */
export const keepFile = async (temporaryUri, name) =>
  photoFolder.moveIn(new File(temporaryUri), name);

export const fileUri = async (name) => photoFolder.file(name).uri;

/** A photo that a snapshot needs stays until that snapshot goes. */
export const deleteFile = async (name) => {
  if (!(await isInSnapshot(name))) await photoFolder.remove(name);
};

const discard = (file) => {
  if (file.exists) file.delete();
};

export const deleteTemporaryFile = (uri) => discard(new File(uri));

/** Gives `work` the address of a file that holds `bytes` until it is done. */
export const withTemporaryFile = async (bytes, work) => {
  const file = new File(Paths.cache, randomUUID());
  try {
    file.write(bytes);
    return await work(file.uri);
  } finally {
    discard(file);
  }
};
