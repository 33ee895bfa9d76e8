import { minorDigits } from "./currencies";
import { MARK } from "./currencyMarks";
import { isValidMinor, minorPerMajor, toAsciiNumber } from "./money";

// Prices as shops print them. Typed ones, which may be refused, are read in money.js.

const MAX_LENGTH = 200;
// Grouped (1 234 567 or 12,34,567) or plain. Spaces creep in where markup splits off the cents.
const FIGURE =
  /(?:([1-9]\d{0,2}(?:,\d\d)*(?:[ .,']\d{3})+(?!\d))|(\d+))(?:[.,](\d+)| ?[.,] ?(\d\d)(?![\d%])| ?€ ?(\d\d)$)?/g;
const MARK_BEFORE = new RegExp(`(${MARK}) ?$`);
const MARK_AFTER = new RegExp(`^(?:[.,][-–—]+)? ?(${MARK})`);

/** The figures in a text, as `{ whole, fraction, mark, before, after }`. */
export const findFigures = (text) => {
  const plain = toAsciiNumber(text.slice(0, MAX_LENGTH));
  return [...plain.matchAll(FIGURE)].map((match) => {
    const [written, grouped, digits, ...fractions] = match;
    const before = plain.slice(0, match.index);
    const after = plain.slice(match.index + written.length);
    const [prefix = "", leading] = before.slice(-8).match(MARK_BEFORE) ?? [];
    const [suffix = "", trailing] = after.match(MARK_AFTER) ?? [];
    // The 3 in "MP3 $9.49" is part of a word, and the sign belongs to what follows.
    const borrowed =
      /[A-Za-z]$/.test(before) || /^\d/.test(after.slice(suffix.length));
    const marks = [fractions[2] && "€", leading, !borrowed && trailing].filter(
      Boolean,
    );
    return {
      whole: grouped ?? digits,
      fraction: fractions.find(Boolean),
      // In "$45 CAD" the code says more than the sign.
      mark: marks.find((mark) => /^[A-Z]{3}$/.test(mark)) ?? marks[0],
      before: before.slice(0, before.length - prefix.length),
      after: after.slice(suffix.length),
    };
  });
};

/** A figure in minor units, or null past the limit. "24.990" is thousands, unless the currency has three decimals. */
export const toMinor = ({ whole, fraction }, currency) => {
  const thousandths =
    !fraction && minorDigits(currency) === 3 && /[.,]\d{3}$/.test(whole);
  const major = Number(`${whole.replace(/\D/g, "")}.${fraction ?? 0}`);
  const minor = Math.round(
    thousandths ? major : major * minorPerMajor(currency),
  );
  return isValidMinor(minor, currency) ? minor : null;
};

/** The figure that a text gives as its price: the first with a currency mark, or else the first. */
export const findPrice = (text) => {
  const figures = findFigures(text).filter(({ after }) => !/^ ?%/.test(after));
  return figures.find(({ mark }) => mark) ?? figures[0];
};
