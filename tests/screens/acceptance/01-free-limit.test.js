import { screen, see, tap } from "../../support/app";
import { rowsOf, seed } from "../../support/data";
import { shareToClosedApp } from "../../support/share";
import { openShop, untilPhoto } from "../../support/shop";

jest.mock("expo-sharing");
const shop = openShop();

test("1. with 5 items waiting, a shared page shows the limit and makes no sixth item", async () => {
  await seed({}, {}, {}, {}, {});
  await shareToClosedApp(shop.lamp);
  see("Your stash is full");
  await untilPhoto();

  await tap("Save");
  see("Kept as a draft until there is room.");
  await tap("Open app");
  expect(screen).toHavePathname("/");
  expect(rowsOf("items")).toHaveLength(5);
  expect(rowsOf("drafts")).toMatchObject([
    { title: "Desk lamp", priceMinor: 4550, imageUri: expect.any(String) },
  ]);
});
