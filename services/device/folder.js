import { Directory, File, Paths } from "expo-file-system";

/** A flat folder of the app's own files. Reading a missing one gives null. */
export const openFolder = (folderName) => {
  // Resolved on each use, because iOS moves the app's folder on update.
  const directory = () => new Directory(Paths.document, folderName);
  const file = (name) => new File(directory(), name);

  const moveIn = (source, name) => {
    directory().create({ idempotent: true });
    return source.move(file(name), { overwrite: true });
  };

  return {
    file,
    moveIn,
    names: async () =>
      (directory().exists ? directory().list() : []).map(({ name }) => name),
    text: async (name) => (file(name).exists ? file(name).text() : null),
    bytes: async (name) => (file(name).exists ? file(name).bytes() : null),
    /** Takes text or bytes. A kill or a full disk leaves the whole file or none. */
    write: async (name, content) => {
      const unfinished = new File(Paths.cache, `${folderName}-${name}`);
      try {
        unfinished.write(content);
        await moveIn(unfinished, name);
      } catch (error) {
        if (unfinished.exists) unfinished.delete();
        throw error;
      }
    },
    remove: async (name) => {
      if (file(name).exists) file(name).delete();
    },
    empty: async () => {
      if (directory().exists) directory().delete();
    },
  };
};
