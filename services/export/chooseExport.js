import { findContents, isWholePhoto } from "../../rules/export/backupFile";
import { refuseFile } from "../../rules/export/limits";
import { readExport } from "../../rules/export/readExport";
import { pickFile } from "./files";
import { isZip, readEntries, unpack } from "./zip";

const nextTick = () => new Promise((resolve) => setTimeout(resolve));

const openBackup = async (file, onProgress) => {
  const { records, photo } = findContents(await readEntries(file));
  const bytes = async () =>
    (await unpack(file, records)) ?? refuseFile("zipDamaged");
  return {
    ...(await readExport({ size: records.size, bytes }, onProgress)),
    readPhoto: async (name) => {
      const found = photo(name) && (await unpack(file, photo(name)));
      return isWholePhoto(found) ? found : null;
    },
  };
};

const openExport = ({ size, slice }, onProgress) =>
  readExport({ size, bytes: () => slice(0, size) }, onProgress);

/**
 * The checked records of the export or backup that the user picks, or null if they cancel.
 * A backup adds `readPhoto(name)`. Call `close` when done with either.
 */
export const chooseExport = async (onProgress) => {
  const file = await pickFile();
  if (!file) return null;
  try {
    const open = (await isZip(file)) ? openBackup : openExport;
    const data = await open(file, (share) => {
      onProgress?.(share);
      return nextTick();
    });
    return { ...data, close: file.close };
  } catch (error) {
    file.close();
    throw error;
  }
};
