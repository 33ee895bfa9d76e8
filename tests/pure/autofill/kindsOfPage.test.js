import { extractProduct } from "../../../services/autofill/extractProduct";
import cases from "../../cases/pages.json";
import {
  card,
  cards,
  jsonLd,
  lamp,
  LINK,
  meta,
  NOTHING,
  page,
  shown,
  usd,
} from "./pages";

const PRODUCT = meta({ "og:type": "product" });
const tag = (text) => `<span class="price">${text}</span>`;
const row = (label, text) => `<div><span>${label}</span> ${tag(text)}</div>`;
const block = (text) => `<div class="price">${text}</div>`;
const offer = (price, priceCurrency = "USD", more) =>
  jsonLd(lamp({ price, priceCurrency, ...more }));
const pricesOf = (html, link = LINK, options) => {
  const { priceMinor, otherPrices } = extractProduct(html, link, options);
  return [priceMinor, ...otherPrices.map((other) => other.priceMinor)];
};

test.each(cases)("$kind", ({ html, url, want }) => {
  const found = extractProduct(html, url);
  for (const [field, allowed] of Object.entries(want))
    expect([allowed].flat()).toContain(found[field]);
});

test.each([
  row("Regulärer Preis", "60,00 €") + row("Verkaufspreis", "45,00 €"),
  row("Prix habituel", "60,00 €") + row("Prix soldé", "45,00 €"),
  row("Valor estimado", "60,00 €") + row("Precio", "45,00 €"),
  row("Cena regularna:", "60,00 zł") + row("Cena:", "45,00 zł"),
  row("Prezzo", "45,00 €") + row("Prezzo di listino", "60,00 €"),
  row("通常価格", "$60") + row("価格", "$45"),
  `<dl><dt>Adviesprijs</dt><dd>€ 60,00</dd><dt>Onze prijs</dt><dd>€ 45,00</dd></dl>`,
  row("Regular price", "$45.00"),
  `<p>ou 3 fois ${tag("15,00 €")} sans frais</p>${block("45,00 €")}`,
  `<p>3 Raten à ${tag("15,00 €")}</p>${block("45,00 €")}`,
  `<p>3 erää ${tag("15,00 €")}</p>${block("45,00 €")}`,
  `<p>${tag("3,75 €")} im Monat</p>${block("45,00 €")}`,
  `<p>em até 10x de ${tag("R$ 4,50")}</p>${block("R$ 45,00")}`,
  block("90,00 € le kilo") + block("45,00 €"),
  block("9,00 € al litro") + block("45,00 €"),
  block("90,00 € litralta") + block("45,00 €"),
  block("(90,00 €/kg)") + block("45,00 € inkl. MwSt."),
  block("Grundpreis: 90,00 €") + block("45,00 €"),
  `<p>Versandkostenfrei ab <b>30,00 €</b></p>${block("45,00 €")}`,
  `<p>Envío gratis a partir de ${tag("30,00 €")}</p>${block("45,00 €")}`,
  block("45,00 € inkl. MwSt., zzgl. Versand"),
  block("<span>45</span><sup>€</sup><sup>00</sup>"),
  block("<span>45</span><sup>$00</sup>"),
  block("<span>45€</span><sup>00</sup>"),
  `<p>Our price today is ${tag("$45.00")}</p>`,
  block("$45.00 – $60.00"),
  block("UVP 60,00 € 45,00 €"),
  block("<i>Save 25%</i> $45.00"),
  `<div>${tag("90,00 €")}<i>el litro</i>${tag("45,00 €")}</div>`,
  row("Prix au litre", "9,00 €") + block("45,00 €"),
  `<div hidden>${block("$60.00")}</div>${block("$45.00")}`,
  block("<i>2</i><br><b>$45.00</b>"),
  block("£45.00") + block("<i>approx.</i> <b>US $57.00</b>"),
])("fills the price to pay, and no other, from %s", (markup) => {
  expect(pricesOf(shown(markup))).toEqual([4500]);
});

test.each([
  "<p>Kostenloser Versand ab <b>30,00 €</b></p>",
  "<p>Livraison offerte dès <b>30 €</b> d'achat</p>",
  "<p>Ilmainen toimitus yli <b>30 €</b> tilauksiin</p>",
  "<p>Ingyenes szállítás <b>30 €</b></p>",
  "<p><b>3,000円</b>以上で送料無料</p>",
  "<p><span>Spedizione gratuita da</span> <b>30 €</b></p>",
])("takes no price from %s", (markup) => {
  expect(extractProduct(shown(markup, PRODUCT), LINK)).toEqual({
    ...NOTHING,
    title: "Desk lamp",
  });
});

