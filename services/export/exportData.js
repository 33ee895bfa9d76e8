import { exportBytes } from "../../rules/export/writeExport";
import { localDay } from "../../utils/dates";
import { inSteps } from "../db/connection";
import { readRecords } from "../db/readRecords";
import clock from "../device/clock";
import { offerFile } from "./files";

export const fileName = (kind) => `cooldown-${localDay(clock.now())}.${kind}`;

/** Offers the records, without the drafts, as a JSON file. */
export const exportData = async (onProgress) => {
  const { drafts, ...data } = await inSteps((step) =>
    readRecords(step, onProgress),
  );
  const bytes = await exportBytes(data);
  await offerFile(fileName("json"), (append) => append(bytes));
};
