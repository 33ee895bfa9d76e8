// Readers for the values in an export file. Each gives the value to store, or undefined for a bad one.
// They are plain functions because yup needs seconds for 10,000 records.
import { isCurrency } from "../../utils/currencies";
import { toIso } from "../../utils/dates";
import { lengthOf, tidyLine } from "../../utils/text";

export const when = (isValid) => (value, record, known) =>
  isValid(value, record, known) ? value : undefined;

/** A field that may be null or left out. `fallback(record)` then stands in for it. */
export const optional =
  (read, fallback = () => null) =>
  (value, record, known) =>
    value === undefined || value === null
      ? fallback(record)
      : read(value, record, known);

export const matching = (pattern) =>
  when((value) => typeof value === "string" && pattern.test(value));

export const oneOf = (choices) => when((value) => choices.includes(value));

export const boolean = oneOf([true, false]);

export const currency = when(isCurrency);

export const integer = (min, max = Number.MAX_SAFE_INTEGER) =>
  when((value) => Number.isInteger(value) && value >= min && value <= max);

export const text = (max) =>
  when(
    (value) =>
      typeof value === "string" &&
      (value.length <= max ||
        (value.length <= 2 * max && lengthOf(value) <= max)),
  );

export const line = (max) => (value) =>
  typeof value === "string" ? text(max)(tidyLine(value) || null) : undefined;

const dayText = matching(/^\d{4}-\d\d-\d\d$/);

// Date.parse alone takes 30 February for a day in March.
export const day = when((value) => {
  const time = dayText(value) && Date.parse(value);
  return Number.isFinite(time) && toIso(time).startsWith(value);
});

const INSTANT =
  /^([12].{9})[T ](\d\d:\d\d(?::\d\d(?:\.\d+)?)?)(?:Z|([+-]\d\d):?(\d\d))$/;

/** Any zone is taken. The database compares instants as text, so they are stored in one form. */
export const instant = (value) => {
  const [, date, clock, hours = "+00", minutes = "00"] =
    (typeof value === "string" && value.match(INSTANT)) || [];
  const time = day(date) && Date.parse(`${date}T${clock}${hours}:${minutes}`);
  return Number.isFinite(time) ? toIso(time) : undefined;
};
