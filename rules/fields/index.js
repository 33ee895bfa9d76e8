// Each stored field is declared once. What can be edited, drafted, exported and restored follows from it.
import { DAY_MINUTES } from "../../utils/dates";
import { MAX_NAME_LENGTH } from "../categories";
import { MAX_WAIT_DAYS } from "../item";
import { DRAFT_FIELDS, ITEM_FIELDS } from "./items";
import { SETTINGS_FIELDS } from "./settings";
import {
  amount,
  boolean,
  currency,
  day,
  id,
  idIn,
  integer,
  line,
  matching,
  optional,
} from "./values";

const name = line(MAX_NAME_LENGTH);

/** The tables of the user's records. A table comes after those that it points to, and its first field is the key. */
export const TABLES = {
  settings: SETTINGS_FIELDS,
  categories: { id, name, builtIn: boolean },
  lists: {
    id,
    name,
    cooldownMinutes: integer(1, MAX_WAIT_DAYS * DAY_MINUTES),
    sortIndex: integer(Number.MIN_SAFE_INTEGER),
    isDefault: boolean,
  },
  items: ITEM_FIELDS,
  drafts: DRAFT_FIELDS,
  outsidePurchases: {
    id,
    title: line(ITEM_FIELDS.title.maxLength),
    currency,
    amountMinor: amount(1),
    categoryId: idIn("categories"),
    date: day,
  },
  budgets: {
    monthKey: matching(/^(default|\d{4}-(0[1-9]|1[0-2]))$/),
    currency: optional(currency, (_, known) => known.settings.currency),
    amountMinor: amount(1),
  },
};

/** The names of the columns that hold a "boolean" or "json". */
export const columnsStoredAs = (kind) =>
  Object.values(TABLES).flatMap((fields) =>
    Object.keys(fields).filter((column) => fields[column].storedAs === kind),
  );
