import { extractProduct } from "../../../services/autofill/extractProduct";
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

test.each([
  ["JSON-LD", jsonLd(lamp(usd("45.50"), { image: [{ url: "/lamp.jpg" }] }))],
  [
    "a graph",
    jsonLd({
      "@graph": [
        { "@type": "WebSite" },
        lamp([usd(45.5)], { image: "/lamp.jpg" }),
      ],
    }),
  ],
  [
    "a group's variants",
    jsonLd({
      "@type": "ProductGroup",
      name: "Desk lamp",
      hasVariant: [lamp(usd(45.5), { image: "//shop.example/lamp.jpg" })],
    }),
  ],
  [
    "malformed JSON-LD",
    jsonLd(`/*<![CDATA[*/ {"@type": "Product", "description": "A 12" arm\nand a shade"
      "name": "Desk\\u0020lamp", "image": "\\/lamp.jpg", "offers": {"price": 45.50, "priceCurrency": "USD",},`),
  ],
  [
    "microdata",
    `<div itemscope itemtype="https://schema.org/Product"><b itemprop="name">Lumo</b><i itemprop="name">Desk lamp</i>
      <img itemprop=image src=/lamp.jpg><meta itemprop="price" content="45.50"><meta itemprop="priceCurrency" content="USD">`,
  ],
  [
    "Open Graph",
    meta({
      "og:title": "Desk lamp – Shop",
      "og:image": "/lamp.jpg",
      "product:price:amount": "45,50",
      "product:price:currency": "usd",
    }),
  ],
  [
    "visible markup",
    `<img src="/logo.png" alt="Shop"><img src="/lamp.jpg" alt="Desk lamp"><h1>Desk lamp</h1><p>$45.50</p>`,
  ],
  [
    "a table layout",
    `<table><td>Desk lamp</td><td><b>$45.50</b><img src="/lamp.jpg" alt="Desk lamp"></table>`,
  ],
  [
    "script state",
    `${meta({ "og:type": "product", "og:image": "/lamp.jpg" })}<script>state = {"name":"Desk lamp","price":"45.50","currency":"USD"}</script>`,
  ],
])("reads %s", (_, body) => {
  expect(extractProduct(page(body), LINK)).toEqual({
    ...NOTHING,
    title: "Desk lamp",
    priceMinor: 4550,
    currency: "USD",
    imageUrl: "https://shop.example/lamp.jpg",
  });
});

test.each([
  [
    "a struck-out price",
    shown(`<p class="price"><del>$60.00</del> $45.50</p>`),
  ],
  ["a was/now pair", shown(`<p class="price">Was $60.00 now $45.50</p>`)],
  [
    "a saving",
    shown(`<p class="price">Save $14.50</p><p class="price">$45.50</p>`),
  ],
  [
    "an instalment",
    shown(
      `<p class="price">$4.00/mo</p><p class="price">$45.50 <b>Free shipping</b></p>`,
    ),
  ],
  ["raised cents", shown(`<p class="price"><i>$</i>45<sup>50</sup></p>`)],
  [
    "related products",
    shown(
      `<div class="related">${card("Bulb", 3)}</div><p>$45.50</p><ul>${cards}</ul>`,
    ),
  ],
  [
    "a comment",
    shown(`<!-- <p class="price">$9.00</p> --><p class="price">$45.50</p>`),
  ],
  [
    "metadata before tax",
    shown(`<p class="price">$45.50</p> incl. VAT`, jsonLd(lamp(usd("37.92")))),
  ],
  [
    "metadata before a sale",
    shown(`<s>$60.00</s><b class="price">$45.50</b>`, jsonLd(lamp(usd(60)))),
  ],
  [
    "metadata in cents",
    shown(`<b class="price">$45.50</b>`, jsonLd(lamp(usd("4550")))),
  ],
  [
    "another product's JSON-LD",
    shown("", jsonLd([lamp(usd(3), { name: "Spare bulb" }), lamp(usd(45.5))])),
  ],
  [
    "another product's microdata",
    page(`<p itemtype="http://schema.org/Product"><b itemprop="name">Spare bulb</b><b itemprop="price">$3</b></p>
    <div itemtype="http://schema.org/Product"><h1>Desk lamp</h1><b itemprop="price">$45.50</b></div>`),
  ],
])("is not misled by %s", (_, html) => {
  expect(extractProduct(html, LINK).priceMinor).toBe(4550);
});

