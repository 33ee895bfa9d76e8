import memoize from "lodash/memoize";
import { isInSnapshot } from "../db/snapshots";
import { openFolder } from "../device/folder";

export const photoFolder = openFolder("photos");

export const keepFile = async (temporaryUri, name) => {
  await photoFolder.write(name, await (await fetch(temporaryUri)).blob());
  URL.revokeObjectURL(temporaryUri);
};

export const fileUri = memoize(async (name) => {
  const blob = await photoFolder.blob(name);
  if (blob) return URL.createObjectURL(blob);
  // A restore may bring it back.
  fileUri.cache.delete(name);
  return null;
});

export const deleteFile = async (name) => {
  if (await isInSnapshot(name)) return;
  await photoFolder.remove(name);
  URL.revokeObjectURL(await fileUri.cache.get(name));
  fileUri.cache.delete(name);
};

export const deleteTemporaryFile = (uri) => URL.revokeObjectURL(uri);

export const withTemporaryFile = (bytes, work) => {
  const uri = URL.createObjectURL(new Blob([bytes]));
  return work(uri).finally(() => URL.revokeObjectURL(uri));
};
