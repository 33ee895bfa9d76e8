import { shareIn } from "./names";
import { hasBuyButton } from "./productArea";
import { CHECKOUT_OR_SEARCH } from "./wording";

const PRODUCT_PATH =
  /\/(p|dp|pd|ip|itm|item|listing|produ[ck]t[eos]?|produits?|productos?|prodott[oi]|produtos?)\/(.+)/i;
const LIST_OR_STORY = /Article|BlogPosting|CollectionPage|SearchResultsPage/;
// A price that no markup calls one must be this close to the heading, in runs of text.
const BESIDE = 8;

/** Whether the address is a product's and spells its name, as when a shop draws the rest in the browser. */
const isNamedByAddress = (url, title) => {
  const slug = url?.pathname.match(PRODUCT_PATH)?.[2];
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
  if (isNamedByAddress(url, title) || hasBuyButton(area)) return true;
  const isOtherKind =
    LIST_OR_STORY.test(types) ||
    /article|product\.group/.test(meta.get("og:type"));
  return area.standing.some(({ priced, distance }) =>
    isOtherKind
      ? priced && distance <= BESIDE
      : priced || Math.abs(distance) <= BESIDE,
  );
};
