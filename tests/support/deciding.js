import { launch, screen } from "./app";
import { seed } from "./data";
import { sqlite } from "./doubles/sqlite";
import { seedGoal } from "./goal";
import { DAY, START } from "./time";

/** Opens Decide on the first brief, which is ready unless it says otherwise. */
export const openDecide = async (brief, ...others) => {
  const [item] = await seed({ state: "ready", ...brief }, ...others);
  await launch(`/screens/Decide?id=${item.id}`);
  return item;
};

export const moneyKept = () => screen.getByTestId("money-kept");

/** "Lisbon in May" for $1,200, set 20 days ago, and pay of $22 an hour, unless `settings` differ. */
export const withGoalAndPay = async (settings) => {
  await seed();
  seedGoal(sqlite.handle, START - 20 * DAY, settings);
};

export const skipped = (priceMinor, daysAgo, rest) => ({
  state: "skipped",
  priceMinor,
  decidedAt: START - daysAgo * DAY,
  ...rest,
});
