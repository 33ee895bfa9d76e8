import { makeHistory } from "../../support/seed.js";
import { on, TWO_WEEKS } from "../../support/weeks.js";
import { LONG_NAME, NOW, SHOPPER } from "../support/tour.mjs";

const answered = (regret) => ({
  state: "bought",
  decidedAt: on(2),
  regret,
  regretAt: on(30),
});

export default async (app, stop) => {
  const scrollThrough = async (name) => {
    await stop(name);
    await app.page.mouse.move(160, 300);
    for (const part of [2, 3]) {
      await app.page.mouse.wheel(0, app.page.viewportSize().height - 150);
      await stop(`${name}-${part}`);
    }
  };

  await app.seed([]);
  await app.visit("/Progress");
  await stop("progress-empty");

  await app.seed([
    ...SHOPPER.filter(({ decidedAt }) => !decidedAt),
    ...TWO_WEEKS,
    ...["glad", "glad", "regret"].map(answered),
    ...makeHistory(24, on(5), 50),
    {
      title: LONG_NAME,
      state: "skipped",
      priceMinor: 123456789,
      currency: "IDR",
      decidedAt: NOW - 1000,
      days: 1,
    },
    { state: "skipped", priceMinor: null, decidedAt: on(35) },
    { state: "skipped", priceMinor: 2400, decidedAt: on(36) },
  ]);
  await app.visit("/");
  await stop("stash-last-week");
  await app.button("Last week's summary").click();
  await scrollThrough("summary");
  await app.button(/^Saturday/).click();
  await stop("summary-day");
  await app.button("Back").click();
  await app.button("Next week").click();
  await scrollThrough("summary-mixed");
  await app.button("Show as a list").click();
  await stop("summary-as-list");

  await app.visit("/screens/WeeklySummary?week=2026-12-07");
  await stop("summary-quiet");

  await app.visit("/Progress");
  await scrollThrough("progress");
};
