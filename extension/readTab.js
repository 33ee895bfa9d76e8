import { fitTitle } from "../rules/autofill";
import {
  extractProduct,
  MAX_PAGE_SIZE,
} from "../services/autofill/extractProduct";
import { toWebLink } from "../utils/links";
import { browser, runInTab } from "./browser";

/** The open page as the fields of a share link, or null if it is not a web page. */
export const readTab = async () => {
  const [tab] = await browser.tabs.query({ active: true, currentWindow: true });
  const url = toWebLink(tab?.url);
  if (!url) return null;
  const html = await runInTab(
    tab.id,
    (limit) => document.documentElement.outerHTML.slice(0, limit),
    MAX_PAGE_SIZE,
  );
  const { title, priceMinor, currency, imageUrl } = extractProduct(html, url);
  // Minor units mean nothing without their currency.
  return {
    url,
    title: fitTitle(title) || null,
    priceMinor: currency && priceMinor,
    currency,
    image: imageUrl,
  };
};
