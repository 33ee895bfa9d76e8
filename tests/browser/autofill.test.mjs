import assert from "node:assert/strict";
import { test } from "node:test";
import { openBrowser } from "./support/browser.mjs";
import { serveShop } from "./support/shop.mjs";

test("on web, a blocked page says so, and an open one fills the form with a stored photo", async (t) => {
  const [app, shop] = await Promise.all([openBrowser(), serveShop()]);
  t.after(() => Promise.all([app.close(), shop.close()]));
  await app.visit();
  await app.button("Get started").click();
  await app.button("Add").click();

  await app.field("Link").fill(`${shop.origin}/mill`);
  await app.text("Couldn't read details; fill them in").waitFor();
  await app.field("Link").fill(`${shop.origin}/open`);
  await app.button("Change photo").waitFor();
  assert.equal(await app.field("Price").inputValue(), "45.50");
  await app.button("Save").click();
  await app.button("Not now").click();

  shop.close();
  await app.visit();
  await app.text("Salt & pepper mill").waitFor();
  const width = await app.page
    .locator("img[src^='blob:']")
    .evaluate((image) => image.decode().then(() => image.naturalWidth));
  assert.equal(width, 600);
  assert.deepEqual(app.errors, []);
});
