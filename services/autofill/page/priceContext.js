import { anyOf, isHidden } from "./markup";
import * as words from "./wording";

// What the markup and the words around a figure say about it.

const PRICE =
  /pric|preis|prix|pre[cç]i?o|prezzo|prijs|pris|cena|fiyat|amount|money|cost/i;
const CURRENT =
  /sale|special|final|current|now|new|actual|offer|our|main|promo|reduced|big|primary/i;
const STRUCK = anyOf(
  /line-?through|strike|crossed|compare(?!.*(wrap|contain))/,
  /(^|[^a-z])(old|was|rrp|msrp|mrp|uvp|previous|former)([^a-z]|$)/,
  /(old|was|list|orig(inal)?|retail|market|prev|before)[-_]*price/,
  /price[-_]*(old|was|list|orig|standard|before)/,
);
const UNTAXED = /(\b|_)(ex|excl\w{0,6}|without|no)[-_]*(vat|tax)/i;
const ELSEWHERE = anyOf(
  /related|recommend|similar|up-?sell|cross-?sell|also-?(like|bought)|recently|accessor|carousel/,
  /mini-?(cart|basket)|breadcrumb|facet|product[-_]*(card|tile)/,
);
const SIDE_AMOUNT = anyOf(
  /shipping|delivery|install?ment|financ|klarna|afterpay|affirm|warranty|coupon/,
  /saving|you-?save|per-?unit|unit-?price/,
);

const traitsOf = (element, outer) => {
  const { name, attributes, hints, first, last } = element;
  const priced = PRICE.test(hints) || attributes.itemprop === "price";
  // A large block's name, such as "has-old-price", is not about any one figure in it.
  const small = last - first < 12;
  return {
    // Counts down with each level, as a wrapper far above says little.
    priced: priced ? 3 : Math.max(0, outer.priced - 1),
    current: outer.current || (priced && CURRENT.test(hints)),
    hidden: outer.hidden || isHidden(element),
    struck:
      outer.struck ||
      /^(s|del|strike)$/.test(name) ||
      (small &&
        STRUCK.test(`${hints} ${attributes.style?.slice(0, 200) ?? ""}`)),
    untaxed: outer.untaxed || (small && UNTAXED.test(hints)),
    unrelated:
      outer.unrelated ||
      /^(nav|footer|select)$/.test(name) ||
      (name === "a" && /^(?!#|javascript)./.test(attributes.href ?? "")) ||
      ELSEWHERE.test(hints) ||
      (last - first < 40 && SIDE_AMOUNT.test(hints)),
  };
};

/** Gives a function from an element to its `{ priced, current, hidden, struck, untaxed, unrelated }`. */
export const elementJudge = (heading) => {
  const known = new Map([[null, { priced: 0 }]]);
  // Whatever holds the heading holds the product, whatever it is called.
  for (let up = heading; up; up = up.parent) known.set(up, { priced: 0 });
  return (element) => {
    const unknown = [];
    for (let up = element; !known.has(up); up = up.parent) unknown.push(up);
    for (const next of unknown.reverse())
      known.set(next, traitsOf(next, known.get(next.parent)));
    return known.get(element);
  };
};

const SUM = /(\d ?[x×]( de)?|[+−]|(^|\d\D{0,3}) ?[-–]|\b(over|above|under)) ?$/;
const SIDE_NOTE =
  /^ *(off\b|shipping|delivery|cash ?back|or more|gift|[x×] ?\d)/;

// Two characters of Chinese or Japanese say about as much as a word.
const countWords = (text) =>
  text.match(
    /[\u3040-\u9fff]{2}|[^\s\d!-@[-`\u3040-\u9fff]{2}[^\s\u3040-\u9fff]*|\b[a-z] /g,
  )?.length ?? 0;

/**
 * What words say of a figure. `label` and `note` are the texts next to it, and `before` and
 * `after` the rest of its own sentence. A figure in the middle of a sentence is not a price tag.
 */
export const judgeWords = ({ label, note, before, after }, { priced }) => {
  // In "was $60 now $45", only the words since the last figure are about this one.
  const lastWords = label
    .replace(/^.*\d[.,]\d\d\S*|^.*[$£€] ?\d+|^.*\d ?€/, "")
    .split(" ")
    .slice(-4)
    .join(" ");
  const labelled =
    before.endsWith(":") ||
    words.PRICE.test(before) ||
    words.CURRENT.test(lastWords);
  const inProse =
    !labelled &&
    (priced
      ? countWords(before) > 3
      : countWords(before) > 1 || (before && countWords(after) > 1));
  return {
    usual: words.USUAL.test(lastWords),
    current: words.CURRENT.test(lastWords),
    untaxed:
      words.UNTAXED.test(note.slice(0, 24)) || words.UNTAXED.test(before),
    unrelated:
      inProse ||
      SUM.test(label) ||
      SIDE_NOTE.test(note) ||
      words.ASIDE.test(lastWords.replace(/^.*\d ?%/, "")) ||
      words.PER_MEASURE.test(note) ||
      words.MEASURE_LABEL.test(label) ||
      words.INSTALMENT.test(before) ||
      words.DELIVERY.test(
        priced
          ? before || label.match(/^\S+$/)?.[0]
          : `${label} ${before} ${after}`,
      ),
  };
};
