// Small shop pages for the reader's tests.

export const LINK = "https://shop.example/p/lamp";
export const NOTHING = {
  title: null,
  priceMinor: null,
  currency: null,
  imageUrl: null,
  category: null,
  otherPrices: [],
};

export const page = (body, head = "", title = "Desk lamp") =>
  `<html><head><title>${title} | Shop</title>${head}</head><body>${body}</body></html>`;
export const meta = (tags) =>
  Object.entries(tags)
    .map(([name, value]) => `<meta property="${name}" content="${value}">`)
    .join("");
export const jsonLd = (json) =>
  `<script type="application/ld+json">${typeof json === "string" ? json : JSON.stringify(json)}</script>`;
export const lamp = (offers, more) => ({
  "@type": "Product",
  name: "Desk lamp",
  offers,
  ...more,
});
export const usd = (price, more) => ({ price, priceCurrency: "USD", ...more });
export const shown = (markup, head, title = "Desk lamp") =>
  page(`<h1>${title}</h1>${markup}`, head, title);
export const card = (name, price) =>
  `<li class="item"><a href="/p/${price}">${name}</a><p class="price">$${price}.00</p></li>`;
export const cards = [11, 12, 13, 14]
  .map((price) => card(`Bulb ${price}`, price))
  .join("");
