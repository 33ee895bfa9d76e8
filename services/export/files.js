import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, FileMode, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import report from "../device/report";

const TYPES = {
  ".json": { mimeType: "application/json", UTI: "public.json" },
  ".zip": { mimeType: "application/zip", UTI: "public.zip-archive" },
};

const discard = (entry) => {
  try {
    if (entry.exists) entry.delete();
  } catch (error) {
    report(error);
  }
};

const offers = () => new Directory(Paths.cache, "exports");

const withHandle = async (file, mode, work) => {
  const handle = file.open(mode);
  try {
    return await work(handle);
  } finally {
    handle.close();
  }
};

/**
 * Opens the share sheet on a file that `fill(append)` writes. The file outlives the sheet,
 * since the receiving app may read it later.
 */
export const offerFile = async (name, fill) => {
  const folder = offers();
  discard(folder);
  folder.create({ idempotent: true });
  const file = new File(folder, name);
  try {
    file.create({ overwrite: true });
    await withHandle(file, FileMode.WriteOnly, (handle) =>
      fill((bytes) => handle.writeBytes(bytes)),
    );
  } catch (error) {
    discard(file);
    throw error;
  }
  await shareAsync(file.uri, TYPES[file.extension]);
};

/** The last file offered holds items that may since have been deleted. */
export const discardOffersBefore = (day) => {
  if (offers().exists)
    offers()
      .list()
      .filter(({ name }) => !name.includes(day))
      .forEach(discard);
};

/** The file that the user picks, as `{ size, slice(start, length), close }`, or null if they cancel. */
export const pickFile = async () => {
  // Any type is offered, because mail and chat apps often relabel files.
  const { canceled, assets } = await getDocumentAsync({
    copyToCacheDirectory: true,
  });
  if (canceled) return null;
  const copy = new File(assets[0].uri);
  return {
    size: copy.size,
    slice: (start, length) =>
      withHandle(copy, FileMode.ReadOnly, (handle) => {
        handle.offset = start;
        return handle.readBytes(length);
      }),
    close: () => discard(copy),
  };
};

/** The cache holds exports, and the libraries' copies of picked photos and fetched pages. */
export const emptyCache = () => Paths.cache.list().forEach(discard);
