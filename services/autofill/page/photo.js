import sortBy from "lodash/sortBy";
import { MAX_LINK_LENGTH, resolveLink } from "../../../utils/links";
import { findElements } from "./markup";
import { shareIn } from "./names";

const NOT_A_PHOTO =
  /(^|[^a-z])(sprite|placeholder|no[-_]?(image|photo)|spacer|blank|loader|loading)s?([-_@]?\w{0,8})?\.\w+$|\.(svg|ico)$/i;
// Shops give one picture for the whole site to pages that have none of their own.
const SITE_WIDE =
  /logo|favicon|\/(share|social|og|facebook|fb|default)([-_]?(image|img|share|default))?\.\w+($|\?)/i;
const MAIN_HINT =
  /main|primary|zoom|hero|gallery|product[-_]*(image|img|photo)|big/i;
const SOURCES = ["data-zoom-image", "data-src", "data-original", "src"];

/** The first address that could be the product's photo, made absolute, or null. */
export const firstPhoto = (addresses, base) => {
  for (const address of addresses) {
    const written = address?.trim().replace(/&amp;/g, "&");
    const link =
      written &&
      written.length <= MAX_LINK_LENGTH &&
      !/\{\{|\{width|^https?:\/*$/.test(written) &&
      resolveLink(written, base);
    const file = link && link.split("?")[0].split("/").pop();
    if (link && link !== base && !NOT_A_PHOTO.test(file)) return link;
  }
  return null;
};

/** The picture near the heading that is described or marked as the product's. */
const findShownPhoto = (markup, anchor, name, base) => {
  const near = markup.slice(Math.max(0, anchor - 40_000), anchor + 40_000);
  const pictures = findElements(near, /<img\s/gi, 80, 60_000).flatMap(
    ({ attributes, hints }) => {
      const score =
        2 * shareIn(name, (attributes.alt ?? "").slice(0, 400)) +
        (MAIN_HINT.test(hints) ? 1 : 0) -
        (/thumb|logo|icon/i.test(hints) || parseInt(attributes.width, 10) < 120
          ? 2
          : 0);
      const sources = SOURCES.map((source) => attributes[source]);
      const largest = attributes.srcset?.split(/,\s+/).pop().split(" ")[0];
      return score >= 1 ? [{ addresses: [...sources, largest], score }] : [];
    },
  );
  const likeliest = sortBy(pictures, ({ score }) => -score).slice(0, 8);
  return firstPhoto(
    likeliest.flatMap(({ addresses }) => addresses),
    base,
  );
};

/** The product's photo: one that the page declares, or else the one that it shows. */
export const choosePhoto = (
  { markup, meta, base },
  { products, anchor, title },
) => {
  const [first = [], ...others] = products
    .slice(0, 4)
    .map(({ images }) => images.slice(0, 8));
  const declared = [
    ...first,
    ...["og:image", "og:image:secure_url", "og:image:url"].map((name) =>
      meta.get(name),
    ),
    ...others.flat(),
    meta.get("twitter:image"),
    findElements(markup, /rel=["']?image_src/gi, 1)[0]?.attributes.href,
  ];
  const own = /logo/i.test(title)
    ? declared
    : declared.filter(
        (address) => !SITE_WIDE.test(address?.slice(0, MAX_LINK_LENGTH)),
      );
  return firstPhoto(own, base) ?? findShownPhoto(markup, anchor, title, base);
};
