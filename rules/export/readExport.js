import isPlainObject from "lodash/isPlainObject";
import { t } from "../../utils/i18n";
import Refusal from "../Refusal";
import { EXPORT_FORMAT, SETTINGS_READERS, TABLE_FIELDS } from "./records";

const MAX_MEGABYTES = 50;
const RECORDS_PER_STEP = 500;

const refuse = (cause, values) => {
  throw new Refusal(t(`data.badFile.${cause}`, values));
};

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
  if (file?.format > EXPORT_FORMAT) refuse("newer");
  if (!file?.items && !file?.format) refuse("notExport");
  if (![1, EXPORT_FORMAT].includes(file.format))
    refuse("missing", { part: "format" });
  for (const table in TABLE_FIELDS) {
    if (!Array.isArray(file[table])) refuse("missing", { part: table });
  }
  if (!file.settings) refuse("missing", { part: "settings" });
};

/** The number of records in an export's tables. */
export const countRecords = (data) =>
  Object.keys(TABLE_FIELDS).reduce((sum, table) => sum + data[table].length, 0);

/**
 * Checks a whole export file and gives its records ready to store, or rejects with a Refusal that
 * names the fault. `onProgress(fraction)` is awaited now and then, so the screen can paint.
 */
export const readExport = async ({ size, bytes }, onProgress) => {
  if (size > MAX_MEGABYTES * 2 ** 20)
    refuse("tooLarge", { limit: MAX_MEGABYTES });
  const file = parse(decode(await bytes()));
  checkOutline(file);

  const settings = readRecord(SETTINGS_READERS, file.settings, {}, () =>
    t("data.records.settings"),
  );
  const data = { settings };
  const known = { settings };
  const total = countRecords(file);
  let done = 0;

  for (const [table, fields] of Object.entries(TABLE_FIELDS)) {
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
