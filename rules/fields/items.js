import pick from "lodash/pick";
import pickBy from "lodash/pickBy";
import {
  DAY_MINUTES,
  localDay,
  localMinute,
  MINUTE_MS,
} from "../../utils/dates";
import { toWebLink } from "../../utils/links";
import { REGRET_ANSWERS, REGRET_DELAY_MS } from "../decision";
import { isActive, MAX_NOTE_LENGTH, MAX_TITLE_LENGTH } from "../item";
import { QUESTIONS, scoreAnswers } from "../worthIt";
import {
  amount,
  boolean,
  currency,
  day,
  id,
  idIn,
  instant,
  integer,
  line,
  oneOf,
  onlyIf,
  optional,
  text,
  when,
} from "./values";

const drafted = (kind) => ({ ...kind, isDrafted: true });
const editable = (kind) => ({ ...kind, canEdit: isActive });
/** Editable after the decision too. */
const correctable = (kind) => ({ ...kind, canEdit: () => true });
/** Serves this device alone, so no file holds it. */
const LOCAL = {};

const isDecided = (item) => !isActive(item);
const isScored = ({ answers }) => answers !== null;
const hasState = (state) => (item) => item.state === state;
const flag = optional(boolean, () => false);
const link = {
  read: (value) => (typeof value === "string" && toWebLink(value)) || undefined,
};

// A link to anything else is dropped, so a chain can't be a circle.
const earlierItem = {
  read: (value, _, known) => (known.items.has(value) ? value : null),
};

const dueAt = {
  read: (value, { stashedAt, cooldownMinutes }) => {
    const due = instant.read(value);
    const minutes = (Date.parse(due) - Date.parse(stashedAt)) / MINUTE_MS;
    return Math.abs(minutes - cooldownMinutes) < 0.5 ? due : undefined;
  },
};

const ANSWER_KEYS = QUESTIONS.map(({ key }) => key);
const answers = {
  storedAs: "json",
  read: (value) =>
    scoreAnswers(value) === null ? undefined : pick(value, ANSWER_KEYS),
};

const regretDay = ({ regretAskedAt, decidedAt }) =>
  localDay(regretAskedAt ?? Date.parse(decidedAt) + REGRET_DELAY_MS);

/** Every column of an item. A field comes after those that it depends on. */
export const ITEM_FIELDS = {
  id: drafted(id),
  title: drafted(correctable(line(MAX_TITLE_LENGTH))),
  currency: drafted(correctable(currency)),
  priceMinor: drafted(correctable(optional(amount(0)))),
  priceUnseen: drafted(correctable(flag)),
  imageUri: drafted(
    editable(optional(when((value) => typeof value === "string"))),
  ),
  sourceUrl: drafted(editable(optional(link))),
  categoryId: drafted(correctable(idIn("categories"))),
  listId: drafted(editable(optional(idIn("lists")))),
  cooldownMinutes: drafted(editable(integer(1))),
  linkedToId: drafted(earlierItem),
  stashedAt: instant,
  stashedOn: optional(day, (item) => localDay(item.stashedAt)),
  stashedMinute: optional(integer(0, DAY_MINUTES - 1), (item) =>
    localMinute(item.stashedAt),
  ),
  dueAt,
  state: oneOf(["waiting", "ready", "bought", "skipped"]),
  decidedAt: onlyIf(isDecided, instant),
  decidedOn: onlyIf(
    isDecided,
    optional(day, (item) => localDay(item.decidedAt)),
  ),
  decidedEarly: optional(
    boolean,
    (item) => isDecided(item) && item.decidedAt < item.dueAt,
  ),
  sleepOffered: flag,
  boughtLaterAt: onlyIf(hasState("skipped"), optional(instant)),
  answers: optional(answers),
  worthItScore: { read: (_, item) => scoreAnswers(item.answers) },
  firstAnswers: onlyIf(isScored, optional(answers)),
  firstScore: onlyIf(
    isScored,
    optional(integer(0, 100), (item) => item.worthItScore),
  ),
  firstScoredOn: onlyIf(
    isScored,
    optional(day, (item) => item.stashedOn),
  ),
  reflectionQuestion: { read: text(MAX_NOTE_LENGTH).read },
  reflectionNote: correctable(optional(text(MAX_NOTE_LENGTH))),
  noteWrittenAt: optional(instant),
  regret: onlyIf(hasState("bought"), optional(oneOf(REGRET_ANSWERS))),
  regretAskedAt: optional(instant),
  regretOn: onlyIf((item) => item.regret, optional(day, regretDay)),
  searchText: LOCAL,
  sourceKey: LOCAL,
  actedDueAt: LOCAL,
};

export const DRAFT_FIELDS = pickBy(ITEM_FIELDS, "isDrafted");

/** The names of the fields that the user can change in this item's state. */
export const editableFields = (item) =>
  Object.keys(ITEM_FIELDS).filter((name) => ITEM_FIELDS[name].canEdit?.(item));
