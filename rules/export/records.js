import pick from "lodash/pick";
import { DAY_MINUTES, localDay, MINUTE_MS } from "../../utils/dates";
import { toWebLink } from "../../utils/links";
import { isValidMinor } from "../../utils/money";
import { MAX_NAME_LENGTH } from "../categories";
import { REGRET_ANSWERS, REGRET_DELAY_MS } from "../decision";
import {
  isActive,
  MAX_NOTE_LENGTH,
  MAX_TITLE_LENGTH,
  MAX_WAIT_DAYS,
} from "../item";
import { QUESTIONS, scoreAnswers } from "../worthIt";
import {
  boolean,
  currency,
  day,
  instant,
  integer,
  line,
  matching,
  oneOf,
  optional,
  text,
  when,
} from "./values";

export const EXPORT_FORMAT = 1;

const id = matching(/^[\w-]{1,64}$/);
const name = line(MAX_NAME_LENGTH);
const title = line(MAX_TITLE_LENGTH);
const idIn = (table) => when((value, _, known) => known[table].has(value));
const price = when((minor, record) => isValidMinor(minor, record.currency));
const amount = when(
  (minor, record) => minor > 0 && isValidMinor(minor, record.currency),
);

/** A field that is null unless the record, as read so far, calls for it. */
const onlyIf = (applies, read) => (value, record) =>
  (applies(record) ? read : optional(() => undefined))(value, record);

const isDecided = (item) => !isActive(item);
const isScored = ({ answers }) => answers !== null;

const dueAt = (value, { stashedAt, cooldownMinutes }) => {
  const due = instant(value);
  const minutes = (Date.parse(due) - Date.parse(stashedAt)) / MINUTE_MS;
  return Math.abs(minutes - cooldownMinutes) < 0.5 ? due : undefined;
};

const ANSWER_KEYS = QUESTIONS.map(({ key }) => key);
const answers = (value) =>
  scoreAnswers(value) === null ? undefined : pick(value, ANSWER_KEYS);

const regretDay = ({ regretAskedAt, decidedAt }) =>
  localDay(regretAskedAt ?? Date.parse(decidedAt) + REGRET_DELAY_MS);

export const SETTINGS_FIELDS = {
  currency,
  defaultCooldownMinutes: when(
    (minutes) =>
      Number.isInteger(minutes) &&
      integer(1, MAX_WAIT_DAYS)(minutes / DAY_MINUTES),
  ),
  notifyDue: boolean,
  notifyWeekly: boolean,
};

/**
 * The fields of each exported table, with their readers. A table comes after those that it
 * points to, a field after those that it depends on, and the first field is the key.
 */
export const TABLE_FIELDS = {
  categories: { id, name, builtIn: boolean },
  lists: {
    id,
    name,
    cooldownMinutes: integer(1, MAX_WAIT_DAYS * DAY_MINUTES),
    sortIndex: integer(Number.MIN_SAFE_INTEGER),
    isDefault: boolean,
  },
  items: {
    id,
    title,
    currency,
    priceMinor: optional(price),
    imageUri: optional(when((value) => typeof value === "string")),
    sourceUrl: optional((value) => toWebLink(value) ?? undefined),
    categoryId: idIn("categories"),
    listId: optional(idIn("lists")),
    cooldownMinutes: integer(1),
    stashedAt: instant,
    stashedOn: optional(day, (item) => localDay(item.stashedAt)),
    dueAt,
    state: oneOf(["waiting", "ready", "bought", "skipped"]),
    decidedAt: onlyIf(isDecided, instant),
    decidedOn: onlyIf(
      isDecided,
      optional(day, (item) => localDay(item.decidedAt)),
    ),
    answers: optional(answers),
    worthItScore: (_, item) => scoreAnswers(item.answers),
    firstScore: onlyIf(
      isScored,
      optional(integer(0, 100), (item) => item.worthItScore),
    ),
    firstScoredOn: onlyIf(
      isScored,
      optional(day, (item) => item.stashedOn),
    ),
    reflectionQuestion: text(MAX_NOTE_LENGTH),
    reflectionNote: optional(text(MAX_NOTE_LENGTH)),
    regret: onlyIf(
      (item) => item.state === "bought",
      optional(oneOf(REGRET_ANSWERS)),
    ),
    regretAskedAt: optional(instant),
    regretOn: onlyIf((item) => item.regret, optional(day, regretDay)),
  },
  outsidePurchases: {
    id,
    title,
    currency,
    amountMinor: amount,
    categoryId: idIn("categories"),
    date: day,
  },
  budgets: {
    monthKey: matching(/^(default|\d{4}-(0[1-9]|1[0-2]))$/),
    currency: (value, _, known) => currency(value ?? known.settings.currency),
    amountMinor: amount,
  },
};
