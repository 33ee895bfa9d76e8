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
  const photo = await app.page
    .locator("img[src^='blob:']")
    .evaluate(async (image) => {
      await image.decode();
      const canvas = new OffscreenCanvas(1, 1).getContext("2d");
      canvas.drawImage(image, 0, 0);
      const [, , , cornerAlpha] = canvas.getImageData(0, 0, 1, 1).data;
      return { width: image.naturalWidth, cornerAlpha };
    });
  // The shop serves this cut-out as octet-stream.
  assert.deepEqual(photo, { width: 600, cornerAlpha: 0 });
  assert.deepEqual(app.errors, []);
});

test("a 12 MP photo chosen just before Save reaches the item", async (t) => {
  const app = await openBrowser();
  t.after(() => app.close());
  await app.seed([]);
  await app.visit("/screens/ItemForm");
  const photo = await app.page.evaluate(async () => {
    const canvas = new OffscreenCanvas(4000, 3000);
    canvas.getContext("2d").fillRect(0, 0, 2000, 3000);
    const blob = await canvas.convertToBlob({ type: "image/jpeg" });
    return new Uint8Array(await blob.arrayBuffer()).toBase64();
  });
  await app.field("Name").fill("Kettle");
  const chooser = app.page.waitForEvent("filechooser");
  await app.button("Choose photo").click();
  await (
    await chooser
  ).setFiles({
    name: "kettle.jpg",
    mimeType: "image/jpeg",
    buffer: Buffer.from(photo, "base64"),
  });
  await app.button("Save").click();
  await app.button("Not now").click();
  await app.page.locator("img[src^='blob:']").first().waitFor();
  assert.deepEqual(app.errors, []);
});

test("on a small phone, Add shows the due time and the suggestion without scrolling", async (t) => {
  const app = await openBrowser({ viewport: { width: 375, height: 667 } });
  t.after(() => app.close());
  await app.seed([]);
  await app.visit("/screens/ItemForm");
  await app.field("Price").fill("349");
  for (const shown of [app.button("Wait 14 days"), app.text(/^Ready on/)]) {
    const { y, height } = await shown.boundingBox();
    assert.ok(y > 0 && y + height < 667);
  }
});
