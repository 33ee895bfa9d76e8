// Two weeks of brief items (see `seed.js`) before Wednesday 6 January 2027, on the local clock.
const on = (day, hour = 12) => new Date(2026, 11, day, hour).getTime();

const decided = (state) => (title, category, priceMinor, day, more) => ({
  state,
  title,
  category,
  priceMinor,
  decidedAt: on(day),
  ...more,
});
const skipped = decided("skipped");
const bought = decided("bought");

/** From 28 December to 3 January: $163.00 kept by 3 skips, $82.00 spent on 2 buys and 4 items stashed. */
const TWO_WEEKS = [
  skipped("Wool scarf", "Clothing", 5200, 22, { days: 1 }),
  skipped("Table lamp", "Home", 7000, 26),
  bought("Phone case", "Electronics", 1500, 23, { days: 1 }),
  bought("Cookbook", "Hobbies", 2500, 27),

  skipped("Trail jacket", "Clothing", 5800, 29, { score: 50 }),
  bought("Ramen delivery", "Food & takeaway", 3000, 30, { days: 1, score: 75 }),
  skipped("Leather notebook", "Other", 3500, 32),
  skipped("Game controller", "Hobbies", 7000, 33, { score: 25 }),
  bought("Desk fan", "Home", 5200, 33, { score: 65 }),
];

// Their times of day are spread, so that only what a test plants stands out.
const buys = (count, regret, more) =>
  Array.from({ length: count }, (_, index) => ({
    state: "bought",
    decidedAt: on(1),
    regretAt: on(22),
    stashedMinute: (index * 500) % 1440,
    regret,
    ...more,
  }));

/** 6 of 7 Clothing buys regretted and 1 of 10 others, from the week of 28 December. */
const REGRETTED_CLOTHES = [
  ...buys(2, "regret"),
  ...buys(4, "regret", { regretAt: on(30) }),
  ...buys(1, "glad"),
  ...buys(4, "glad", { category: "Hobbies" }),
  ...buys(4, "unsure", { category: "Home" }),
  ...buys(1, "glad", { category: "Home" }),
  ...buys(1, "regret", { category: "Other" }),
];

module.exports = { buys, on, REGRETTED_CLOTHES, TWO_WEEKS };
