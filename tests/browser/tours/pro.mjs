import { SHOPPER } from "../support/tour.mjs";
import { seedLists } from "../../support/proData.js";
import { setPlan, visitUnconfirmed } from "../support/pro.mjs";

const LONG_NAME = "Hochleistungskopfhörerverstärker & cable";

export default async (app, stop) => {
  await app.seed(SHOPPER);
  await app.visit("/screens/Paywall?reason=limit");
  await app.text(/a year/).waitFor();
  await stop("paywall");
  await app.button("Terms").click();
  await stop("terms");

  await app.visit("/Spending");
  await app.button("Upgrade to Pro").waitFor();
  await stop("spending-offer");
  await app.button("Upgrade to Pro").click();
  await app.button(/^Yearly:/).click();
  await app.button("Set a budget").click();
  await app.field("Amount").fill("200");
  await stop("spending-budget");
  await app.button("Save").click();
  await app.button("Log a purchase").click();
  await app.field("Name").fill(LONG_NAME);
  await app.field("Amount").fill("170");
  await stop("spending-purchase");
  await app.button("Save").click();
  await app.field("Name").waitFor({ state: "detached" });

  await app.editDatabase((db) =>
    seedLists(db, { Takeaways: 30, [LONG_NAME]: 20_160 }),
  );
  await app.visit("/Spending");
  await app.text("By category").waitFor();
  await stop("spending");
  await app
    .text("Outside purchases")
    .evaluate((heading) => heading.scrollIntoView());
  await stop("spending-purchases");
  await app.button("Next month").click();
  await app.text("No spending logged this month").waitFor();
  await stop("spending-empty");

  await app.tab("Settings").click();
  await app.button("Restore purchases").scrollIntoViewIfNeeded();
  await stop("settings-pro");
  await app.button("Cooldown lists").click();
  await stop("lists");
  await app.button("New list").click();
  await stop("lists-new");
  await app.visit();
  await stop("stash-lists");

  await setPlan(app, "free", "yearly");
  await app.visit("/screens/ItemForm");
  await app.button("Short waits and lists with Pro").scrollIntoViewIfNeeded();
  await stop("form-lapsed");
  await app.visit("/Spending");
  await app.text("By category").waitFor();
  await stop("spending-lapsed");

  await visitUnconfirmed(app, "/screens/Paywall");
  await stop("paywall-unconfirmed");
  await app.visit("/Spending");
  await app.button("Check again").waitFor();
  await stop("spending-unconfirmed");
};
