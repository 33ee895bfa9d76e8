import assert from "node:assert/strict";
import { test } from "node:test";
import { TWO_WEEKS } from "../support/weeks.js";
import { openBrowser } from "./support/browser.mjs";
import { NOW } from "./support/tour.mjs";

const open = async (t, options) => {
  const app = await openBrowser({ now: NOW, ...options });
  t.after(() => app.close());
  await app.seed([...TWO_WEEKS, { state: "ready", days: 1 }]);
  const kept = app.page.getByTestId("week-skipped");
  return {
    ...app,
    keeps: (amount) => kept.getByText(amount, { exact: true }).waitFor(),
  };
};

test("last week's summary leads to its items, follows an edit, and is shared", async (t) => {
  const app = await open(t, {
    permissions: ["clipboard-read", "clipboard-write"],
  });
  await app.visit("/");
  await app.button("Last week's summary").click();
  await app.keeps("$163.00");

  await app.button(/^Saturday/).click();
  await app.button(/^Game controller/).click();
  await app.button("Edit").click();
  await app.field("Price").fill("70.01");
  await app.button("Save").click();
  await app.button("Edit").waitFor();
  await app.button("Back").click();
  await app.text("1 item · $70.01").waitFor();
  await app.button("Back").click();
  await app.keeps("$163.01");

  await app.page.evaluate(() => delete Navigator.prototype.share);
  await app.button("Share this week").click();
  await app.text("Copied the summary").waitFor();
  const text = await app.page.evaluate(() => navigator.clipboard.readText());
  assert.match(text, /Skipped: 3 items · \$163\.01/);
  assert.doesNotMatch(text, /controller/);

  await app.button("Next week").click();
  await app.button(/^1 to decide, \d to look back on/).click();
  await app.button(/^Canvas trainers.*Ready/).click();
  await app.button("Skip it").click();
  await app.button("Done").click();
  await app.button("Back").click();
  await app.keeps("$45.00");
  await app.page.reload();
  await app.keeps("$45.00");

  await app.button("Back").click();
  await app.text("Money kept").waitFor();
  assert.equal(await app.button("Last week's summary").count(), 0);
  await app.tab("Progress").click();
  await app.button("Dec 21 – Dec 27, 2026").click();
  await app.keeps("$122.00");
  assert.deepEqual(app.errors, []);
});

test("a finger or a mouse turns the week without opening the card under it", async (t) => {
  const app = await open(t, { hasTouch: true });
  const { page } = app;
  await app.visit("/screens/WeeklySummary?week=2026-12-31");
  await app.keeps("$163.00");

  // A trial waits until the screen takes taps.
  await app.button("Previous week").click({ trial: true });
  const devtools = await app.context.newCDPSession(page);
  const touch = (type, ...touchPoints) =>
    devtools.send("Input.dispatchTouchEvent", { type, touchPoints });
  await touch("touchStart", { x: 100, y: 180 });
  for (const x of [130, 160, 220, 280]) await touch("touchMove", { x, y: 180 });
  await touch("touchEnd");
  await app.keeps("$122.00");

  await page.waitForTimeout(400);
  await page.mouse.move(300, 180);
  await page.mouse.down();
  await page.mouse.move(100, 180, { steps: 6 });
  await page.mouse.up();
  await app.keeps("$163.00");
  assert.match(page.url(), /WeeklySummary\?week=2026-12-28$/);
  assert.deepEqual(app.errors, []);
});
