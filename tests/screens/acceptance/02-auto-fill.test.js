import { launch, see, tap, type } from "../../support/app";
import { rowsOf, seed } from "../../support/data";
import {
  openShop,
  storedPhotos,
  untilPhoto,
  valueOf,
} from "../../support/shop";
import { DAY } from "../../support/time";

const shop = openShop();

test("2. a pasted link with Open Graph tags fills the name, price and photo, due in 3 days", async () => {
  await seed();
  await launch();
  await tap("Add");
  await type("Link", shop.lamp);
  await untilPhoto();
  expect([valueOf("Name"), valueOf("Price")]).toEqual(["Desk lamp", "45.50"]);

  const savedAt = Date.now();
  await tap("Save");
  await tap("Not now");
  see("Desk lamp");
  expect(rowsOf("items")).toMatchObject([
    {
      title: "Desk lamp",
      priceMinor: 4550,
      currency: "USD",
      sourceUrl: shop.lamp,
      imageUri: expect.any(String),
      dueAt: new Date(savedAt + 3 * DAY).toISOString(),
    },
  ]);
  expect(storedPhotos()).toEqual([{ width: 600, height: 450 }]);
});
