import deburr from "lodash/deburr";

/** Length in characters as people and SQLite count them, so an emoji is one. */
export const lengthOf = (text) => Array.from(text).length;

/** One line, without the control characters and spare spaces that pasting brings. */
export const oneLine = (text) =>
  text.replace(/[\s\u0000-\u001f\u007f\u200b]+/g, " ").trim();

// Joiners, direction marks, fillers, variation selectors and tags: needed inside some words, and nothing alone.
const INVISIBLE =
  /^(?:[ \u0080-\u009f\u00ad\u061c\u115f\u1160\u180e\u200c-\u200f\u202a-\u202e\u2060-\u206f\u2800\u3164\uffa0]|[\u034f\u17b4\u17b5\ufe00-\ufe0f]|\udb40[\udc00-\uddef])*$/;

/** A name as it is stored: one line, and empty when nothing in it would show. */
export const tidyLine = (text) => oneLine(text).replace(INVISIBLE, "");

/**
 * Drops case, accents, hyphens and apostrophes, so that "lodz" finds "Łódź" and "tshirt" finds
 * "T-shirt". Items store the result, so a change here needs a migration.
 */
export const foldForSearch = (text) =>
  deburr(text.normalize("NFKD"))
    .replace(/[-\u00ad\u2010-\u2015'‘’ʼ]/g, "")
    .toLowerCase();
