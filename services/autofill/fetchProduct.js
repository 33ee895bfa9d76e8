import { legacyHookDecode } from "@exodus/bytes/encoding-browser.js";
import sniffEncoding from "html-encoding-sniffer";
import { resolveLink } from "../../utils/links";
import { download, withTimeLimit } from "./download";
import { extractProduct, MAX_PAGE_SIZE } from "./extractProduct";
import { findElements } from "./page/markup";

const MAX_FORWARDS = 2;

const fetchPage = async (link, signal) => {
  const { bytes, contentType, url } = await download(link, {
    accept: "text/html,application/xhtml+xml,*/*;q=0.8",
    maxBytes: MAX_PAGE_SIZE,
    signal,
  });
  if (contentType && !/html/i.test(contentType))
    throw new Error("Not a web page");
  const encoding = sniffEncoding(bytes, {
    transportLayerEncodingLabel: contentType.match(/charset="?([\w-]+)/i)?.[1],
    defaultEncoding: "UTF-8",
  });
  return { html: legacyHookDecode(bytes, encoding), url };
};

/** Where a link shortener's page sends the browser at once, if it does. */
const forwardOf = ({ html, url }) => {
  if (html.length > 20_000) return null;
  const [refresh] = findElements(html, /http-equiv=["']?refresh/gi, 1);
  const target = refresh?.attributes.content?.match(
    /^\s*[01]\s*;\s*url\s*=\s*['"]?([^'"]+)/i,
  )?.[1];
  return target ? resolveLink(target, url) : null;
};

const readLink = async (link, signal, forwards = 0) => {
  const page = await fetchPage(link, signal);
  const product = extractProduct(page.html, page.url);
  const next = product.priceMinor === null && forwardOf(page);
  if (!next)
    return Object.values(product).flat().some(Boolean) ? product : null;
  return forwards < MAX_FORWARDS ? readLink(next, signal, forwards + 1) : null;
};

/** What `extractProduct` finds at a link. Null when it is no product's, or could not be read. */
export const fetchProduct = (link, cancel) =>
  withTimeLimit((signal) => readLink(link, signal), cancel).catch(() => null);
