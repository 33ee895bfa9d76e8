import { lightPalette } from "../../../utils/palette";
import { launch, openTab, see, tap, type } from "../../support/app";
import { seed } from "../../support/data";
import { startAsPro } from "../../support/pro";
import { budgetFill, logPurchase } from "../../support/spending";

test("7. an outside purchase of 170 against a budget of 200 gives an amber bar", async () => {
  await startAsPro();
  await seed();
  await launch();
  await openTab("Spending");
  see("No spending logged this month");

  await tap("Set a budget");
  await type("Amount", "200");
  await tap("Save");
  await logPurchase("Groceries", "170");

  see("$170.00 of $200.00");
  see("Near the limit: $30.00 left");
  expect(budgetFill()).toMatchObject({
    width: "85%",
    backgroundColor: lightPalette.amberFill,
  });
});
