import { fitTitle } from "../rules/autofill";
import {
  extractProduct,
  MAX_PAGE_SIZE,
} from "../services/autofill/extractProduct";
import { toWebLink } from "../utils/links";
import { browser, runInTab } from "./browser";

// Runs in the tab. Gives the page's HTML with what only its styles know: what is hidden is left out, and what is struck says so.
const copyDrawnPage = (limit) => {
  const METADATA = "meta, link, script";
  const copy = document.implementation
    .createHTMLDocument()
    .importNode(document.documentElement, true);
  const twins = copy.querySelectorAll("body *");
  document.querySelectorAll("body *").forEach((element, index) => {
    const twin = twins[index];
    if (element.matches(METADATA)) return;
    const { display, textDecorationLine } = getComputedStyle(element);
    if (display === "none")
      twin.replaceWith(...twin.querySelectorAll(METADATA));
    if (textDecorationLine.includes("line-through"))
      twin.setAttribute("style", "text-decoration: line-through");
    if (element.currentSrc) twin.setAttribute("src", element.currentSrc);
  });
  return copy.outerHTML.slice(0, limit);
};

/** The open tab's product, with its `url` and `tab`, or null if the tab holds no web page. */
export const readTab = async () => {
  const [tab] = await browser.tabs.query({ active: true, currentWindow: true });
  const url = toWebLink(tab?.url);
  if (!url) return null;
  const html = await runInTab(tab.id, copyDrawnPage, MAX_PAGE_SIZE);
  const product = extractProduct(html, url, { onScreen: true });
  return { ...product, title: fitTitle(product.title) || null, url, tab };
};
