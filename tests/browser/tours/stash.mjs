import { seedLists } from "../../support/proData.js";
import { seedDrafts } from "../../support/seedDrafts.js";
import { LONG_NAME, NOW, SHOPPER } from "../support/tour.mjs";

const CURRENCIES = ["GBP", "JPY", "CHF", "SEK", "PLN"];

export default async (app, stop) => {
  await app.visit();
  await stop("onboarding");
  await app.button("Get started").click();
  await stop("stash-empty");

  await app.seed([
    ...SHOPPER,
    {
      title: "Desk lamp",
      category: "Home",
      state: "bought",
      decidedAt: NOW - 15 * 86_400_000,
    },
  ]);
  await app.visit();
  await stop("stash-ready");
  await app.tab("Waiting").click();
  await stop("stash");
  await app.tab("History").click();
  await stop("stash-history");

  await app.button("Add").click();
  await app.field("Price").fill("€45");
  await app.button("Save").click();
  await stop("form-errors");
  await app.button("Currency: USD").click();
  await stop("form-currency");
  await app.radio("EUR").click();
  await app.field("Name").fill(LONG_NAME);
  await app.field("Price").fill("1234567890.50");
  await stop("form");
  await app.button("Save").click();
  await app.button("Not now").click();
  await app.button(/^Extraordinarily/).click();
  await stop("detail-long");

  await app.visit("/screens/ItemDetail?id=headphones");
  await stop("detail");
  await app.button("Delete").click();
  await stop("detail-delete");

  await app.editDatabase((db) => {
    db.exec("DELETE FROM items WHERE id = 'trainers'");
    db.exec("UPDATE items SET priceUnseen = 1 WHERE id = 'headphones'");
    seedDrafts(db, 200);
    seedLists(
      db,
      Object.fromEntries(
        Array.from({ length: 16 }, (_, index) => [`List ${index + 1}`, 1440]),
      ),
    );
  });
  await app.seed(
    CURRENCIES.map((currency) => ({ state: "skipped", currency })),
  );
  await app.visit();
  await stop("stash-crowded");
  await app.button("200 drafts").click();
  await stop("drafts");
  await app.visit("/screens/ItemDetail?id=headphones");
  await stop("detail-unseen-price");
};
