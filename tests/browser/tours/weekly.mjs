import { makeHistory } from "../../support/seed.js";
import { on, REGRETTED_CLOTHES, TWO_WEEKS } from "../../support/weeks.js";
import { LONG_NAME, NOW, SHOPPER } from "../support/tour.mjs";

const atNight = (item, index) => ({
  ...item,
  stashedMinute: [1350, 1400, 1410, 10, 1390, 70, 1330, 150][index % 8],
});

export default async (app, stop) => {
  const scrollThrough = async (name) => {
    await stop(name);
    await app.page.mouse.move(160, 300);
    await app.page.mouse.wheel(0, app.page.viewportSize().height - 150);
    await stop(`${name}-2`);
  };

  await app.seed([]);
  await app.visit("/Progress");
  await stop("progress-empty");

  await app.seed([
    ...SHOPPER.filter(({ decidedAt }) => !decidedAt),
    ...REGRETTED_CLOTHES,
    ...[
      ...TWO_WEEKS,
      ...makeHistory(30, on(5), 50).filter(({ regret }) => !regret),
    ].map(atNight),
    {
      title: LONG_NAME,
      state: "skipped",
      priceMinor: 123456789,
      currency: "IDR",
      decidedAt: NOW - 1000,
      days: 1,
    },
    { state: "skipped", priceMinor: null, decidedAt: on(35) },
    ...Array(5)
      .fill({ state: "skipped", decidedAt: on(36) })
      .map(atNight),
    { state: "bought", priceMinor: 2400, decidedAt: on(36) },
  ]);
  await app.editDatabase((db) =>
    db.exec(`UPDATE settings SET goalName = 'Lisbon in May', goalMinor = 60000, goalCurrency = 'USD',
      goalSetAt = '2026-12-20T12:00:00.000Z', goalSetOn = '2026-12-20'`),
  );
  await app.visit("/");
  await stop("stash-last-week");
  await app.button("Last week's summary").click();
  await app.button("See them").waitFor();
  await scrollThrough("summary");
  await app.button("See them").click();
  await stop("summary-pattern-items");
  await app.button("Back").click();
  await app.button("Next week").click();
  await scrollThrough("summary-mixed");

  await app.visit("/screens/WeeklySummary?week=2026-12-07");
  await stop("summary-quiet");

  await app.visit("/Progress");
  await scrollThrough("progress");
};
