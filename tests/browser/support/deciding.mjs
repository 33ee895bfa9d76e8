import { seedGoal } from "../../support/goal.js";
import { insertRow, seedItems } from "../../support/seed.js";
import { setPlan } from "./pro.mjs";

const DAY = 86_400_000;

/** Ready headphones, with a note, a doubt, regretted buys like them, a budget, a goal and pay. */
export const seedShopper = async (app, now, others = []) => {
  const ago = (days) => now - days * DAY;
  const items = [
    {
      id: "headphones",
      title: "Wireless headphones",
      category: "Electronics",
      state: "ready",
      priceMinor: 34900,
      score: 25,
      sourceUrl: "https://shop.example/headphones",
      reflectionQuestion:
        "What would you do with it in the first week, and in the tenth?",
      reflectionNote: "Commute. But the old pair works.",
      noteWrittenAt: new Date(ago(2.55)).toISOString(),
    },
    { id: "coat", title: "Wool coat", state: "skipped", priceMinor: 59900 },
    { state: "skipped", priceMinor: 99485, decidedAt: ago(40) },
    { state: "bought", priceMinor: 13500 },
    ...["regret", "regret", "regret", "glad"].map((regret) => ({
      title: "Smart speaker",
      category: "Electronics",
      state: "bought",
      decidedAt: ago(50),
      regret,
    })),
  ];
  await app.editDatabase((db) => {
    seedItems(db, [...items, ...others], now);
    seedGoal(db, ago(20));
    insertRow(db, "budgets", {
      monthKey: "default",
      amountMinor: 40000,
      currency: "USD",
    });
  });
  await setPlan(app, "pro", "lifetime");
};
