import assert from "node:assert/strict";
import { afterEach, beforeEach, test } from "node:test";
import { openBrowser } from "./support/browser.mjs";
import { NOW } from "./support/tour.mjs";

const DAY = 86_400_000;
let app;

beforeEach(async () => {
  app = await openBrowser({ now: NOW });
});

afterEach(async () => {
  await app.close();
  assert.deepEqual(app.errors, []);
});

const moneyKeptIs = (amount) =>
  app.page
    .getByTestId("money-kept")
    .filter({ visible: true, hasText: amount })
    .waitFor();

test("onboard, stash, wait three days, follow the notification, skip and reload", async () => {
  // Records what the page shows, since a headless browser has nowhere to show it.
  await app.page.addInitScript(() => {
    window.shown = [];
    window.Notification = class {
      static permission = "granted";
      static requestPermission = async () => {};
      constructor(title, { body }) {
        window.shown.push(Object.assign(this, { title, body }));
      }
      close() {}
    };
  });
  await app.visit();
  await app.button("Get started").click();
  await app.button("Add").click();
  await app.field("Name").fill("Canvas trainers");
  await app.field("Price").fill("45");
  await app.button("Save").click();
  await app.button("Not now").click();
  await app.text("3 days left").waitFor();

  await app.page.clock.fastForward(3 * DAY);
  await app.button(/^Canvas trainers.*Ready/).waitFor();
  await app.page.waitForFunction(() => window.shown.length === 1);
  assert.equal(
    await app.page.evaluate(() => window.shown[0].body),
    "Canvas trainers, $45.00. The wait is over.",
  );
  await app.page.evaluate(() => window.shown[0].onclick());
  await app.button("Skip it").click();
  await moneyKeptIs("$45.00");
  await app.button("Done").click();

  await app.page.reload();
  await moneyKeptIs("$45.00");
  await app.tab("History").click();
  await app.text("Skipped Jan 9").waitFor();
});

test("a second tab says so, and works once the first has closed", async () => {
  await app.seed([{ state: "skipped", priceMinor: 999_999_999_999 }]);
  await app.visit();
  const second = await app.context.newPage();
  await second.goto(app.origin);
  await second.getByText("Cooldown is open in another tab").waitFor();

  await app.page.close();
  await second.getByRole("button", { name: "Try again" }).click();
  await second.getByText("$9,999,999,999.99", { exact: true }).waitFor();
});

test("the questions work by keyboard alone, with focus on each new one", async () => {
  const [{ id }] = await app.seed([{}]);
  await app.visit(`/screens/WorthIt?id=${id}`);
  const focusIsOn = (text) =>
    app.page.waitForFunction(
      (start) =>
        document.activeElement.role === "heading" &&
        document.activeElement.textContent.startsWith(start),
      text,
    );

  for (const [question, tabs, key] of [
    ["How often", 2, "Enter"],
    ["Do you already have", 1, "Space"],
    ["Can you afford", 1, "Enter"],
    ["Would you still want", 2, "Space"],
  ]) {
    await focusIsOn(question);
    await app.page.getByRole("radio", { disabled: false }).first().waitFor();
    for (let count = 0; count < tabs; count++)
      await app.page.keyboard.press("Tab");
    await app.page.keyboard.press(key);
  }
  await focusIsOn("You said you have something");
  assert.equal(
    await app.page.getByTestId("worth-it-score").textContent(),
    "50",
  );
});

for (const viewport of [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
]) {
  test(`at ${viewport.width} wide, a double click decides one item, and Undo keeps clear of the choices`, async () => {
    await app.page.setViewportSize(viewport);
    const [{ id }] = await app.seed([
      { state: "ready" },
      { state: "ready", title: "Desk lamp", priceMinor: 1000 },
    ]);
    await app.visit(`/screens/Decide?id=${id}`);
    const undoIsAbove = async ({ y }) => {
      const undo = await app.button("Undo").boundingBox();
      assert.ok(undo.y + undo.height <= y);
    };

    const skip = await app.button("Skip it").boundingBox();
    await app.button("Skip it").dblclick({ delay: 60 });
    await app.text("You kept $45.00").waitFor();
    await undoIsAbove(skip);

    await app.button("Next item").dblclick({ delay: 60 });
    await app.text("2 of 2").waitFor();
    await undoIsAbove(await app.button("Skip it").boundingBox());

    await app.visit();
    await moneyKeptIs("$45.00");
    await app.button("Undo").click();
    await moneyKeptIs("$0.00");
  });
}

test("Undo can be swiped away", async () => {
  const [{ id }] = await app.seed([{ state: "ready" }]);
  await app.visit(`/screens/Decide?id=${id}`);
  await app.button("Skip it").click();
  // A trial waits out the double-tap guard.
  await app.button("Undo").click({ trial: true });
  const { x, y } = await app.text("Skipped Canvas trainers").boundingBox();
  await app.page.mouse.move(x + 10, y + 5);
  await app.page.mouse.down();
  await app.page.mouse.move(x + 200, y + 5, { steps: 8 });
  await app.page.mouse.up();
  // Well within the ten seconds after which it would go anyway.
  await app.button("Undo").waitFor({ state: "detached", timeout: 5000 });
  await moneyKeptIs("$45.00");
});