test("takes the variant that the link picks", () => {
  const offers = [1, 2].map((id) =>
    usd(id * 10, { url: `/p/lamp?variant=${id}` }),
  );
  expect(
    extractProduct(page(jsonLd(lamp(offers))), `${LINK}?variant=2&utm_source=a`)
      .priceMinor,
  ).toBe(2000);
});

test.each([
  ["$24.990", "https://tienda.example.cl/p", "", 24990, "CLP"],
  ["$45", "https://shop.example/en-ca/p", "", 4500, "CAD"],
  ["$45", LINK, `<script>shop.currency = "AUD"</script>`, 4500, "AUD"],
  ["£45", "https://shop.example.de/p", "", 4500, "GBP"],
  ["1 299,- kr", "https://butikk.example.no/p", "", 129900, "NOK"],
  ["1.299,95 €", LINK, "", 129995, "EUR"],
  ["35€ 99", LINK, "", 3599, "EUR"],
  ["₹1,23,456", LINK, "", 12345600, "INR"],
  ["１，２００円", LINK, "", 1200, "JPY"],
  ["12.500 KWD", LINK, "", 12500, "KWD"],
  ["45.50", LINK, "", 4550, null],
  ["$0.00", LINK, "", null, null],
  ["$99,999,999,999", LINK, "", null, null],
])("reads %s at %s", (text, link, head, priceMinor, currency) => {
  expect(
    extractProduct(shown(`<p class="price">${text}</p>`, head), link),
  ).toMatchObject({ priceMinor, currency });
});

test("gives no price for a list in microdata", () => {
  const items = [11, 12].map(
    (price) =>
      `<li itemtype="http://schema.org/Product"><a itemprop="name" href="/${price}">Bulb ${price}</a><meta itemprop="price" content="${price}">`,
  );
  expect(extractProduct(shown(items.join("")), LINK).priceMinor).toBeNull();
});

test("gives no price for a list of products", () => {
  const items = jsonLd([
    lamp(usd(11), { name: "Bulb 11" }),
    lamp(usd(12), { name: "Bulb 12" }),
  ]);
  expect(
    extractProduct(shown(`<ul>${cards}</ul>`, items), LINK).priceMinor,
  ).toBeNull();
});

test.each([
  "/static/logo.png",
  "javascript:alert(1)",
  "data:image/gif;base64,AA",
])("takes no photo from %s", (image) => {
  expect(
    extractProduct(shown("", meta({ "og:image": image })), LINK).imageUrl,
  ).toBeNull();
});

test.each([
  `<title>Just a moment...</title>${meta({ "og:image": "/shield.png" })}`,
  `<title>Shop</title><h1>Access Denied</h1>`,
  `<title>404 - Shop</title><h1>We can't find that page</h1><ul>${cards}</ul>`,
  `<title>Hold on</title><script src="/captcha.js"></script>`,
  "",
  null,
])("gives nothing for the wall or error page %s", (html) => {
  expect(extractProduct(html, LINK)).toEqual(NOTHING);
});

test("keeps a product whose name sounds like an error", () => {
  const html = `<title>404 Not Found mug</title><h1>404 Not Found mug</h1><p class="price">$12</p>`;
  expect(extractProduct(html, LINK).title).toBe("404 Not Found mug");
});

describe("Amazon", () => {
  const read = (body) =>
    extractProduct(
      `<title>Amazon.ca</title>${body}`,
      "https://www.amazon.ca/dp/B000000000",
    );
  const product = `<span id="productTitle"> Desk lamp </span><img id="landingImage" src="data:," data-old-hires="https://img.example/1.jpg">`;
  const box = `<div id="corePrice_feature_div"><span class="a-offscreen">$45.50</span></div>`;

  test("reads the buy box", () => {
    expect(read(product + cards + box)).toEqual({
      ...NOTHING,
      title: "Desk lamp",
      priceMinor: 4550,
      currency: "CAD",
      imageUrl: "https://img.example/1.jpg",
    });
  });

  test("gives no price when out of stock, and nothing for its bot check", () => {
    expect(
      read(`${product}<div id="outOfStock"></div>${box}`).priceMinor,
    ).toBeNull();
    expect(read("<h4>Type the characters you see</h4>")).toEqual(NOTHING);
  });
});
