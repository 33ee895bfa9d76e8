import { createStore, del, get, set } from "idb-keyval";
import memoize from "lodash/memoize";

const store = createStore("cooldown-photos", "photos");

export const keepFile = async (temporaryUri, name) => {
  await set(name, await (await fetch(temporaryUri)).blob(), store);
  URL.revokeObjectURL(temporaryUri);
};

export const fileUri = memoize(async (name) => {
  const blob = await get(name, store);
  return blob ? URL.createObjectURL(blob) : null;
});

export const deleteFile = async (name) => {
  await del(name, store);
  URL.revokeObjectURL(await fileUri.cache.get(name));
  fileUri.cache.delete(name);
};

export const deleteTemporaryFile = (uri) => URL.revokeObjectURL(uri);

export const withTemporaryFile = (bytes, work) => {
  const uri = URL.createObjectURL(new Blob([bytes]));
  return work(uri).finally(() => URL.revokeObjectURL(uri));
};
