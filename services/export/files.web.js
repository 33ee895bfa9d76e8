import { getDocumentAsync } from "expo-document-picker";

let download = null;

export const emptyCache = () => URL.revokeObjectURL(download);

export const offerFile = async (name, fill) => {
  emptyCache();
  // The browser holds a blob's bytes outside the page, on disk if need be.
  const parts = [];
  await fill((bytes) => parts.push(new Blob([bytes])));
  const type = `application/${name.split(".").pop()}`;
  download = URL.createObjectURL(new Blob(parts, { type }));
  Object.assign(document.createElement("a"), {
    href: download,
    download: name,
  }).click();
};

/** A download lasts only as long as the page. */
export const discardOffersBefore = () => {};

export const pickFile = async () => {
  const { canceled, assets } = await getDocumentAsync({ base64: false });
  if (canceled) return null;
  const [{ file, uri }] = assets;
  return {
    size: file.size,
    slice: async (start, length) =>
      new Uint8Array(await file.slice(start, start + length).arrayBuffer()),
    close: () => URL.revokeObjectURL(uri),
  };
};
