import { storePhoto } from "../photos";
import { withTemporaryFile } from "../photos/files";
import { download, withTimeLimit } from "./download";

const MAX_PHOTO_BYTES = 10 * 1024 * 1024;

// Servers mislabel pictures, so their first bytes are asked.
const isJpeg = (bytes) => bytes[0] === 0xff && bytes[1] === 0xd8;

/** Downloads and stores a photo, as `storePhoto` does. Null if it is missing, broken or too large. */
export const fetchPhoto = async (link, cancel) => {
  try {
    const inlineType = link.match(/^data:([^;]+)/)?.[1];
    if (inlineType) return await storePhoto(link, inlineType);
    const { bytes } = await withTimeLimit(
      (signal) =>
        download(link, {
          accept: "image/jpeg,image/png,image/webp,*/*;q=0.5",
          maxBytes: MAX_PHOTO_BYTES,
          signal,
        }),
      cancel,
    );
    return await withTemporaryFile(bytes, (uri) =>
      storePhoto(uri, isJpeg(bytes) ? "image/jpeg" : null),
    );
  } catch {
    return null;
  }
};
