import trim from "lodash/trim";
import { MAX_LINK_LENGTH, toWebLink } from "./links";

// Room for a long message and its link. Apps can share whole documents.
const MAX_LENGTH = 8 * MAX_LINK_LENGTH;
// Chinese and Japanese put no space after a link, so their punctuation ends one too.
const LINK =
  /(?:https?:\/\/|\bwww\.)[^\s<>"“”«»\u3001-\u301f！（），：；？]+/gi;
const OPENERS = { ")": "(", "]": "[", "}": "{" };
const JOINERS = " -–—:：|•,、。";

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

const toTitle = (text) => {
  const words = trim(text.replace(/\s+/g, " "), JOINERS);
  return /[^\s!-/:-@[-`{-~“”«»（）「」]/.test(words)
    ? words.replace(/^["“]([^"“”]+)["”]$/, "$1")
    : null;
};

/** The first link in text that another app shared, and the words that came with it. */
export const readSharedText = (shared) => {
  const text = String(shared ?? "").slice(0, MAX_LENGTH);
  for (const { 0: found, index } of text.matchAll(LINK)) {
    if (found.length > MAX_LINK_LENGTH) continue;
    const url = toWebLink(withoutPunctuation(found));
    if (!url) continue;
    const before = text.slice(0, index).replace(/[([<"“«（「]$/, "");
    const after = text.slice(index + found.length).replace(LINK, "");
    return { url, title: toTitle(before) ?? toTitle(after) };
  }
  // Without a scheme, only a path tells a link from a name such as "Dr.Martens".
  const url = text.includes("/") ? toWebLink(text) : null;
  return { url, title: url ? null : toTitle(text) };
};
