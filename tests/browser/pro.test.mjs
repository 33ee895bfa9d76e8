import assert from "node:assert/strict";
import { test } from "node:test";
import { seedLists } from "../support/proData.js";
import { openBrowser } from "./support/browser.mjs";
import { visitUnconfirmed } from "./support/pro.mjs";

test("Pro on web: offline refusal, a purchase that survives a reload, dragging and a typed date", async (t) => {
  const app = await openBrowser();
  t.after(app.close);
  await app.seed([]);
  await app.editDatabase((db) => seedLists(db, { Snacks: 30, Gadgets: 1440 }));

  await app.visit("/screens/Paywall");
  await app.text(/a year/).waitFor();
  await app.context.setOffline(true);
  await app.button(/^Yearly:/).click();
  await app.text("Store unreachable, try again").waitFor();
  await app.context.setOffline(false);
  await app.button(/^Yearly:/).click();
  await app.text("Pro is active").waitFor();

  await app.visit("/screens/Lists");
  const { mouse } = app.page;
  const row = app.page.getByTestId("list-Default");
  // Unlike the bare mouse, this waits until the new screen takes touches.
  await row.hover();
  const { x, y, width, height } = await row.boundingBox();
  await mouse.move(x + width - 24, y + height / 2);
  await mouse.down();
  await mouse.move(x + width - 24, y + 2.6 * height, { steps: 8 });
  await mouse.up();
  await app.page
    .getByTestId(/^list-/)
    .last()
    .getByText("Default", { exact: true })
    .waitFor();

  await app.visit("/Spending");
  await app.button("Log a purchase").click();
  await app.field("Name").fill("Train");
  await app.field("Amount").fill("12");
  await app.page.getByLabel("Date").fill("");
  await app.button("Save").click();
  await app.text(/Enter a full date/).waitFor();
  await app.page.getByLabel("Date").fill("2024-02-29");
  await app.button("Save").click();
  await app.text("February 2024").waitFor();
  await app.button("Train").waitFor();
  assert.deepEqual(app.errors, []);
});

test("an unconfirmed plan comes back with the browser's connection", async (t) => {
  const app = await openBrowser();
  t.after(app.close);
  await app.seed([]);
  await visitUnconfirmed(app, "/Settings");
  await app.context.setOffline(true);
  await app.page.evaluate(() => delete navigator.onLine);
  await app.context.setOffline(false);
  await app.text("Pro is active").waitFor();
});
