import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { createHash } from "node:crypto";
import {
  mkdtempSync,
  readFileSync,
  realpathSync,
  rmSync,
  writeFileSync,
} from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { test } from "node:test";
import { strFromU8, unzipSync } from "fflate";
import { openBrowser } from "./support/browser.mjs";
import { serveShop } from "./support/shop.mjs";

execFileSync(process.execPath, ["scripts/buildExtension.mjs"]);
const unzip = (browser) =>
  unzipSync(readFileSync(`build/extension/cooldown-${browser}.zip`));
const manifestOf = (files) => JSON.parse(strFromU8(files["manifest.json"]));

/** The built zip, with access to loopback in place of the toolbar click that a test can't make. */
const install = async (t) => {
  const folder = realpathSync(
    mkdtempSync(join(tmpdir(), "cooldown-extension-")),
  );
  const files = unzip("chromium");
  const manifest = {
    ...manifestOf(files),
    host_permissions: ["http://127.0.0.1/*"],
  };
  for (const [name, content] of Object.entries({
    ...files,
    "manifest.json": JSON.stringify(manifest),
  })) {
    writeFileSync(join(folder, name), content);
  }
  const app = await openBrowser({
    args: [`--load-extension=${folder}`],
    ignoreDefaultArgs: ["--disable-extensions"],
  });
  const shop = await serveShop();
  t.after(async () => {
    await Promise.all([app.close(), shop.close()]);
    rmSync(folder, { recursive: true });
  });
  // Chromium names an unpacked extension after its folder's hash, in the letters a to p.
  const id = createHash("sha256")
    .update(folder)
    .digest("hex")
    .slice(0, 32)
    .replace(/./g, (digit) => "abcdefghijklmnop"[parseInt(digit, 16)]);

  const openPopup = async (link) => {
    const popup = await app.context.newPage();
    const product = await app.context.newPage();
    await product.goto(link);
    await popup.goto(`chrome-extension://${id}/popup.html`);
    return popup;
  };
  return { app, link: `${shop.origin}/mill?size=m&note=a%26b`, openPopup };
};

const sendTo = async (popup, address) => {
  await popup.getByLabel("Web app address").fill(address);
  await popup.getByRole("button", { name: "Open in the web app" }).click();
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

test("takes a product page to a saved item in the app's open tab", async (t) => {
  const { app, link, openPopup } = await install(t);
  await app.visit();
  await app.button("Get started").click();
  await app.button("Add").click();
  await app.field("Name").fill("Half typed");

  const popup = await openPopup(link);
  await popup.getByText("€45.50").waitFor();
  const appLink = new URL(
    await popup
      .getByRole("link", { name: "Open in the app" })
      .getAttribute("href"),
  );
  assert.deepEqual(
    [appLink.protocol, appLink.host, appLink.searchParams.get("url")],
    ["cooldown:", "share", link],
  );
  await popup.getByText("Send to your phone").click();
  await popup.getByRole("img", { name: /Scan this/ }).waitFor();
  await sendTo(popup, "not an address");
  await popup.getByText(/Enter the address/).waitFor();
  await sendTo(popup, app.origin.replace("http://", ""));

  await app.page.locator("img[src^='blob:']").waitFor();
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
      sourceUrl: link,
      photo: 1,
    },
  ]);
});

test("opens the web app when no tab has it, and explains a tab that is no web page", async (t) => {
  const { app, link, openPopup } = await install(t);
  await (
    await openPopup("about:blank")
  )
    .getByText(/Open a product's page/)
    .waitFor();

  const popup = await openPopup(link);
  const [tab] = await Promise.all([
    app.context.waitForEvent("page"),
    sendTo(popup, app.origin),
  ]);
  assert.equal(
    await tab.getByRole("textbox", { name: "Link" }).inputValue(),
    link,
  );
});
