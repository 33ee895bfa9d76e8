import chunk from "lodash/chunk";
import { checkSize } from "./limits";
import { EXPORT_FORMAT, RECORDS_PER_STEP } from "./records";

/** JSON with a record on each line. `pause` is awaited now and then, so the screen can paint. */
export const exportText = async ({ settings, ...tables }, pause) => {
  const parts = [`{"format":${EXPORT_FORMAT}`];
  for (const [table, records] of Object.entries(tables)) {
    const pages = [];
    for (const page of chunk(records, RECORDS_PER_STEP)) {
      pages.push(page.map((record) => JSON.stringify(record)).join(",\n"));
      if (page.length === RECORDS_PER_STEP) await pause?.();
    }
    parts.push(`"${table}":[\n${pages.join(",\n")}\n]`);
  }
  return [...parts, `"settings":${JSON.stringify(settings)}}\n`].join(",\n");
};

export const exportBytes = async (data) => {
  const bytes = new TextEncoder().encode(await exportText(data));
  checkSize("records", bytes.length);
  return bytes;
};
