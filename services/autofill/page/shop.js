import maxBy from "lodash/maxBy";
import { readCategory } from "./category";
import { choosePrice } from "./choosePrice";
import { readJsonLd } from "./jsonLd";
import { findElements, textOf } from "./markup";
import { readMicrodata } from "./microdata";
import { findHeading, likeness, shareIn, shopNameRemover } from "./names";
import { choosePhoto } from "./photo";
import { readProductArea } from "./productArea";
import { showsOneProduct } from "./productSigns";
import { readScriptOffers } from "./scriptState";

const PRICE_TAGS = ["product:price", "og:price", "og:product:price"];

const metaOffers = (meta, names) =>
  names
    .map((name) => ({
      amount: meta.get(`${name}:amount`) ?? meta.get(name),
      currency: meta.get(`${name}:currency`),
    }))
    .filter(({ amount, currency }) => amount || currency);

/** Those that the page is about: among several products, the one that has the page's name. */
const ownProducts = (found, labels) => {
  const products = found.filter(
    ({ name, offers }) => name || offers.some(({ amount }) => amount),
  );
  if (products.every(({ name }) => name === products[0].name)) return products;
  const match = ({ name }) =>
    Math.max(0, ...labels.map((label) => likeness(name, label)));
  const best = maxBy(products, match);
  const named =
    match(best) >= 0.65 &&
    labels.some((label) => shareIn(best.name, label) >= 0.7);
  return named ? products.filter(({ name }) => name === best.name) : [];
};

/** What the page says of itself: its titles, its heading and the products in its metadata. */
const readClaims = (page) => {
  const { markup, meta, jsonLd } = page;
  const withoutShop = shopNameRemover(page);
  const [tabTitle = ""] = findElements(markup, /<title[\s>]/gi, 1).map(textOf);
  const titles = [meta.get("og:title"), meta.get("twitter:title"), tabTitle]
    .map(withoutShop)
    .filter(Boolean);
  const { products: described, trail, types } = readJsonLd(jsonLd);
  const linked = described.map((product) => ({
    ...product,
    name: withoutShop(product.name),
  }));
  const linkedName = ownProducts(linked, titles).find(({ name }) => name)?.name;
  const heading = findHeading(
    markup,
    [...titles, linkedName].filter(Boolean),
    withoutShop,
  );

  const labels = [heading.text, ...titles].filter(Boolean);
  const marked = readMicrodata(markup, heading.places[0] ?? 0).map(
    ({ names, ...product }) => ({
      ...product,
      name:
        maxBy(names.map(withoutShop), (name) =>
          likeness(name, labels[0] ?? name),
        ) ?? "",
    }),
  );
  const sources = [linked, marked].map((found) => ownProducts(found, labels));
  const regular = metaOffers(meta, PRICE_TAGS);
  const sale = metaOffers(meta, ["product:sale_price"]);
  const offers = [
    // With the regular price behind it, a sale price explains why other sources give that one.
    sale.length ? [...sale, ...regular] : [],
    ...sources.map((products) => products.flatMap((product) => product.offers)),
    regular,
  ];
  return {
    titles,
    linkedName,
    heading,
    products: sources.flat(),
    offers,
    trail,
    types,
  };
};

const chooseTitle = ({ titles, linkedName, heading, products }, priced) => {
  // Some headings hold only the model or the brand, and some a paragraph.
  const partial =
    linkedName &&
    Math.min(
      shareIn(linkedName, heading.text),
      shareIn(heading.text, linkedName),
    ) < 0.3;
  return [
    heading.confirmed && !partial && heading.text,
    linkedName,
    priced && heading.text,
    titles[0]?.split(" | ")[0],
    heading.text,
    products[0]?.name,
  ].find(Boolean);
};

const readProduct = (page, claims) => {
  const { heading, products, offers, trail } = claims;
  const area = readProductArea(page.markup, heading.places);
  const price = choosePrice(page, offers, area);
  const priced = Boolean(price.priceMinor) || price.otherPrices.length > 0;
  const title = chooseTitle(claims, priced) ?? "";
  const declared =
    products.length > 0 ||
    offers.flat().some(({ amount }) => amount) ||
    /product(?!\.group)/i.test(page.meta.get("og:type"));

  // A name of a word or two may be a brand's or a category's, whose state lists many prices.
  const specific = title && (declared || title.split(" ").length > 2);
  const scripted =
    specific && !priced ? readScriptOffers(page.scripts, title) : [];
  if (
    !declared &&
    !scripted.length &&
    !showsOneProduct(page, { ...claims, title }, area)
  )
    return null;

  return {
    ...(scripted.length ? choosePrice(page, [scripted], area) : price),
    title,
    imageUrl: choosePhoto(page, {
      products,
      anchor: heading.places[0] ?? 0,
      title,
    }),
    category: readCategory(page, {
      title,
      trail,
      declared: products.flatMap(({ categories }) => categories),
    }),
  };
};

/** A single-page shop draws the next product and leaves the last one's metadata. This reads the page without it. */
const readPastStaleClaims = (page, { titles, linkedName }) => {
  const { meta, jsonLd, url } = page;
  const markup = page.markup.slice(
    Math.max(0, page.markup.search(/<body[\s>]/i)),
  );
  const { text } = findHeading(markup, [], shopNameRemover(page));
  const isStale = (name) =>
    text && name && Math.max(shareIn(text, name), shareIn(name, text)) < 0.9;
  const staleLinked = isStale(linkedName);
  const staleMeta =
    isStale(titles[0]) &&
    !meta.get("og:url")?.split("?")[0].endsWith(url?.pathname);
  if (!staleLinked && !staleMeta) return null;
  const drawn = {
    ...page,
    markup,
    jsonLd: staleLinked ? [] : jsonLd,
    meta: staleMeta ? new Map() : meta,
  };
  return readProduct(drawn, readClaims(drawn));
};

/** Any shop's product, or null if the page shows no sign of being about one. */
export const readShop = (page) => {
  const claims = readClaims(page);
  return (
    (page.onScreen && readPastStaleClaims(page, claims)) ||
    readProduct(page, claims)
  );
};
