import { getDocumentAsync } from "expo-document-picker";

let download = null;

export const emptyCache = () => URL.revokeObjectURL(download);

export const handOver = async (name, json) => {
  emptyCache();
  download = URL.createObjectURL(
    new Blob([json], { type: "application/json" }),
  );
  Object.assign(document.createElement("a"), {
    href: download,
    download: name,
  }).click();
};

export const withPickedFile = async (read) => {
  const { canceled, assets } = await getDocumentAsync({ base64: false });
  if (canceled) return null;
  const [{ file, uri }] = assets;
  URL.revokeObjectURL(uri);
  return read({ size: file.size, bytes: () => file.arrayBuffer() });
};
