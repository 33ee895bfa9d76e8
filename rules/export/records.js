import mapValues from "lodash/mapValues";
import pickBy from "lodash/pickBy";
import { TABLES } from "../fields";

export const EXPORT_FORMAT = 2;

/** Long work on records lets the screen paint after this many. */
export const RECORDS_PER_STEP = 250;

// Each table's exported fields, with their readers.
const { settings, ...tables } = mapValues(TABLES, (fields) =>
  pickBy(mapValues(fields, "read")),
);

export const SETTINGS_READERS = settings;
export const TABLE_READERS = tables;

export const countRecords = (data) =>
  Object.keys(tables).reduce((sum, table) => sum + data[table].length, 0);

/** The photos that the items and drafts name, each once. */
export const photoNames = ({ items, drafts }) =>
  [...new Set([...items, ...drafts].map(({ imageUri }) => imageUri))].filter(
    Boolean,
  );