test.each([
  [
    "an unexplained figure",
    shown(block("$7.00"), offer(45)),
    [null, 4500, 700],
  ],
  [
    "a tax rate apart with no word of tax",
    shown(block("$54.00"), offer(45)),
    [null, 4500, 5400],
  ],
  [
    "a tax rate apart with one",
    shown(`${block("54,00 €")}<small>TTC</small>`, offer(45, "EUR")),
    [5400],
  ],
  [
    "prices with and without tax",
    shown(block("£45.00 ex VAT") + block("£54.00 inc VAT"), offer(45, "GBP")),
    [5400, 4500],
  ],
  ["only a price without tax", shown(block("£45.00 ex VAT")), [4500]],
  [
    "two prices and no word on them",
    shown(block("$60.00") + block("$45.00")),
    [null, 6000, 4500],
  ],
  [
    "labels in a language that is not listed",
    shown(row("Hinta", "60 €") + row("Etuhinta", "45 €")),
    [null, 6000, 4500],
  ],
  [
    "two prices, one of them declared",
    shown(block("$60.00") + block("$45.00"), offer(45)),
    [4500, 6000],
  ],
  [
    "two sources of metadata",
    shown("", offer(45) + meta({ "og:price:amount": "39.00" })),
    [null, 4500, 3900],
  ],
  [
    "two sources, one of them shown",
    shown(block("$39.00"), offer(45) + meta({ "og:price:amount": "39.00" })),
    [3900],
  ],
  [
    "a sale price in Open Graph",
    shown(
      "",
      offer(45) +
        meta({
          "product:price:amount": "45",
          "product:sale_price:amount": "39",
        }),
    ),
    [3900],
  ],
  [
    "a shown price within the declared range",
    shown(
      block("$52.00"),
      jsonLd(lamp({ lowPrice: 45, highPrice: 60, priceCurrency: "USD" })),
    ),
    [5200],
  ],
  ["three decimals in metadata", shown("", offer("45.000", "EUR")), [4500]],
  [
    "thousands in a currency without decimals",
    shown("", offer("24.990", "CLP")),
    [24990],
  ],
  ["the same as a number", shown("", offer(24.99, "CLP")), [24990]],
  [
    "thousands in metadata that the page spells out",
    shown(block("1.299,00 €"), offer("1.299", "EUR")),
    [129900],
  ],
  ["a negative price", shown("", offer(-5)), [null]],
])("with %s, fills and offers what it should", (_, html, expected) => {
  expect(pricesOf(html)).toEqual(expected);
});

test("passes over a total above the heading, and a heading in a bar with no price", () => {
  const bar = `${block("$82.00")}<h1>Desk lamp</h1>`;
  const filler = "<p>Text</p>".repeat(8000);
  expect(
    pricesOf(page(bar + "<p>Text</p>".repeat(7) + block("$45.00"))),
  ).toEqual([4500]);
  expect(
    pricesOf(shown(`${filler}<h1>Desk lamp</h1>${block("$45.00")}`)),
  ).toEqual([4500]);
});

test("reads metadata that comes after megabytes of script, and no markup past the limit", () => {
  const state = `<script>${"a".repeat(4e6)}</script>`;
  expect(pricesOf(page(state + offer(45)))).toEqual([4500]);
  expect(
    pricesOf(page(" ".repeat(2e6) + meta({ "og:price:amount": "45" }))),
  ).toEqual([null]);
});

test("keeps the linked variant's price when the page was drawn for another", () => {
  const offers = [1, 2].map((id) =>
    usd(id * 10, { url: `/p/lamp?variant=${id}` }),
  );
  expect(
    pricesOf(shown(block("$10.00"), jsonLd(lamp(offers))), `${LINK}?variant=2`),
  ).toEqual([2000, 1000]);
});

