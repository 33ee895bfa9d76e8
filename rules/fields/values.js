// The kinds of value that a field can hold. Each has `read(value, record, known)`, which takes a value
// from a file and gives the one to store, or undefined for a bad one. `record` is what has been read
// so far, and `known` the keys of earlier records. They are plain functions because yup needs
// seconds for 10,000 records.
import { isCurrency } from "../../utils/currencies";
import { isDay, toIso } from "../../utils/dates";
import { isValidMinor } from "../../utils/money";
import { lengthOf, oneLine } from "../../utils/text";

export const when = (isValid) => ({
  read: (value, record, known) =>
    isValid(value, record, known) ? value : undefined,
});

/** May be null or left out. `fallback(record, known)` then stands in for it. */
export const optional = (kind, fallback = () => null) => ({
  ...kind,
  read: (value, record, known) =>
    value === undefined || value === null
      ? fallback(record, known)
      : kind.read(value, record, known),
});

const nothing = optional(when(() => false));

/** Null unless the record calls for it. */
export const onlyIf = (applies, kind) => ({
  ...kind,
  read: (value, record, known) =>
    (applies(record) ? kind : nothing).read(value, record, known),
});

export const matching = (pattern) =>
  when((value) => typeof value === "string" && pattern.test(value));

export const oneOf = (choices) => when((value) => choices.includes(value));

export const boolean = { ...oneOf([true, false]), storedAs: "boolean" };

export const currency = when(isCurrency);

export const day = when(isDay);

export const id = matching(/^[\w-]{1,64}$/);

export const idIn = (table) =>
  when((value, _, known) => known[table].has(value));

export const integer = (min, max = Number.MAX_SAFE_INTEGER) =>
  when((value) => Number.isInteger(value) && value >= min && value <= max);

/** Minor units, from `min` up, of the currency in the record's `field`. */
export const amount = (min, field = "currency") =>
  when((minor, record) => isValidMinor(minor, record[field]) && minor >= min);

export const text = (maxLength) => ({
  maxLength,
  ...when(
    (value) =>
      typeof value === "string" &&
      (value.length <= maxLength ||
        (value.length <= 2 * maxLength && lengthOf(value) <= maxLength)),
  ),
});

export const line = (maxLength) => {
  const { read } = text(maxLength);
  return {
    maxLength,
    read: (value) =>
      typeof value === "string" ? read(oneLine(value) || null) : undefined,
  };
};

const INSTANT =
  /^([12].{9})[T ](\d\d:\d\d(?::\d\d(?:\.\d+)?)?)(?:Z|([+-]\d\d):?(\d\d))$/;

/** Any zone is taken. The database compares instants as text, so they are stored in one form. */
export const instant = {
  read: (value) => {
    const [, date, clock, hours = "+00", minutes = "00"] =
      (typeof value === "string" && value.match(INSTANT)) || [];
    const time =
      isDay(date) && Date.parse(`${date}T${clock}${hours}:${minutes}`);
    return Number.isFinite(time) ? toIso(time) : undefined;
  },
};
