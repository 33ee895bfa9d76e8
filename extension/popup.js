import { toCanvas } from "qrcode";
import { t } from "../utils/i18n";
import { formatMoney } from "../utils/money";
import { darkPalette, lightPalette } from "../utils/palette";
import { toShareRoute } from "../utils/shareLink";
import { readTab } from "./readTab";
import {
  adoptAddress,
  openInWebApp,
  savedAddress,
  toAppAddress,
} from "./webApp";

// Past this, a code's squares are too small for a camera.
const SCANNABLE_LENGTH = 900;

const part = (id) => document.getElementById(id);
const text = (key) => t(`share.extension.${key}`);
const appLink = (fields) => `cooldown://${toShareRoute(fields)}`;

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

const showProduct = ({ url, title, priceMinor, currency, image }) => {
  part("status").textContent = title ? "" : t("form.unread");
  part("name").textContent = title ?? new URL(url).hostname;
  part("price").textContent = priceMinor
    ? formatMoney(priceMinor, currency, navigator.language)
    : "";
  part("photo").onload = () => (part("photo").hidden = false);
  if (image) part("photo").src = image;
};

const showCode = (fields) => {
  // The phone reads from the page whatever a shorter link leaves out.
  const link = [fields, { ...fields, image: null }, { url: fields.url }]
    .map(appLink)
    .find(({ length }) => length <= SCANNABLE_LENGTH);
  part("code").hidden = !link;
  if (link)
    toCanvas(part("code"), link, { errorCorrectionLevel: "L", scale: 5 });
  else part("scan").textContent = text("tooLong");
};

const offerWebApp = async (route) => {
  const previous = await savedAddress();
  part("address").value = previous;
  part("web").onsubmit = async (event) => {
    event.preventDefault();
    const address = toAppAddress(part("address").value);
    part("error").textContent = address ? "" : text("badAddress");
    if (!address) return;
    try {
      await adoptAddress(address, previous);
      await openInWebApp(address, route);
      window.close();
    } catch {
      part("error").textContent = text("notOpened");
    }
  };
};

const start = async () => {
  paint();
  const fields = await readTab();
  if (!fields) {
    part("status").textContent = text("noPage");
    return;
  }
  showProduct(fields);
  showCode(fields);
  part("app").href = appLink(fields);
  await offerWebApp(toShareRoute(fields));
  part("found").hidden = false;
};

start();