const buy = (words) => `<button>${words}</button>`;
test.each([
  [
    "an article",
    "/2027/bruecke",
    shown(
      "<p>Sie kostet <b>2.400.000 €</b> und öffnet im Mai.</p>",
      "",
      "Neue Brücke",
    ),
  ],
  [
    "a review",
    "/review",
    shown(
      block("$45"),
      jsonLd({ "@type": "NewsArticle" }),
      "Our favourite lamp",
    ),
  ],
  ["a list", "/lamps", shown(`<ul>${cards}</ul>`, "", "All lamps")],
  [
    "a short list",
    "/lamps",
    shown(card("Bulb", 3) + card("Shade", 9), "", "All lamps"),
  ],
  [
    "a list with buttons",
    "/lamps",
    shown(
      cards.replace(/<\/li>/g, `${buy("Add to cart")}</li>`),
      "",
      "All lamps",
    ),
  ],
  ["a cart", "/c", shown(row("Summe", "82,00 €"), "", "Ihr Warenkorb")],
  ["a cart in French", "/c", shown(block("82,00 €"), "", "Mon panier (2)")],
  [
    "a cart known by its address",
    "/checkout/cart",
    shown(block("82,00 €"), "", "Ostoskori"),
  ],
  [
    "a search with one result",
    "/s",
    shown(card("Bulb", 3), "", "Resultados para bombilla"),
  ],
  [
    "a sign-in wall",
    "/p/desk-lamp",
    shown(`<input type="password">`, "", "Connectez-vous à votre compte"),
  ],
  [
    "a consent wall",
    "/p/desk-lamp",
    shown(buy("Aceptar todo"), "", "Antes de continuar"),
  ],
  [
    "a shell",
    "/p/desk-lamp",
    page(
      "",
      meta({ "og:title": "Alles für Ihr Zuhause", "og:image": "/a.jpg" }),
      "Alles für Ihr Zuhause",
    ),
  ],
])("gives nothing for %s", (_, path, html) => {
  expect(extractProduct(html, `https://shop.example${path}`)).toEqual(NOTHING);
});

test.each([
  ["a button", "/a", shown(buy("In den Warenkorb"))],
  ["a button in Japanese", "/a", shown(buy("カートに入れる"))],
  [
    "a form that adds to the cart",
    "/a",
    shown(`<form action="/cart/add">${buy("Osta")}</form>`),
  ],
  [
    "an Open Graph price on an article",
    "/a",
    shown("", meta({ "og:type": "article", "og:price:amount": "45" })),
  ],
  [
    "a price and a button on an article",
    "/a",
    shown(block("$45") + buy("Buy now"), meta({ "og:type": "article" })),
  ],
  ["an address that spells its name", "/products/desk-lamp", page("")],
])("knows a product by %s", (_, path, html) => {
  expect(extractProduct(html, `https://shop.example${path}`).title).toBe(
    "Desk lamp",
  );
});

test.each([
  "Wicker laundry basket",
  "Cesta de mimbre",
  "Panier en osier",
  "Leather shopping bag",
])("does not take “%s” for a cart", (name) => {
  expect(extractProduct(shown(block("45 €"), "", name), LINK).title).toBe(name);
});

const trail = (...names) =>
  `<nav class="breadcrumb">${names.map((name) => `<a href="/c">${name}</a>`).join(" › ")}</nav>`;
test.each([
  [
    "electronics",
    jsonLd(lamp(usd(5), { category: "Electronics > Cameras > Bags" })),
  ],
  ["food", meta({ "product:category": "Coffee" })],
  [
    "home",
    jsonLd({
      "@type": "BreadcrumbList",
      itemListElement: [{ name: "Home" }, { item: { name: "Wohnen" } }],
    }),
  ],
  ["home", trail("Home", "Home & Garden", "Coffee")],
  ["clothing", trail("Accueil", "Femme", "Chaussures")],
  ["clothing", trail("Home", "Sports", "Jackets")],
  ["hobbies", trail("Home", "Books", "Food")],
  [null, trail("Home", "Pets", "Food")],
  [null, trail("Home", "New in", "Desk lamp")],
])("guesses %s from %s", (category, markup) => {
  expect(
    extractProduct(page(`${markup}<h1>Desk lamp</h1>`, PRODUCT), LINK).category,
  ).toBe(category);
});

describe("what is on screen wins over metadata", () => {
  const ON_SCREEN = { onScreen: true };

  test("after a variant is picked", () => {
    expect(
      pricesOf(shown(block("$52.00"), offer(45)), LINK, ON_SCREEN),
    ).toEqual([5200]);
  });

  test.each(["Floor fan", "Floor lamp"])(
    "when a single-page shop has moved on to “%s”",
    (name) => {
      const stale =
        offer(45) + meta({ "og:title": "Desk lamp", "og:image": "/lamp.jpg" });
      const html = page(
        `<h1>${name}</h1><img src="/new.jpg" alt="${name}">${block("$80.00")}`,
        stale,
      );
      expect(extractProduct(html, LINK, ON_SCREEN)).toMatchObject({
        title: name,
        priceMinor: 8000,
        imageUrl: "https://shop.example/new.jpg",
      });
    },
  );

  test("but not over a heading that is no product's", () => {
    const html = page("<h1>Free returns all year</h1>", offer(45));
    expect(extractProduct(html, LINK, ON_SCREEN)).toMatchObject({
      title: "Desk lamp",
      priceMinor: 4500,
    });
  });
});
