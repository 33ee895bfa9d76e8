import { priceOf } from "./choosePrice";
import { findElements, textOf } from "./markup";
import { firstPhoto } from "./photo";
import { findPrice } from "../../../utils/priceText";

// Amazon publishes no product metadata. These are its price boxes on desktop
// and phone pages, from today's layout back to older ones, then books and music.
const PRICE_BOXES = [
  /id=["']corePrice(?:Display)?_(?:feature_div|mobile_feature_div)["']/g,
  /class=["'][^"'<>]{0,200}\b(?:apexP|p)riceToPay\b/g,
  /id=["']priceblock_(?:deal|sale|our)price["']/g,
  /id=["'](?:price_inside_buybox|newBuyBoxPrice|kindle-price)["']/g,
  /<span id=["']price["']/g,
  /class=["'][^"'<>]{0,200}\bswatchElement selected/g,
];

const byId = (markup, ids) =>
  findElements(markup, new RegExp(`\\sid=["'](?:${ids})["']`, "g"), 1)[0];

const readPrice = (markup) => {
  // The prices on a page with no offer are those of other products.
  if (byId(markup, "outOfStock")) return undefined;
  for (const box of PRICE_BOXES) {
    const figure = findElements(markup, box, 2)
      .map((element) => findPrice(textOf(element)))
      .find((found) => found?.mark);
    if (figure) return figure;
  }
  return undefined;
};

export const isAmazon = (url) =>
  /(^|\.)amazon\.(com?\.)?[a-z]{2,3}$/.test(url?.hostname);

/** An Amazon page's `{ title, priceMinor, currency, imageUrl }`, or null when it is not about one product. */
export const readAmazon = ({ markup, base, getClues }) => {
  const heading =
    byId(markup, "productTitle|ebooksProductTitle") ??
    byId(markup, "title|dmusicProductTitle_feature_div");
  if (!heading) return null;
  const photo = byId(
    markup,
    "landingImage|imgBlkFront|ebooksImgBlkFront|main-image",
  );
  const { src, ...sizes } = photo?.attributes ?? {};
  const figure = readPrice(markup);
  const addresses = [
    sizes["data-old-hires"],
    sizes["data-a-hires"],
    sizes["data-a-dynamic-image"]?.match(/"(http[^"]+)"/)?.[1],
    src,
  ];
  return {
    ...(figure && priceOf(figure, getClues)),
    title: textOf(heading),
    imageUrl: firstPhoto(addresses, base),
  };
};
