import { readFileSync } from "node:fs";
import { createServer } from "node:http";

const PAGE = `<!doctype html><meta charset="utf-8"><title>Salt & pepper mill | Shop</title>
  <meta property="og:site_name" content="Shop"><meta property="og:image" content="/photo.png">
  <h1>Salt & pepper mill</h1><p class="price"><s>59,00 €</s> 45,50 €</p>`;

/** A loopback shop. Like most, it lets other sites read its photos but not its pages, apart from `/open`. */
export const serveShop = async () => {
  const server = createServer(({ url }, response) => {
    const isPhoto = url === "/photo.png";
    if (isPhoto || url === "/open")
      response.setHeader("access-control-allow-origin", "*");
    response.setHeader("content-type", isPhoto ? "image/png" : "text/html");
    response.end(isPhoto ? readFileSync("assets/icon.png") : PAGE);
  });
  await new Promise((resolve) => server.listen(0, "127.0.0.1", resolve));
  return {
    origin: `http://127.0.0.1:${server.address().port}`,
    close: () => server.close().closeAllConnections(),
  };
};
