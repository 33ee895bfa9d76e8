import mapValues from "lodash/mapValues";
import pickBy from "lodash/pickBy";
import { TABLES } from "../fields";

export const EXPORT_FORMAT = 2;

// Each table's exported fields, with their readers.
const { settings, drafts, ...tables } = mapValues(TABLES, (fields) =>
  pickBy(mapValues(fields, "read")),
);

export const SETTINGS_READERS = settings;
export const DRAFT_READERS = drafts;
export const TABLE_FIELDS = tables;
