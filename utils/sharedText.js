import { currencyOf } from "./currencyMarks";
import { MAX_LINK_LENGTH, toWebLink } from "./links";
import { findPrice, toMinor } from "./priceText";
import { readMessage } from "./sharedMessage";

// Room for a long message and its link. Apps can share whole documents.
const MAX_LENGTH = 8 * MAX_LINK_LENGTH;
// Chinese and Japanese put no space after a link, so their punctuation ends one too.
const LINK =
  /(?:https?:\/\/|\bwww\.)[^\s<>"“”«»\u3001-\u301f！（），：；？]+/gi;
const OPENERS = { ")": "(", "]": "[", "}": "{" };

const count = (text, character) => text.split(character).length - 1;

/** Drops the sentence's punctuation from the end, and keeps brackets that the link opened. */
const withoutPunctuation = (link) => {
  let kept = link;
  for (;;) {
    const last = kept.slice(-1);
    const stray =
      last in OPENERS
        ? count(kept, last) > count(kept, OPENERS[last])
        : /[.,;:!?'’*…]/.test(last);
    if (!stray) return kept;
    kept = kept.slice(0, -1);
  }
};

/** The first link in text that another app shared, and the name and price that came with it, as `{ url, title, priceText }`. */
export const readSharedText = (shared) => {
  const text = String(shared ?? "").slice(0, MAX_LENGTH);
  for (const { 0: found, index } of text.matchAll(LINK)) {
    if (found.length > MAX_LINK_LENGTH) continue;
    const url = toWebLink(withoutPunctuation(found));
    if (!url) continue;
    const before = text.slice(0, index).replace(/[([<"“«（「]$/, "");
    const after = text.slice(index + found.length).replace(LINK, "");
    const [first, second] = [before, after].map((words) =>
      readMessage(words, url),
    );
    return {
      url,
      title: first.title ?? second.title,
      priceText: first.priceText ?? second.priceText,
    };
  }
  // Without a scheme, only a path tells a link from a name such as "Dr.Martens".
  const url = text.includes("/") ? toWebLink(text) : null;
  return { url, ...readMessage(url ? "" : text) };
};

/** A message's price as `{ priceMinor, currency }`, or null. `fallback` settles a shared mark such as "$", or none. */
export const readPriceText = (priceText, fallback) => {
  const figure = findPrice(priceText ?? "");
  if (!figure) return null;
  const currency = currencyOf(figure.mark, () => [fallback]);
  const priceMinor = toMinor(figure, currency);
  return priceMinor === null ? null : { priceMinor, currency };
};
