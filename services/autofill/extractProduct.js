import once from "lodash/once";
import { resolveLink } from "../../utils/links";
import { isAmazon, readAmazon } from "./page/amazon";
import { currencyClues } from "./page/currency";
import { findElements, readMetaTags, splitPage } from "./page/markup";
import { readShop } from "./page/shop";

export const MAX_PAGE_SIZE = 8 * 1024 * 1024;

const openPage = (html, address, onScreen) => {
  const link = resolveLink(address) ?? undefined;
  const { markup, scripts, jsonLd } = splitPage(html);
  const [base] = findElements(markup, /<base\s/gi, 1);
  const page = {
    onScreen,
    markup,
    scripts,
    jsonLd,
    meta: readMetaTags(markup),
    url: link && new URL(link),
    base: resolveLink(base?.attributes.href ?? "", link) ?? link,
    getClues: once(() => currencyClues(page)),
  };
  return page;
};

/**
 * A product page's `{ title, priceMinor, currency, imageUrl, category }`, each null when unknown, and up to
 * three `otherPrices` to choose from. A page that is about no single product gives nothing.
 * A price with no known currency is in hundredths.
 * `onScreen` is for a page as a browser has drawn it, where what shows wins over metadata.
 */
export const extractProduct = (html, url, { onScreen = false } = {}) => {
  const page = openPage(String(html ?? ""), url, onScreen);
  const found = (isAmazon(page.url) ? readAmazon(page) : readShop(page)) ?? {};
  return {
    title: found.title || null,
    priceMinor: found.priceMinor ?? null,
    currency: found.currency ?? null,
    imageUrl: found.imageUrl ?? null,
    category: found.category ?? null,
    otherPrices: found.otherPrices ?? [],
  };
};
