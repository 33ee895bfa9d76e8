import assert from "node:assert/strict";
import { afterEach, beforeEach, test } from "node:test";
import { seedDrafts } from "../support/seedDrafts.js";
import { openBrowser } from "./support/browser.mjs";
import { NOW } from "./support/tour.mjs";

const DAY = 86_400_000;
let app;

beforeEach(async () => {
  app = await openBrowser({ now: NOW, viewport: { width: 375, height: 667 } });
});

afterEach(async () => {
  await app.close();
  assert.deepEqual(app.errors, []);
});

const boxOf = (locator) => locator.boundingBox();
const isInView = async (locator) => {
  const { y, height } = await boxOf(locator);
  return y >= 0 && y + height <= app.page.viewportSize().height;
};

test("Stash opens on a ready item, counts prompts and drafts in view, and starts a draft in one tap", async () => {
  await app.seed([
    { state: "ready" },
    { title: "Desk lamp", state: "bought", decidedAt: NOW - 15 * DAY },
  ]);
  await app.editDatabase((db) => seedDrafts(db, 2));
  await app.visit();
  for (const name of [
    /^Canvas trainers.*Ready/,
    "1 buy to look back on",
    "2 drafts",
  ])
    assert.ok(await isInView(app.button(name)), `${name} is in view`);

  await app.button("Start wait: Draft 1").click();
  await app.button(/^Draft 1.*3 days left/).waitFor();
  await app.button("1 buy to look back on").click();
  await app.radio("Glad").click();
  await app.button("1 buy to look back on").waitFor({ state: "detached" });
});

test("a waiting item leads with its wait, and its note grows, outlives a NUL and is quoted on Decide", async () => {
  const [{ id }] = await app.seed([{ sourceUrl: "https://shop.example/1" }]);
  await app.visit(`/screens/ItemDetail?id=${id}`);
  const note = app.field("Your note");
  assert.ok(await isInView(app.text("3 days left")));
  assert.ok(await isInView(note));
  const empty = await boxOf(note);
  for (const name of ["Decide early", "Open link"])
    assert.ok((await boxOf(app.button(name))).y > empty.y);

  await note.fill("One\ntwo\nthree\nfour\nfive");
  assert.ok((await boxOf(note)).height > empty.height + 40);
  await note.fill("The white pair\0 is fine");
  await app.button("Back").click();
  await app.page.clock.fastForward(3 * DAY);
  await app.button(/^Canvas trainers.*Ready/).click();
  await app.text("“The white pair is fine”").waitFor();
  await app.text("You, on Wednesday afternoon").waitFor();
});

test("four taps 0.45 s apart all count, and Decide asks the doubt again in place", async () => {
  const [{ id }] = await app.seed([{ state: "ready" }]);
  await app.visit(`/screens/WorthIt?id=${id}`);
  await app.radio("Daily").hover();
  // The mouse waits for nothing, as a finger doesn't.
  for (const answer of ["Daily", "No", "No", "Yes"]) {
    const { x, y } = await boxOf(app.radio(answer));
    await app.page.mouse.click(x + 40, y + 28);
    await app.page.waitForTimeout(450);
  }
  await app.text("Worth-it score 80 of 100").waitFor();

  await app.visit(`/screens/Decide?id=${id}`);
  await app.text("Can you afford it now?").waitFor();
  await app.radio("Yes").click();
  await app.text("You said you couldn't afford it, now you can").waitFor();
  await app.page.reload();
  await app.text("Worth-it score 100").waitFor();
});

test("2,000 active items and 300 regret prompts draw no more than a screenful of each", async (context) => {
  const drawn = async (each, prompts) => {
    await app.seed([
      ...Array(each).fill({}),
      ...Array(each).fill({ state: "ready" }),
      ...Array(prompts).fill({ state: "bought", decidedAt: NOW - 15 * DAY }),
    ]);
    await app.visit();
    await app
      .button(/Ready, Not scored$/)
      .first()
      .waitFor();
    await app.page.waitForTimeout(1000);
    return app.page.locator("#root *").count();
  };
  const few = await drawn(20, 20);
  const many = await drawn(980, 280);
  context.diagnostic(`${few} elements with 40 items, ${many} with 2,000`);
  assert.ok(many <= few * 1.1);
  await app.button("300 buys to look back on").click();
  assert.ok(await isInView(app.radio("Glad").first()));
});
