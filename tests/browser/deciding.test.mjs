import assert from "node:assert/strict";
import { afterEach, test } from "node:test";
import { openBrowser } from "./support/browser.mjs";
import { seedShopper } from "./support/deciding.mjs";
import { LONG_NAME, NOW } from "./support/tour.mjs";

let app;

const open = async (path, others, options) => {
  app = await openBrowser({ now: NOW, ...options });
  await seedShopper(app, NOW, others);
  await app.visit(path);
};
const goalReads = (label) =>
  app.page.getByLabel(label).filter({ visible: true }).waitFor();

afterEach(async () => {
  await app.close();
  assert.deepEqual(app.errors, []);
});

test("on a small phone the item, the first fact and the choices show at once, and a fact opens its items", async () => {
  const long = { state: "ready", title: LONG_NAME, priceMinor: 34900 };
  await open(
    "/",
    [
      { ...long, id: "noNote" },
      { ...long, id: "longNote", reflectionNote: "Not sure yet. ".repeat(140) },
    ],
    { viewport: { width: 375, height: 667 } },
  );
  for (const id of ["noNote", "longNote", "headphones"]) {
    await app.visit(`/screens/Decide?id=${id}`);
    const fact = await app.text("Buying puts January $84 over").boundingBox();
    const skip = await app.button("Skip it").boundingBox();
    assert.ok(fact.y + fact.height <= skip.y - 12, `${id}: ${fact.y}`);
  }
  await app.button(/^You regretted 3 of 4 Electronics buys/).click();
  await app.text("Smart speaker").waitFor();
});

test("pay and the goal are changed in Settings, and under reduced motion Skip shows them at once", async () => {
  await open("/Settings", [], { reducedMotion: "reduce" });
  await app.button(/^Hourly pay/).click();
  await app.field("Pay for one hour").fill("0");
  await app.button("Save").click();
  await app.text(/above zero/).waitFor();
  await app.field("Pay for one hour").fill("35");
  await app.button("Save").click();
  await app.button("Edit goal").click();
  await app.field("Amount").fill("900");
  await app.button("Save").click();
  await app.text("$599 of $900 kept since you set it").waitFor();

  await app.visit("/screens/Decide?id=headphones");
  await app.button("Skip it").click();
  const kept = app.page.getByTestId("money-kept").filter({ visible: true });
  assert.equal(await kept.textContent(), "$1,942.85");
  await app.text("About 10 hours of your work").waitFor();
  await goalReads("Lisbon in May: from 67% to 100%");
  await app.button("Set a new goal").click();
  await app.field("Goal name").fill("A bike");
  await app.field("Amount").fill("600");
  await app.button("Save").click();
  await app.button("Done").click();
  await goalReads("A bike: 0%");
});

test("an early buy is asked once to sleep on it", async () => {
  await open("/screens/ItemDetail?id=early", [
    { id: "early", reflectionNote: "The white pair is fine." },
  ]);
  await app.button("Decide early").click();
  await app.button("Buy it").dblclick({ delay: 120 });
  await app.page.getByRole("dialog").getByText("The white pair").waitFor();
  await app.button("Sleep on it").click();
  await app.text("No rush").waitFor();

  await app.visit("/screens/Decide?id=early");
  await app.button("Buy it").click();
  await app.text("Enjoy it").waitFor();
});

test("a skip that is wanted again and bought is shown as bought later", async () => {
  await open("/screens/ItemDetail?id=coat");
  await app.button(/^Want it again/).click();
  await app.button("Save").click();
  await app.button("Not now").click();
  await app.page.clock.fastForward(3 * 86_400_000);

  await app.visit();
  await app.button(/^Wool coat/).click();
  await app.button("You skipped this on Jan 5").waitFor();
  await app.button("Buy it").click();
  await app.button("Done").click();
  await goalReads("Lisbon in May: 0%");
  await app.button("$599.00 of it was bought later").click();
  await app.button(/^Wool coat/).click();
  await app.button("You bought it later, on Jan 9").waitFor();
});

test("a double tap on +1 day or +7 days only extends the wait", async () => {
  await open("/", [{ id: "other", state: "ready" }]);
  for (const [id, days] of [
    ["headphones", "+1 day"],
    ["other", "+7 days"],
  ]) {
    await app.visit(`/screens/Decide?id=${id}`);
    await app.button("Wait longer").click();
    await app.button(days).click({ trial: true });
    const { x, y, width, height } = await app.button(days).boundingBox();
    const press = () => app.page.mouse.click(x + width / 3, y + height / 2);
    await press();
    await app.page.waitForTimeout(250);
    await press();
    await app.page.waitForTimeout(500);
    await app.text("No rush").waitFor();
  }
});
