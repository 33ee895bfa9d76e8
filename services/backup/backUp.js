import {
  isWholePhoto,
  photoEntry,
  RECORDS_ENTRY,
} from "../../rules/export/backupFile";
import { checkSize } from "../../rules/export/limits";
import { photoNames } from "../../rules/export/records";
import { exportBytes } from "../../rules/export/writeExport";
import { inSteps } from "../db/connection";
import { readRecords } from "../db/readRecords";
import clock from "../device/clock";
import { setFlags } from "../device/flags";
import { fileName } from "../export/exportData";
import { offerFile } from "../export/files";
import { createZip } from "../export/zip";
import { photoFolder } from "../photos/files";

const RECORDS_SHARE = 0.2;

/** Offers a zip of the records, drafts and photos. Gives the number of photos that it left out. */
export const backUp = async (onProgress = () => {}) => {
  const startedAt = clock.now();
  const data = await inSteps((step) =>
    readRecords(step, (share) => onProgress(share * RECORDS_SHARE)),
  );
  const names = photoNames(data);
  let leftOut = 0;
  let size = 0;

  await offerFile(fileName("zip"), async (append) => {
    const zip = createZip((bytes) => {
      checkSize("backup", (size += bytes.length));
      append(bytes);
    });
    zip.add(RECORDS_ENTRY, await exportBytes(data));
    for (const [index, name] of names.entries()) {
      const bytes = await photoFolder.bytes(name).catch(() => null);
      if (isWholePhoto(bytes)) zip.add(photoEntry(name), bytes);
      else leftOut++;
      onProgress(RECORDS_SHARE + ((1 - RECORDS_SHARE) * index) / names.length);
    }
    zip.end();
  });
  await setFlags({ backupAt: startedAt });
  return leftOut;
};
