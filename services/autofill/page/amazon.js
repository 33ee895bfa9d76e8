import { currencyOf } from "../../../utils/currencyMarks";
import { findPrice } from "../../../utils/priceText";
import { readCategory } from "./category";
import { toPrice } from "./declaredPrices";
import { findElements, textOf } from "./markup";
import { firstPhoto } from "./photo";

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

/** An Amazon page's product, or null when it is not about one product. */
export const readAmazon = (page) => {
  const { markup, base, getClues } = page;
  const heading =
    byId(markup, "productTitle|ebooksProductTitle") ??
    byId(markup, "title|dmusicProductTitle_feature_div");
  if (!heading) return null;
  const photo = byId(
    markup,
    "landingImage|imgBlkFront|ebooksImgBlkFront|main-image",
  );
  const { src, ...sizes } = photo?.attributes ?? {};
  const title = textOf(heading);
  const figure = readPrice(markup);
  const addresses = [
    sizes["data-old-hires"],
    sizes["data-a-hires"],
    sizes["data-a-dynamic-image"]?.match(/"(http[^"]+)"/)?.[1],
    src,
  ];
  return {
    ...(figure && toPrice(figure, currencyOf(figure.mark, getClues))),
    title,
    category: readCategory(page, { title }),
    imageUrl: firstPhoto(addresses, base),
  };
};
