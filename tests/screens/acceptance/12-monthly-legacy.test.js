import { launch, openTab, see, seeNo, tap } from "../../support/app";
import { seed } from "../../support/data";
import { startAsPro } from "../../support/pro";

test("12. a monthly_legacy subscriber has Pro and is offered lifetime", async () => {
  await startAsPro("monthly_legacy");
  await seed();
  await launch();
  await openTab("Settings");
  see("Pro is active");
  see("Monthly");

  await tap("Switch to lifetime");
  see(/does not cancel your subscription/);
  seeNo(/^Yearly:/);
  await tap(/^Lifetime:/);
  see("Lifetime");
  seeNo("Switch to lifetime");
});
