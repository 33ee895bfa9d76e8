import { toCanvas } from "qrcode";
import { t } from "../utils/i18n";
import { formatMoney, toTypedPrice } from "../utils/money";
import { darkPalette, lightPalette } from "../utils/palette";
import { toShareRoute } from "../utils/shareLink";
import { browser } from "./browser";
import { readTab } from "./readTab";
import { toShareFields } from "./shareFields";
import { toAppAddress } from "./webApp";

// Past this, a code's squares are too small for a camera.
const SCANNABLE_LENGTH = 900;

const part = (id) => document.getElementById(id);
const text = (key) => t(`extension.${key}`);
const appLink = (fields) => `cooldown://${toShareRoute(fields)}`;
const remember = (way) => browser.storage.local.set({ way });

const paint = () => {
  const dark = matchMedia("(prefers-color-scheme: dark)").matches;
  for (const [name, colour] of Object.entries(
    dark ? darkPalette : lightPalette,
  )) {
    document.documentElement.style.setProperty(`--${name}`, colour);
  }
  for (const element of document.querySelectorAll("[data-text]")) {
    element.textContent = text(element.dataset.text);
  }
};

const priceText = ({ priceMinor, currency }) =>
  (currency ? formatMoney : toTypedPrice)(
    priceMinor,
    currency,
    navigator.language,
  );

const showProduct = (product) => {
  const { url, title, imageUrl, priceMinor, otherPrices } = product;
  part("status").textContent = title ? "" : text("unread");
  part("name").textContent = title ?? new URL(url).hostname;
  part("price").textContent = priceMinor
    ? priceText(product)
    : otherPrices.length
      ? text("choosePrice")
      : "";
  part("price").classList.toggle("asked", !priceMinor);
  part("photo").onload = () => (part("photo").hidden = false);
  if (imageUrl) part("photo").src = imageUrl;
};

const offerPhone = (fields) => {
  // The phone reads from the page whatever a shorter link leaves out.
  const link = [fields, { ...fields, image: null }, { url: fields.url }]
    .map(appLink)
    .find(({ length }) => length <= SCANNABLE_LENGTH);
  part("code").hidden = !link;
  if (link)
    toCanvas(part("code"), link, { errorCorrectionLevel: "L", scale: 5 });
  else part("scan").textContent = text("tooLong");
  part("phone").ontoggle = () => part("phone").open && remember("phone");
};

const offerApp = (fields) => {
  part("app").href = appLink(fields);
  part("app").onclick = () => remember("app");
};

const offerWebApp = (share, previous) => {
  const button = part("web").querySelector("button");
  part("address").value = previous;
  part("web").onsubmit = async (event) => {
    event.preventDefault();
    const address = toAppAddress(part("address").value);
    part("error").textContent = address ? "" : text("badAddress");
    if (!address) return;
    button.disabled = true;
    remember("web");
    const opened = await browser.runtime
      .sendMessage({ ...share, address, previous })
      .catch(() => false);
    if (opened) return window.close();
    part("error").textContent = text("notOpened");
    button.disabled = false;
  };
};

/** Puts one of the ways on first, as the main action. */
const leadWith = (way) => {
  const choice = part(way);
  part("ways").prepend(choice);
  (choice.querySelector(".button") ?? choice).classList.add("main");
  if (way === "phone") choice.open = true;
};

const start = async () => {
  paint();
  const [product, saved] = await Promise.all([
    readTab(),
    // Few desktops have the app itself, so the web app leads until another way is taken.
    browser.storage.local.get({ address: "", way: "web" }),
  ]);
  if (!product) {
    part("status").textContent = text("noPage");
    return;
  }
  const fields = toShareFields(product);
  const { tab, imageUrl } = product;
  showProduct(product);
  offerPhone(fields);
  offerApp(fields);
  offerWebApp({ route: toShareRoute(fields), tab, imageUrl }, saved.address);
  leadWith(saved.way);
  part("found").hidden = false;
};

start();
