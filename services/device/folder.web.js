import { clear, createStore, del, get, keys, set } from "idb-keyval";

/** Each folder is an IndexedDB store of blobs. */
export const openFolder = (folderName) => {
  const store = createStore(`cooldown-${folderName}`, folderName);
  const blob = async (name) => (await get(name, store)) ?? null;
  return {
    blob,
    names: () => keys(store),
    text: async (name) => (await blob(name))?.text() ?? null,
    bytes: async (name) => {
      const found = await blob(name);
      return found && new Uint8Array(await found.arrayBuffer());
    },
    write: (name, content) =>
      set(name, content instanceof Blob ? content : new Blob([content]), store),
    remove: (name) => del(name, store),
    empty: () => clear(store),
  };
};
