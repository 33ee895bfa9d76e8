import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";

// Resolved on each use, because iOS moves the app's folder on update.
const folder = () => new Directory(Paths.document, "photos");

/** Moves a temporary image into the photo folder. */
export const keepFile = async (temporaryUri, name) => {
  folder().create({ idempotent: true });
  await new File(temporaryUri).move(new File(folder(), name));
};

export const fileUri = async (name) => new File(folder(), name).uri;

const discard = (file) => {
  if (file.exists) file.delete();
};

export const deleteFile = async (name) => discard(new File(folder(), name));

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
