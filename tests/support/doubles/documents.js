// The share sheet of expo-sharing and the picker of expo-document-picker.
import { Directory, File, Paths } from "./fileSystem";

/** `shared` is the text of the last file shared. `picked` is what the user picks next, or null to cancel. */
export const documents = { shared: null, picked: null };

export const shareAsync = async (uri) => {
  if (!uri.startsWith("file://"))
    throw new Error("Only local file URLs are supported");
  documents.shared = await new File(uri).text();
};

export const getDocumentAsync = async () => {
  if (documents.picked === null) return { canceled: true, assets: null };
  const folder = new Directory(Paths.cache, "DocumentPicker");
  folder.create({ idempotent: true });
  const copy = new File(folder, "picked.json");
  copy.write(documents.picked);
  return { canceled: false, assets: [{ uri: copy.uri, name: copy.name }] };
};
