import isPlainObject from "lodash/isPlainObject";
import { t } from "../../utils/i18n";
import { checkSize, fits, refuseFile as refuse } from "./limits";
import {
  countRecords,
  EXPORT_FORMAT,
  RECORDS_PER_STEP,
  SETTINGS_READERS,
  TABLE_READERS,
} from "./records";
import { exportBytes } from "./writeExport";

// The most that a record grows when the fields that it left out are filled in.
const MAX_GROWTH = 5;

const decode = (bytes) => {
  try {
    // `stream` lets a file that stops inside a character through, to be reported as cut short.
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes, {
      stream: true,
    });
  } catch {
    return refuse("notUtf8");
  }
};

const parse = (text) => {
  if (!text.trim()) refuse("empty");
  try {
    return JSON.parse(text);
  } catch {
    if (!/^\s*\{/.test(text)) refuse("notExport");
    return refuse("cutShort");
  }
};

const readRecord = (fields, given, known, name) => {
  if (!isPlainObject(given)) refuse("notRecord", { record: name() });
  const record = {};
  for (const field in fields) {
    record[field] = fields[field](given[field], record, known);
    if (record[field] === undefined)
      refuse("badField", { record: name(), field });
  }
  return record;
};

const checkOutline = (file) => {
  if (Number.isFinite(file.format) && file.format > EXPORT_FORMAT)
    refuse("newer");
  if (!file.items && !file.format) refuse("notExport");
  if (![1, EXPORT_FORMAT].includes(file.format))
    refuse("missing", { part: "format" });
  for (const table in TABLE_READERS) {
    if (!Array.isArray(file[table])) refuse("missing", { part: table });
  }
  if (!file.settings) refuse("missing", { part: "settings" });
};

/**
 * Checks a parsed export and gives its records ready to store, or rejects with a Refusal that
 * names the fault. `onProgress(fraction)` is awaited now and then, so the screen can paint.
 */
export const checkExport = async (parsed, onProgress) => {
  if (!isPlainObject(parsed)) refuse("notExport");
  // Only backups and snapshots hold drafts.
  const file = { drafts: [], ...parsed };
  checkOutline(file);

  const settings = readRecord(SETTINGS_READERS, file.settings, {}, () =>
    t("data.records.settings"),
  );
  const data = { settings };
  const known = { settings };
  const total = countRecords(file);
  let done = 0;

  for (const [table, fields] of Object.entries(TABLE_READERS)) {
    const [key] = Object.keys(fields);
    data[table] = [];
    known[table] = new Set();
    for (const given of file[table]) {
      const name = () =>
        t(`data.records.${table}`, { number: data[table].length + 1 });
      const record = readRecord(fields, given, known, name);
      if (known[table].has(record[key]))
        refuse("repeated", { record: name(), field: key });
      known[table].add(record[key]);
      data[table].push(record);
      if (++done % RECORDS_PER_STEP === 0) await onProgress?.(done / total);
    }
  }

  if (data.lists.filter((list) => list.isDefault).length > 1)
    refuse("twoDefaults");
  return data;
};

/** The same for a file of `size` whose content `bytes()` gives. */
export const readExport = async ({ size, bytes }, onProgress) => {
  checkSize("records", size);
  const data = await checkExport(parse(decode(await bytes())), onProgress);
  // What is restored must fit in an export again.
  if (!fits("records", size * MAX_GROWTH)) await exportBytes(data);
  return data;
};
