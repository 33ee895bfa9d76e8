import { anyOf, isHidden } from "./markup";

// What the markup and the words around a figure say about it.

const PRICE =
  /pric|preis|prix|pre[cç]i?o|prezzo|prijs|pris|cena|fiyat|amount|money|cost/i;
const CURRENT =
  /sale|special|final|current|now|new|actual|offer|our|main|promo|reduced|big|primary/i;
const FORMER = anyOf(
  /line-?through|strike|crossed|compare(?!.*(wrap|contain))/,
  /(^|[^a-z])(old|was|rrp|msrp|mrp|uvp|previous|former)([^a-z]|$)/,
  /(old|was|list|orig(inal)?|retail|market|prev|before)[-_]*price/,
  /price[-_]*(old|was|list|orig|standard|before)/,
  /(\b|_)(ex|excl\w{0,6}|without|no)[-_]*(vat|tax)/,
);
const ELSEWHERE = anyOf(
  /related|recommend|similar|up-?sell|cross-?sell|also-?(like|bought)|recently|accessor|carousel/,
  /mini-?(cart|basket)|breadcrumb|product[-_]*(card|tile)/,
);
const SIDE_AMOUNT = anyOf(
  /shipping|delivery|install?ment|financ|klarna|afterpay|affirm|warranty|coupon/,
  /saving|you-?save|per-?unit|unit-?price/,
);

const FORMER_LABEL = anyOf(
  /\b(was|rrp|msrp|mrp|uvp|statt|list price|reg|originally|original price|compare at|antes|avant)\W{0,3}$/,
  /^de\W{0,3}$/,
);
const BEFORE_TAX = anyOf(
  /^\W{0,3}((ex|excl\w*|without|plus)\.? ?(vat|tax|gst|btw)|HT\b|netto|bez DPH|sin IVA|zzgl\. ?MwSt)/,
  /^ *\+ ?(IVA|VAT)/,
);
const SIDE_LABEL = anyOf(
  /\b(save|savings?|over|above|under|spend|payments? of|up to|extra|sparen|ahorr\w+|risparmi\w*)\W{0,3}$/,
  /^\W*(shipping|delivery|versand|livraison|env[ií]o|frete)\W{0,3}$/,
  /(\d ?x( de)?|[+−]|^ ?-) ?$/,
);
const SIDE_NOTE = anyOf(
  /^ *(off\b|shipping|delivery|cash ?back|or more|gift)/,
  /^ *(\/|per |a |pro |par |al ) ?(mo|mes|mies|week|kg|l\b|100|oz|count)/,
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
    former:
      outer.former ||
      /^(s|del|strike)$/.test(name) ||
      (small && FORMER.test(`${hints} ${attributes.style ?? ""}`)),
    unrelated:
      outer.unrelated ||
      /^(nav|footer|select)$/.test(name) ||
      (name === "a" && /^(?!#|javascript)./.test(attributes.href ?? "")) ||
      ELSEWHERE.test(hints) ||
      (last - first < 40 && SIDE_AMOUNT.test(hints)),
  };
};

/** Gives a function from an element to its `{ priced, current, hidden, former, unrelated }`. */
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

/** `former` is a price struck out or before tax, and `unrelated` a saving, fee or instalment. */
export const judgeWords = (before, after) => ({
  former: FORMER_LABEL.test(before) || BEFORE_TAX.test(after),
  unrelated: SIDE_LABEL.test(before) || SIDE_NOTE.test(after),
});
