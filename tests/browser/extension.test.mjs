import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";
import { createServer } from "node:http";
import { after, test } from "node:test";
import { strFromU8, unzipSync } from "fflate";
import { installExtension } from "./support/extension.mjs";

execFileSync(process.execPath, ["scripts/buildExtension.mjs"]);
const unzip = (browser) =>
  unzipSync(readFileSync(`build/extension/cooldown-${browser}.zip`));
const manifestOf = (files) => JSON.parse(strFromU8(files["manifest.json"]));

const stale = JSON.stringify({
  "@type": "Product",
  name: "Salt & pepper mill",
  offers: { price: 39, priceCurrency: "EUR" },
});
const pagesAt = (port) => ({
  "/mill": `<title>Salt & pepper mill | Shop</title><meta property="og:image" content="http://photos.localhost:${port}/photo">
    <h1>Salt & pepper mill</h1><p class="price"><s>59,00 €</s> 45,50 €</p>`,
  "/bare": `<title>Tin mug</title><h1>Tin mug</h1><p class="price">12.50</p>`,
  "/single": `<title>Salt & pepper mill</title><script type="application/ld+json">${stale}</script>
    <style>.gone { display: none } .a { text-decoration: line-through }</style>
    <main id="mill"><h1>Salt & pepper mill</h1><p class="price" id="cost">39,00 €</p>
      <button onclick="cost.textContent = '52,00 €'">Large</button>
      <button onclick="mill.className = 'gone'; pot.className = ''; history.pushState(0, '', '/pot')">Next</button></main>
    <main id="pot" class="gone"><h1>Iron teapot</h1><p class="price"><b class="a">80,00 €</b> <b class="b">64,00 €</b></p></main>`,
});

// Nothing here allows a cross-site read, and the photo is on a host of its own.
const server = createServer(({ url }, response) => {
  const page = pagesAt(server.address().port)[url.split("?")[0]];
  response.setHeader(
    "content-type",
    page ? "text/html; charset=utf-8" : "image/svg+xml",
  );
  response.end(
    page ??
      `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="600"><path d="M0 0h900v600H0" fill="#c00"/></svg>`,
  );
});
await new Promise((resolve) => server.listen(0, "127.0.0.1", resolve));
after(() => server.close().closeAllConnections());
const SHOP = `http://shop.localhost:${server.address().port}`;
const MILL = `${SHOP}/mill?size=m&note=a%26b`;

const browse = async ({ context }, link) => {
  const tab = await context.newPage();
  await tab.goto(link);
  return tab;
};

/** The stored photo's shape, and its colour at two far corners. */
const photoIn = (tab) =>
  tab.locator("img[src^='blob:']").evaluate(async (image) => {
    await image.decode();
    const context = new OffscreenCanvas(9, 9).getContext("2d");
    context.drawImage(image, 0, 0, 9, 9);
    const isRed = (at) => {
      const [red, green] = context.getImageData(at, at, 1, 1).data;
      return red > 180 && green < 40;
    };
    return [
      (image.naturalWidth / image.naturalHeight).toFixed(1),
      isRed(0),
      isRed(8),
    ];
  });

const sendTo = async (popup, address) => {
  await popup.getByLabel("Web app address").fill(address);
  await popup
    .getByRole("button", { name: "Open in the web app" })
    .click({ noWaitAfter: true });
};

test("neither build has standing access to sites", () => {
  for (const browser of ["chromium", "firefox"]) {
    const { manifest_version, permissions, host_permissions, content_scripts } =
      manifestOf(unzip(browser));
    assert.deepEqual(
      [manifest_version, permissions, host_permissions, content_scripts],
      [3, ["activeTab", "scripting", "storage"], undefined, undefined],
    );
  }
});

