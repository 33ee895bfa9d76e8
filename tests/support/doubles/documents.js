// The share sheet of expo-sharing and the picker of expo-document-picker.
import fs from "node:fs";
import { Directory, File, Paths } from "./fileSystem";

/** `shared` is the last file shared: a zip's bytes, or text. `picked` is what the user picks next, or null to cancel. */
export const documents = { shared: null, picked: null };

export const shareAsync = async (uri, { mimeType }) => {
  if (!uri.startsWith("file://"))
    throw new Error("Only local file URLs are supported");
  const encoding = mimeType === "application/zip" ? null : "utf8";
  documents.shared = fs.readFileSync(new File(uri).path, encoding);
};

export const getDocumentAsync = async () => {
  if (documents.picked === null) return { canceled: true, assets: null };
  const folder = new Directory(Paths.cache, "DocumentPicker");
  folder.create({ idempotent: true });
  const copy = new File(folder, "picked");
  copy.write(documents.picked);
  return { canceled: false, assets: [{ uri: copy.uri, name: copy.name }] };
};
