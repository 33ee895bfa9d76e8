import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import report from "../device/report";

const discard = (entry) => {
  try {
    if (entry.exists) entry.delete();
  } catch (error) {
    report(error);
  }
};

/** The file outlives the share sheet, since the receiving app may read it later. */
export const handOver = async (name, json) => {
  const folder = new Directory(Paths.cache, "exports");
  discard(folder);
  folder.create({ idempotent: true });
  const file = new File(folder, name);
  try {
    file.write(json);
  } catch (error) {
    discard(file);
    throw error;
  }
  await shareAsync(file.uri, {
    mimeType: "application/json",
    UTI: "public.json",
  });
};

/** Gives `read({ size, bytes })` of the file that the user picks, or null if they cancel. */
export const withPickedFile = async (read) => {
  // Any type is offered, because mail and chat apps often relabel JSON.
  const { canceled, assets } = await getDocumentAsync({
    copyToCacheDirectory: true,
  });
  if (canceled) return null;
  const copy = new File(assets[0].uri);
  try {
    return await read({ size: copy.size, bytes: () => copy.bytes() });
  } finally {
    discard(copy);
  }
};

/** The cache holds exports, and the libraries' copies of picked photos and fetched pages. */
export const emptyCache = () => Paths.cache.list().forEach(discard);
