import { launch, openTab, screen, see, tap, wait } from "../../support/app";
import { seed } from "../../support/data";

test("4. skipping a ready item priced 45.00 makes money kept 45.00", async () => {
  await seed({ state: "ready", priceMinor: 4500 });
  await launch();
  expect(screen.getByTestId("money-kept")).toHaveTextContent("$0.00");

  await openTab("Ready to decide");
  await tap(/^Canvas trainers/);
  await tap("Skip it");
  await wait();
  see("You kept $45.00");
  expect(screen.getByTestId("money-kept")).toHaveTextContent("$45.00");

  await tap("Done");
  expect(screen).toHavePathname("/");
  expect(screen.getByTestId("money-kept")).toHaveTextContent("$45.00");
});
