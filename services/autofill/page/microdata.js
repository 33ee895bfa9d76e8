import sortedIndex from "lodash/sortedIndex";
import { findElements, findTags, textOf } from "./markup";

const PRODUCT =
  /(?:itemtype|typeof)=["']?[^"'<>\s]{0,40}\b(?:Individual)?(?:Product|Book)\b/gi;
const MAX_PRODUCTS = 8;
const PROPERTY_BUDGET = 3000;

const valueOf = (element) => {
  const { content, href, src, "data-src": lazy } = element.attributes;
  return content || lazy || src || href || textOf(element);
};

const property = (markup, names, limit) =>
  findElements(
    markup,
    new RegExp(
      `\\b(?:itemprop|property)=["']?(?:schema:)?(?:${names})["'\\s>]`,
      "gi",
    ),
    limit,
    PROPERTY_BUDGET,
  );

const readProduct = (markup) => {
  const [currency] = property(markup, "priceCurrency|currency", 1).map(valueOf);
  return {
    // Brands, breadcrumbs and reviewers have names too, so the caller picks among these.
    names: property(markup, "name", 8).map(
      (element) => element.attributes.content ?? textOf(element),
    ),
    offers: property(markup, "price|lowPrice", 4).map((element) => ({
      amount: valueOf(element),
      currency,
    })),
    images: property(markup, "image", 3).map(valueOf),
    categories: property(markup, "category", 1).map(valueOf),
  };
};

/**
 * The products near the heading in microdata or RDFa, as `{ names, offers, images, categories }`. Each is taken to
 * run up to the next, as finding its true end would mean tokenising most of the page.
 */
export const readMicrodata = (markup, anchor) => {
  const starts = findTags(markup, PRODUCT, 500);
  if (!starts.length) {
    // Some pages mark up an offer and no product. Several offers would be a list.
    const lone = readProduct(markup);
    return lone.offers.length === 1 ? [{ ...lone, names: [] }] : [];
  }
  const first = Math.max(0, sortedIndex(starts, anchor) - 2);
  return starts
    .slice(first, first + MAX_PRODUCTS)
    .map((at, index) =>
      readProduct(markup.slice(at, starts[first + index + 1])),
    );
};
