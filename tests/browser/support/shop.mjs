import { readFileSync } from "node:fs";
import { createServer } from "node:http";

const PAGE = `<!doctype html><meta charset="utf-8"><title>Salt & pepper mill | Shop</title>
  <meta property="og:site_name" content="Shop"><meta property="og:image" content="/photo.png">
  <h1>Salt & pepper mill</h1><p class="price"><s>59,00 €</s> 45,50 €</p>`;

const headphones = (price) => `<!doctype html><meta charset="utf-8">
  <meta property="og:title" content="Wireless headphones"><meta property="og:image" content="/photo.png">
  <meta property="product:price:amount" content="349.00"><meta property="product:price:currency" content="USD">
  <script type="application/ld+json">${JSON.stringify({
    "@type": "Product",
    name: "Wireless headphones",
    category: "Electronics",
    offers: { "@type": "Offer", price, priceCurrency: "USD" },
  })}</script>`;

const OPEN_PAGES = {
  "/open": PAGE,
  "/headphones": headphones("349.00"),
  "/doubtful": headphones("299.00"),
};

/** A loopback shop. Like most, it lets other sites read its photos but not its pages, apart from `OPEN_PAGES`. */
export const serveShop = async () => {
  const server = createServer(({ url }, response) => {
    const isPhoto = url === "/photo.png";
    if (isPhoto || url in OPEN_PAGES)
      response.setHeader("access-control-allow-origin", "*");
    response.setHeader(
      "content-type",
      isPhoto ? "application/octet-stream" : "text/html",
    );
    response.end(
      isPhoto
        ? readFileSync("assets/adaptive-icon.png")
        : (OPEN_PAGES[url] ?? PAGE),
    );
  });
  await new Promise((resolve) => server.listen(0, "127.0.0.1", resolve));
  return {
    origin: `http://127.0.0.1:${server.address().port}`,
    close: () => server.close().closeAllConnections(),
  };
};
