/** Length in characters as people and SQLite count them, so an emoji is one. */
export const lengthOf = (text) => Array.from(text).length;

/** One line, without the control characters and spare spaces that pasting brings. */
export const tidyLine = (text) =>
  text.replace(/[\s\u0000-\u001f\u007f\u200b]+/g, " ").trim();

/** Drops case, accents and curly apostrophes, so that "cafe" finds "Café". */
export const foldForSearch = (text) =>
  text
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/[‘’]/g, "'")
    .toLowerCase();