test("after Allow, takes a product page to a saved item in the app's open tab", async (t) => {
  const { app, clickToolbar, answerPrompt, grantedSites } =
    await installExtension(t);
  await app.visit();
  await app.button("Get started").click();
  await app.button("Add").click();
  await app.field("Name").fill("Half typed");

  const shop = await browse(app, MILL);
  const popup = await clickToolbar(shop);
  await popup.getByText("€45.50").waitFor();
  const appLink = new URL(
    await popup
      .getByRole("link", { name: "Open in the app" })
      .getAttribute("href"),
  );
  assert.deepEqual(
    [appLink.protocol, appLink.host, appLink.searchParams.get("url")],
    ["cooldown:", "share", MILL],
  );
  await popup.getByText("Send to your phone").click();
  await popup.getByRole("img", { name: /Scan this/ }).waitFor();
  await sendTo(popup, "not an address");
  await popup.getByText(/Enter the address/).waitFor();
  await sendTo(popup, app.origin.replace("http://", ""));

  await answerPrompt(popup, "Allow");

  assert.deepEqual(await photoIn(app.page), ["1.5", true, true]);
  assert.deepEqual(await grantedSites(), ["http://127.0.0.1/*"]);
  assert.equal(await shop.locator("img").count(), 0);
  await app.button("Save").click();
  await app.button("Not now").click();
  assert.equal(await app.field("Name").inputValue(), "Half typed");
  assert.equal(
    app.context.pages().filter((page) => page.url().startsWith(app.origin))
      .length,
    1,
  );
  assert.deepEqual(app.errors, []);

  await app.field("Name").fill("");
  const items = await app.editDatabase((db) =>
    db
      .prepare(
        "SELECT title, priceMinor, currency, sourceUrl, imageUri IS NOT NULL AS photo FROM items",
      )
      .all(),
  );
  assert.deepEqual(items, [
    {
      title: "Salt & pepper mill",
      priceMinor: 4550,
      currency: "EUR",
      sourceUrl: MILL,
      photo: 1,
    },
  ]);
});

test("after Deny, opens the web app in a new tab, and then passes shares to that one without asking again", async (t) => {
  const { app, clickToolbar, answerPrompt, grantedSites } =
    await installExtension(t);
  const popup = await clickToolbar(await browse(app, MILL));
  await sendTo(popup, app.origin);
  const opened = app.context.waitForEvent("page");
  await answerPrompt(popup, "Deny");
  const first = await opened;
  await first.getByText("€45.50").waitFor();
  assert.deepEqual(await photoIn(first), ["1.5", true, true]);
  assert.deepEqual(await grantedSites(), []);

  const again = await clickToolbar(await browse(app, `${SHOP}/bare`));
  await again.getByText("12.50").waitFor();
  const reopened = app.context.waitForEvent("page");
  await again
    .getByRole("button", { name: "Open in the web app" })
    .click({ noWaitAfter: true });
  await (await reopened).getByText("Sent to your open Cooldown tab").waitFor();
  await first.getByText("$12.50").waitFor();
});

test("reads what is on screen, and leads with the way last taken", async (t) => {
  const { app, clickToolbar } = await installExtension(t);
  const look = async (tab, check) => {
    const popup = await clickToolbar(tab);
    await check(popup);
    await popup.close();
  };
  await look(await browse(app, "about:blank"), (popup) =>
    popup.getByText(/Open a product's page/).waitFor(),
  );

  const shop = await browse(app, `${SHOP}/single`);
  await shop.getByText("Large").click();
  await look(shop, async (popup) => {
    await popup.getByText("€52.00").waitFor();
    assert.equal(
      await popup.locator(".main").textContent(),
      "Open in the web app",
    );
    await popup.getByText("Send to your phone").click();
    await popup.getByRole("img", { name: /Scan this/ }).waitFor();
  });
  await shop.getByText("Next").click();
  await look(shop, async (popup) => {
    await popup.getByRole("heading", { name: "Iron teapot" }).waitFor();
    await popup.getByText("€64.00").waitFor();
    await popup.getByRole("img", { name: /Scan this/ }).waitFor();
    assert.equal(
      await popup.locator(".main").textContent(),
      "Send to your phone",
    );
  });
});
