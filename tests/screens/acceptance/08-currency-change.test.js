import {
  addItem,
  choose,
  control,
  launch,
  openTab,
  screen,
  see,
  tap,
  type,
} from "../../support/app";
import { rowsOf, seed } from "../../support/data";

test("8. after a change from USD to EUR, existing items keep USD and a new one is in EUR", async () => {
  await seed(
    { title: "Desk lamp", priceMinor: 6800 },
    { state: "skipped", priceMinor: 4500 },
  );
  await launch("/Settings");
  await tap("Currency");
  await type(/^Search/, "euro");
  await choose("EUR");

  await openTab("Stash");
  see("$68.00");
  expect(screen.getByTestId("money-kept")).toHaveTextContent(
    /€0\.00.*\+ \$45\.00/,
  );

  await tap("Add");
  expect(control("Currency: EUR")).toBeOnTheScreen();
  await tap("Close");
  await addItem("Tent", "120");
  await tap("Not now");
  see("€120.00");
  expect(rowsOf("items").map(({ currency }) => currency)).toEqual([
    "USD",
    "USD",
    "EUR",
  ]);
});
