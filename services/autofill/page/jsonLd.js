import { looseJsonReader } from "./looseJson";

const MAX_JSON_LENGTH = 600_000;
const MAX_BLOCKS = 50;
const MAX_PRODUCTS = 40;
const MAX_ENTRIES = 100;
const PRODUCT =
  /(^|[/:,])(\w*Product(Group|Model)?|Book|Vehicle|Car|VideoGame|SoftwareApplication)(,|$)/i;
const NOT_THE_PRICE = /ListPrice|Strikethrough|MSRP|Installment|Downpayment/i;

const list = (value) =>
  Array.isArray(value)
    ? value.slice(0, MAX_ENTRIES).flat(2).slice(0, MAX_ENTRIES).filter(Boolean)
    : value
      ? [value]
      : [];
const isText = (value) => typeof value === "string";
const firstText = (value) =>
  list(value)
    .map((entry) => entry["@value"] ?? entry)
    .find(isText);
const typeOf = (node) => list(node["@type"]).filter(isText).join();

/** The things that a block is about. Lists and related products are not among them. */
const subjects = (json) =>
  list(json)
    .flatMap((node) => [node, ...list(node["@graph"])])
    .flatMap((node) => [
      node,
      ...list(node.mainEntity ?? node.object),
      ...list(node.itemOffered).map((item) => ({ offers: node, ...item })),
    ]);

const termsOf = (offer) =>
  [offer, ...list(offer.priceSpecification)]
    .filter((terms) => !NOT_THE_PRICE.test(firstText(terms.priceType)))
    .map((terms) => ({
      amount: list(terms.price || terms.Price || terms.lowPrice)[0],
      highest: list(terms.highPrice)[0],
      currency: firstText(terms.priceCurrency ?? offer.priceCurrency),
      url: firstText(offer.url),
    }));

const offersOf = (versions) =>
  list(versions.map((node) => node.offers ?? node.Offers ?? node.offer ?? node))
    .flatMap((offer) => [offer, ...list(offer.offers)])
    .slice(0, MAX_ENTRIES)
    .flatMap(termsOf);

const imagesOf = (node) =>
  list(node.image)
    .slice(0, 8)
    .map((image) => firstText(image.contentUrl ?? image.url ?? image));

const nameOf = (node) =>
  firstText(node.name ?? node.Name ?? node.item?.name ?? node);

const toProduct = (node) => {
  const versions = [node, ...list(node.hasVariant)];
  return {
    name: firstText(node.name ?? node.Name),
    offers: offersOf(versions),
    images: versions.slice(0, 4).flatMap(imagesOf),
    categories: list(node.category).map(nameOf).filter(Boolean),
  };
};

/**
 * What a page's JSON-LD describes: its `products` as `{ name, offers, images, categories }`,
 * the names in its breadcrumb `trail`, and the `types` of all that it holds.
 */
export const readJsonLd = (blocks) => {
  const read = looseJsonReader();
  let left = MAX_JSON_LENGTH;
  const nodes = blocks
    .slice(0, MAX_BLOCKS)
    .flatMap((block) => {
      const json = block.slice(0, left);
      left -= json.length;
      return subjects(read(json));
    })
    .slice(0, 4 * MAX_ENTRIES);
  const [trail] = nodes
    .map((node) => (node.breadcrumb?.itemListElement ? node.breadcrumb : node))
    .filter((node) => /BreadcrumbList/.test(typeOf(node)));
  return {
    products: nodes
      .filter((node) => PRODUCT.test(typeOf(node)))
      .slice(0, MAX_PRODUCTS)
      .map(toProduct),
    trail: list(trail?.itemListElement).map(nameOf).filter(Boolean),
    types: nodes.map(typeOf).join(),
  };
};
