import { launch, openTab, screen, seeNo } from "../../support/app";
import { seed } from "../../support/data";
import { DAY, START } from "../../support/time";

const buy = (category) => (regret) => ({
  state: "bought",
  decidedAt: START - 20 * DAY,
  category,
  regret,
});

test("6. Clothing shows a 67% regret rate, and a category with 2 answers is not shown", async () => {
  await seed(
    ...["regret", "regret", "glad"].map(buy("Clothing")),
    ...["regret", "regret", null].map(buy("Electronics")),
  );
  await launch();
  await openTab("Progress");

  expect(screen.getAllByTestId("regret-rate")[0]).toHaveTextContent(
    "Clothing67%2 of 3 buys regretted",
  );
  seeNo("Electronics");
});
