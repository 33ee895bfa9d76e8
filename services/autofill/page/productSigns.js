import { shareIn } from "./names";
import { hasBuyButton } from "./productArea";
import { CHECKOUT_OR_SEARCH } from "./wording";

const PRODUCT_PATH =
  /\/(p|dp|pd|ip|itm|item|listing|produ[ck]t[eos]?|produits?|productos?|prodott[oi]|produtos?)\/(.+)/i;
const LIST_PATH =
  /\/(collections|[\w-]*[ck]ategor\w+|brands?|tags?)\/[^/]+\/?$/i;
const LIST_OR_STORY = /Article|BlogPosting|CollectionPage|SearchResultsPage/;
// A price that no markup calls one must be this close to the heading, in runs of text.
const BESIDE = 8;

/** Whether the address is a product's and spells its name, as when a shop draws the rest in the browser. */
const isNamedByAddress = (address, title) => {
  const slug = address?.slice(0, 500).match(PRODUCT_PATH)?.[2];
  return Boolean(slug) && title.includes(" ") && shareIn(title, slug) >= 0.6;
};

/**
 * Whether a page with no product metadata is still about one product. An article,
 * a list, a cart, a search, a wall or an empty shell shows none of these signs.
 */
export const showsOneProduct = (
  { url, meta },
  { heading, title, types },
  area,
) => {
  const names = [heading.text, ...(url?.pathname.split("/") ?? [])];
  if (names.some((name) => CHECKOUT_OR_SEARCH.test(name.toLowerCase())))
    return false;
  if (
    [url?.pathname, meta.get("og:url")].some((address) =>
      isNamedByAddress(address, title),
    )
  )
    return true;
  const isOtherKind =
    LIST_OR_STORY.test(types) ||
    /article|product\.group/.test(meta.get("og:type")) ||
    LIST_PATH.test(url?.pathname);
  // Blogging software calls its shop's pages articles too, so those must show both a price and a button.
  const priced = area.standing.some(
    ({ priced, distance }) => priced || Math.abs(distance) <= BESIDE,
  );
  return isOtherKind
    ? priced && hasBuyButton(area)
    : priced || hasBuyButton(area);
};
