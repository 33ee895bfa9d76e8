// A shop on a real loopback server, reached through a `fetch` that behaves as Expo's does on a phone.
import { act } from "@testing-library/react-native";
import { readFileSync } from "node:fs";
import { createServer } from "node:http";
import { Request, Response } from "whatwg-fetch";
import { screen, see, settle } from "./app";
import { createExpoFetch } from "./doubles/expoFetch";
import { Directory, Paths } from "./doubles/fileSystem";

const { setTimeout: realTimeout } = jest.requireActual("node:timers");

export const send =
  (type, body, status = 200) =>
  (response) =>
    response.writeHead(status, { "content-type": type }).end(body);
export const page = (html, status) => send("text/html", html, status);
export const picture = (width, height) =>
  send("image/jpeg", JSON.stringify({ width, height }));
export const redirect = (location) => (response) =>
  response.writeHead(302, { location }).end();

export const productPage = ({
  title = "Desk lamp",
  price = "45.50",
  currency = "USD",
  image = "lamp.jpg",
  category = "",
} = {}) => `
  <meta property="og:type" content="product">
  <meta property="product:category" content="${category}">
  <meta property="og:title" content="${title}">
  <meta property="og:image" content="${image}">
  <meta property="product:price:amount" content="${price}">
  <meta property="product:price:currency" content="${currency}">`;

/** A page whose sources disagree on the price: 45.50 or 59.00. */
export const doubtfulPage = () =>
  `${productPage()}<script type="application/ld+json">${JSON.stringify({
    "@type": "Product",
    name: "Desk lamp",
    offers: { "@type": "Offer", price: "59.00", priceCurrency: "USD" },
  })}</script>`;

/** A route that answers only once `release` has been called. */
export const held = (route) => {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  return Object.assign((response) => released.then(() => route(response)), {
    release,
  });
};

/** Opens a shop for each test. It sells a lamp at `/p/lamp`, and tests add to its `routes`. */
export const openShop = () => {
  const shop = {};
  let server;
  beforeEach(async () => {
    Object.assign(globalThis, {
      fetch: jest.fn(createExpoFetch()),
      Request,
      Response,
    });
    server = createServer((request, response) => {
      shop.requests.push(request);
      (shop.routes[request.url.split("?")[0]] ?? page("", 404))(response);
    });
    await new Promise((resolve) => server.listen(0, "127.0.0.1", resolve));
    const origin = `http://127.0.0.1:${server.address().port}`;
    Object.assign(shop, {
      origin,
      lamp: `${origin}/p/lamp`,
      requests: [],
      routes: {
        "/p/lamp": page(productPage()),
        "/p/lamp.jpg": picture(1200, 900),
      },
    });
  });
  afterEach(() => server.close().closeAllConnections());
  return shop;
};

/** Retries an assertion while real requests run. The app's clock stands still. */
export const until = async (check) => {
  for (let tries = 0; ; tries++) {
    await settle();
    try {
      return check();
    } catch (error) {
      if (tries === 500) throw error;
    }
    await act(() => new Promise((resolve) => realTimeout(resolve, 10)));
  }
};

export const valueOf = (label) => screen.getByLabelText(label).props.value;
export const untilFilled = (label, value) =>
  until(() => expect(valueOf(label)).toBe(value));
export const untilSeen = (text) => until(() => see(text));
export const untilPhoto = () =>
  until(() =>
    screen.getByTestId("item-photo", { includeHiddenElements: true }),
  );

/** The size of each picture in the photo folder. */
export const storedPhotos = () => {
  const folder = new Directory(Paths.document, "photos");
  return (folder.exists ? folder.list() : []).map(({ path }) =>
    JSON.parse(readFileSync(path, "utf8")),
  );
};
