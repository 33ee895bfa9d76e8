import escapeRegExp from "lodash/escapeRegExp";
import maxBy from "lodash/maxBy";
import uniq from "lodash/uniq";
import uniqBy from "lodash/uniqBy";
import { findElements, isHidden, plainText, runsOf, tidy } from "./markup";

const SEPARATOR = /(\s[-–—:·•»/]+\s|\s?[|｜]\s?|: |\. (?=\S+\.\S+$))/;
const MAIN_HEADING = /<h1[\s>]/gi;
const OTHER_HEADINGS = [
  /(?:class|id)=["'][^"'<>]{0,80}(?:product|prod|item|goods|pdp)[-_]{0,2}(?:name|title)|itemprop=["']name/gi,
  /<h[23][\s>]/gi,
];
const ECHO_REACH = 400_000;
const UNSEEN = /sr-only|offscreen|offleft|visually|screen-?reader|tooltip/i;

const wordsOf = (text) =>
  text.toLowerCase().match(/[^\s!-/:-@[-`{-¿\u2010-\u2122\u3000-\u301f]+/g) ??
  [];
const squeeze = (text) => wordsOf(text).join("");

const sharedWords = (name, text) => {
  const known = new Set(wordsOf(text));
  return wordsOf(name).filter((word) => known.has(word)).length;
};

/** The share of a name's words that a text has too, from 0 to 1. */
export const shareIn = (name, text) =>
  sharedWords(name, text) / (wordsOf(name).length || 1);

/** How alike two names are, from 0 to 1. */
export const likeness = (a, b) => (shareIn(a, b) + shareIn(b, a)) / 2;

/** Gives a function that drops the shop's name from a title, and what follows it. */
export const shopNameRemover = ({ meta, url }) => {
  const labels = url?.hostname.replace(/^www\./, "").split(".") ?? [];
  const names = [
    meta.get("og:site_name") ?? "",
    labels.join(""),
    labels
      .slice(0, -1)
      .filter((label) => !/^(co|com|org|net)$/.test(label))
      .pop() ?? "",
  ]
    .map(squeeze)
    .filter(Boolean);
  const isShop = (part, slack) =>
    names.some(
      (name) =>
        squeeze(part).includes(name) &&
        squeeze(part).length <= name.length + slack,
    );

  return (title) => {
    // Even places hold the parts, and odd places what separates them.
    const parts = plainText(title ?? "").split(SEPARATOR);
    if (isShop(parts[0], 0)) parts.splice(0, 2);
    const shop = parts.findIndex(
      (part, index) => index > 1 && index % 2 === 0 && isShop(part, 12),
    );
    return (shop < 0 ? parts : parts.slice(0, shop - 1)).join("");
  };
};

const visibleText = (heading) => {
  const shown = ({ element }) => {
    for (let up = element; up && up !== heading; up = up.parent) {
      const { href, "aria-hidden": decorative } = up.attributes;
      const control = up.name === "button" || href === "#";
      if (
        isHidden(up) ||
        UNSEEN.test(up.hints) ||
        control ||
        decorative === "true"
      )
        return false;
    }
    return true;
  };
  const runs = runsOf(heading).slice(0, 30).filter(shown);
  return tidy(runs.map(({ text }) => text).join(" ")).replace(/ [-–|]$/, "");
};

/** The longest part of a title that the body shows as a text of its own, for pages with no headings. */
const findEcho = (markup, titles) => {
  const start = markup.search(/<body[\s>]/i);
  const body = start < 0 ? "" : markup.slice(start, start + ECHO_REACH);
  const parts = titles.flatMap((title) => title.split(SEPARATOR).slice(0, 5));
  const echoes = uniq(parts)
    .filter((text) => text.length > 5 && text.length < 150)
    .slice(0, 4)
    .map((text) => {
      const found = body.search(
        new RegExp(`>\\s*${escapeRegExp(text)}\\s*</(?!a>)`),
      );
      return {
        text,
        at: found < 0 ? -1 : markup.lastIndexOf("<", start + found),
      };
    });
  return maxBy(
    echoes.filter(({ at }) => at >= 0),
    "text.length",
  );
};

/**
 * The heading that names the product, as `{ text, places, confirmed }`. It is confirmed when it
 * agrees with the page's titles. Pages repeat it in sticky bars and for each screen size.
 */
export const findHeading = (markup, titles, withoutShop) => {
  const known = titles.join(" ");
  const read = (pattern) =>
    findElements(markup, pattern, 10)
      .map((element) => ({ text: visibleText(element), at: element.at }))
      .filter(({ text }) => text.length < 400 && withoutShop(text));
  const covers = (text, share) =>
    titles.some((title) => shareIn(title, text) >= share);
  const best = (headings, confirmed) => {
    const { text } = maxBy(headings, (heading) =>
      sharedWords(heading.text, known),
    );
    const places = headings
      .filter((heading) => heading.text === text)
      .map(({ at }) => at);
    return { text, places, confirmed };
  };

  const main = read(MAIN_HEADING);
  const distinct = uniqBy(main, "text").length;
  // Where every card has an <h1>, a loose match is likely to be a similar product.
  const enough = distinct > 4 ? 0.9 : 0.5;
  const agreeing = main.filter(
    ({ text }) => shareIn(text, known) >= enough || covers(text, enough + 0.1),
  );
  if (agreeing.length) return best(agreeing, true);
  for (const pattern of OTHER_HEADINGS) {
    const close = read(pattern).filter(
      ({ text }) => shareIn(text, known) >= 0.8 && covers(text, 0.4),
    );
    if (close.length) return best(close, true);
  }
  if (distinct === 1) return best(main, false);
  const echo = findEcho(markup, titles);
  return echo ? best([echo], true) : { text: "", places: [], confirmed: false };
};
