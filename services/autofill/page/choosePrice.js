import uniqWith from "lodash/uniqWith";
import { currencyOf } from "../../../utils/currencyMarks";
import { readDeclaredPrices, statedCurrency, toPrice } from "./declaredPrices";
import { NEAR } from "./priceTag";
import { mentionsTax } from "./shownPrices";

// A price is filled when the page's sources agree, or when the page explains why
// they don't. Otherwise the candidates are given for the user to choose from.

const MAX_OTHERS = 3;
// Standard and reduced rates of VAT and GST, in percent.
const TAX_RATES = [
  5, 5.5, 6, 7, 7.7, 8, 8.1, 9, 10, 12, 15, 16, 17, 18, 19, 20, 21, 22, 23, 24,
  25, 25.5, 27,
];
const PICKS_VARIANT =
  /[?&](variant\w*|variation\w*|attribute_\w+|sku\w*|size|colou?r)=/i;

const same = (a, b) =>
  a.priceMinor === b.priceMinor && a.currency === b.currency;
const among = (prices) => (price) => prices.some((other) => same(price, other));

const answer = (price, candidates) => ({
  priceMinor: price?.priceMinor,
  currency: price?.currency,
  otherPrices: uniqWith(candidates, same)
    .filter((other) => !price || !same(other, price))
    .slice(0, MAX_OTHERS)
    .map(({ priceMinor, currency }) => ({ priceMinor, currency })),
});

/** Whether the page says why it shows `tag` where its metadata has `claim`. */
const explains = ({ url, area, declared, shown }, claim, tag) => {
  if (claim.currency !== tag.currency) return false;
  const [claimed, paid] = [claim.priceMinor, tag.priceMinor];
  const superseded = shown.some(
    (price) =>
      same(price, claim) &&
      price.former &&
      Math.abs(price.index - tag.index) <= NEAR,
  );
  const taxed =
    TAX_RATES.some(
      (rate) => Math.abs(claimed * (1 + rate / 100) - paid) <= 1,
    ) && mentionsTax(area, tag);
  // Templates print cents as whole units, and "1.299" for 1,299.
  const misprinted =
    claimed === paid * 100 || claimed === Math.round(paid / 1000);
  const otherVariant =
    among(declared)(tag) ||
    (paid > claimed && paid <= claim.upTo) ||
    PICKS_VARIANT.test(url?.search);
  return superseded || taxed || misprinted || (otherVariant && !claim.linked);
};

/** The first price of each source. One that the first source also lists is a variant's, and no disagreement. */
const claimsOf = (sources) => {
  const linked = sources.flat().find((price) => price.linked);
  if (linked || !sources.length) return linked ? [linked] : [];
  const [first, ...others] = sources;
  const differing = others.filter((prices) => !prices.some(among(first)));
  return uniqWith(
    [first, ...differing].map(([price]) => price),
    same,
  );
};

/**
 * Settles on `{ priceMinor, currency, otherPrices }` from the offers in each source of metadata and
 * what the page shows around its heading. With `onScreen`, a shown price needs no explanation.
 */
export const choosePrice = (page, offers, area) => {
  const sources = readDeclaredPrices(
    page,
    offers,
    area.standing[0]?.figure.mark,
  );
  const declared = sources.flat();
  const own = declared[0]?.currency ?? statedCurrency(offers);
  const priced = (entries) =>
    entries.flatMap((entry) => {
      const currency = currencyOf(
        entry.figure.mark,
        own ? () => [own] : page.getClues,
      );
      const price = toPrice(entry.figure, currency);
      const former = entry.struck || area.outranked.includes(entry);
      return price ? [{ ...entry, ...price, former }] : [];
    });
  const [shown, tags] = [priced(area.shown), priced(area.standing)];
  const untaxed = priced(area.outranked.filter((entry) => entry.untaxed));
  const claims = claimsOf(sources);
  const candidates = [...claims, ...tags, ...untaxed];
  const only = (prices) => (prices.length === 1 ? prices[0] : undefined);

  const agreed =
    claims.find(among(tags)) ??
    ((page.onScreen || !claims.length) && only(tags));
  if (agreed) return answer(agreed, [...tags, ...untaxed]);
  const visible = tags.filter(({ hidden }) => !hidden);
  const facts = { url: page.url, area, declared, shown };
  const seen = claims.find(
    among(shown.filter(({ former, hidden }) => !former && !hidden)),
  );
  if (seen) return answer(seen, candidates);
  const explained = tags.find((tag) =>
    claims.some((claim) => explains(facts, claim, tag)),
  );
  if (explained) return answer(explained, [...tags, ...untaxed]);
  // The page was drawn for its first variant, and the link picks another.
  const unopposed =
    !visible.length || (claims[0]?.linked && visible.some(among(declared)));
  return answer(unopposed ? only(claims) : undefined, candidates);
};
