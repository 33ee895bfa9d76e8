import { clearSharedPayloads } from "expo-sharing";
import { Modal } from "react-native";
import { toShareRoute } from "../../utils/shareLink";
import { launch, screen, see, seeNo, tap, type } from "../support/app";
import { rowsOf, seed } from "../support/data";
import {
  launchByLink,
  shareToClosedApp,
  shareToOpenApp,
} from "../support/share";
import {
  held,
  openShop,
  page,
  productPage,
  until,
  untilPhoto,
  valueOf,
} from "../support/shop";

jest.mock("expo-sharing");
const shop = openShop();

const openLink = (fields) => launchByLink(`cooldown://${toShareRoute(fields)}`);

test("a share before onboarding is saved, and onboarding follows", async () => {
  await shareToClosedApp("Look at this!", shop.lamp);
  expect(clearSharedPayloads).toHaveBeenCalled();
  await untilPhoto();
  see("Desk lamp");
  expect(rowsOf("items")).toEqual([]);

  await tap("Save");
  await tap("Not now");
  await tap("Get started");
  see("Desk lamp");
});

describe("once onboarded", () => {
  beforeEach(() => seed());

  test("an open dialog makes way for a share, and returns with what was typed", async () => {
    await launch("/Settings");
    await tap("Add category");
    await type("Name", "Garden");
    await shareToOpenApp("A new bike");
    expect(screen.UNSAFE_queryByType(Modal)).toBeNull();

    await tap("Close");
    expect(valueOf("Name")).toBe("Garden");
  });

  test("later shares, closed or saved, keep what was typed in the first", async () => {
    await launch();
    await shareToOpenApp("A new bike");
    await type("Price", "300");
    await shareToOpenApp(shop.lamp);
    await untilPhoto();
    await tap("Close");
    await shareToOpenApp("Tin mug");
    await tap("Save");
    await tap("Not now");
    see("A new bike");
    expect(valueOf("Price")).toBe("300");
  });

  test("the message names an item whose page can't be read", async () => {
    await shareToClosedApp(`Trail jacket ${shop.origin}/gone`);
    await until(() => see("Couldn't read details; fill them in"));
    see("Trail jacket");
  });

  test("a share that was already taken opens Stash", async () => {
    await shareToClosedApp();
    expect(screen).toHavePathname("/");
  });

  test("the extension's link arrives intact and needs only its photo", async () => {
    const url = `${shop.lamp}?a=1%262&b=x+y%20z#top`;
    const title = "Salt & pepper, 100%25 + more?";
    await openLink({
      url,
      title,
      priceMinor: 1200,
      currency: "jpy",
      image: `${shop.lamp}.jpg`,
    });
    await untilPhoto();
    await tap("Save");
    expect(rowsOf("items")).toMatchObject([
      { sourceUrl: url, title, priceMinor: 1200, currency: "JPY" },
    ]);
    expect(shop.requests.map((request) => request.url)).toEqual([
      "/p/lamp.jpg",
    ]);
  });

  test.each([
    [{ priceMinor: "-5" }, /price couldn't be read/],
    [{ priceMinor: "12.5" }, /price couldn't be read/],
    [{ priceMinor: "1000000000000" }, /price couldn't be read/],
    [{ priceMinor: "500", currency: "ZZZ" }, /price couldn't be read/],
    [
      { url: "javascript:alert(1)", image: "file:///photo.jpg" },
      /Enter a web link/,
    ],
    [{ title: "a".repeat(121) }, /120 characters or fewer/],
  ])("points out the bad value in %j", async (fields, message) => {
    await openLink(fields);
    see(message);
    expect(valueOf("Price")).toBe("");
    expect(fetch).not.toHaveBeenCalled();
  });
});

test("Open app keeps a draft whose page has not answered yet, and the answer completes it", async () => {
  await seed({}, {}, {}, {}, { state: "ready" });
  const slow = (shop.routes["/p/lamp"] = held(page(productPage())));
  await shareToClosedApp(shop.lamp);
  see("Decide ready items");
  await tap("Open app");
  expect(screen).toHavePathname("/");
  slow.release();
  await until(() =>
    expect(rowsOf("drafts")).toMatchObject([
      { priceMinor: 4550, imageUri: expect.any(String) },
    ]),
  );
});

test("the last free slot takes a share", async () => {
  await seed({}, {}, {}, {});
  await shareToClosedApp("A new bike");
  see("A new bike");
  seeNo("Your stash is full");
  await tap("Save");
  expect(rowsOf("items")).toHaveLength(5);
});
