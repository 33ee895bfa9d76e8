import { storePhoto } from "../photos";
import { withTemporaryFile } from "../photos/files";
import { download, withTimeLimit } from "./download";

const MAX_PHOTO_BYTES = 10 * 1024 * 1024;

/** Downloads and stores a photo, as `storePhoto` does. Null if it is missing, broken or too large. */
export const fetchPhoto = async (link, cancel) => {
  try {
    const { bytes, contentType } = await withTimeLimit(
      (signal) =>
        download(link, {
          accept: "image/jpeg,image/png,image/webp,*/*;q=0.5",
          maxBytes: MAX_PHOTO_BYTES,
          signal,
        }),
      cancel,
    );
    return await withTemporaryFile(bytes, (uri) =>
      storePhoto(uri, contentType),
    );
  } catch {
    return null;
  }
};
