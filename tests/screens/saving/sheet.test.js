import { toShareRoute } from "../../../utils/shareLink";
import { linkKey } from "../../../utils/links";
import {
  choose,
  control,
  launch,
  screen,
  see,
  seeNo,
  tap,
  type,
} from "../../support/app";
import { rowsOf, seed } from "../../support/data";
import {
  launchByLink,
  shareToClosedApp,
  shareToOpenApp,
} from "../../support/share";
import {
  held,
  openShop,
  page,
  productPage,
  storedPhotos,
  until,
  untilPhoto,
  untilSeen,
  valueOf,
} from "../../support/shop";
import { DAY } from "../../support/time";

jest.mock("expo-sharing");
const shop = openShop();
const UNREAD = "Couldn't read details; fill them in";

const openFields = () =>
  ["Link", "Name", "Price"].filter((label) => screen.queryByLabelText(label));
const draftNames = () => rowsOf("drafts").map(({ title }) => title);

describe("with room", () => {
  beforeEach(() => seed());

  test("a readable page is a card with no fields, and one tap stashes it", async () => {
    shop.routes["/p/lamp"] = page(productPage({ category: "Electronics" }));
    await shareToClosedApp(shop.lamp);
    await untilPhoto();
    expect(control("Desk lamp · $45.50")).toBeOnTheScreen();
    expect(control("Category: Electronics")).toBeOnTheScreen();
    see(/^Ready on Saturday at 12:00.PM\.$/);
    expect(openFields()).toEqual([]);
    await tap("Save");
    expect(rowsOf("items")).toMatchObject([
      {
        title: "Desk lamp",
        priceMinor: 4550,
        priceUnseen: 0,
        state: "waiting",
      },
    ]);
  });

  test("the card opens its name and price, and More details the rest", async () => {
    await shareToClosedApp(shop.lamp);
    await untilPhoto();
    await tap(/^Desk lamp/);
    expect(openFields()).toEqual(["Name", "Price"]);
    await type("Price", "349");
    await tap("Wait 14 days");
    await tap("Category: Other");
    await choose("Home");
    await tap("More details");
    expect(valueOf("Link")).toBe(shop.lamp);
    await tap("Remove photo");
    await tap("Save");
    expect(rowsOf("items")).toMatchObject([
      {
        priceMinor: 34900,
        cooldownMinutes: 14 * 1440,
        imageUri: null,
        categoryId: rowsOf("categories").find(({ name }) => name === "Home").id,
      },
    ]);
  });

  test.each([
    ["Look at this on Auction", ["Name", "Price"]],
    ["Trail jacket", ["Price"]],
  ])("after %j and an unreadable page, %j open", async (words, fields) => {
    const slow = (shop.routes["/gone"] = held(page("", 403)));
    await shareToClosedApp(`${words}\n${shop.origin}/gone`);
    expect(openFields()).toEqual([]);
    slow.release();
    await untilSeen(UNREAD);
    expect(openFields()).toEqual(fields);
  });

  test("a shop that blocks the page still gives its name and price in the message", async () => {
    await shareToClosedApp(
      `Check out Linen Trousers for ₱499\n${shop.origin}/gone`,
    );
    await untilSeen(UNREAD);
    await tap("Save");
    expect(rowsOf("items")).toMatchObject([
      { title: "Linen Trousers", priceMinor: 49900, currency: "PHP" },
    ]);
  });

  test.each([
    ["the chat sentence gives way to the page's name", null, "Desk lamp"],
    ["a typed name stays", "For the study", "For the study"],
  ])("after a quick Save, %s", async (_, typed, title) => {
    const slow = (shop.routes["/p/lamp"] = held(page(productPage())));
    await shareToClosedApp(`omg I need this ${shop.lamp}`);
    if (typed) {
      await tap(/^omg/);
      await type("Name", typed);
    }
    await tap("Save");
    slow.release();
    await until(() =>
      expect(rowsOf("items")).toMatchObject([{ title, priceMinor: 4550 }]),
    );
  });

  test("a name shared without a link outlasts the typing of one", async () => {
    await shareToClosedApp("A new bike");
    await tap("More details");
    for (const link of ["shop.exam", "shop.examp", ""])
      await type("Link", link);
    expect(valueOf("Name")).toBe("A new bike");
  });

  test("the extension's choices, category, bare price and inline photo arrive", async () => {
    const photo = btoa(JSON.stringify({ width: 80, height: 60 }));
    const route = toShareRoute({
      url: shop.lamp,
      title: "Lamp",
      price: "45.50",
      otherPrices: "3999:EUR,x:EUR,5:ZZZ",
      category: "home",
    });
    await launchByLink(`cooldown://${route}#data:image/jpeg;base64,${photo}`);
    await untilPhoto();
    expect(control("Category: Home")).toBeOnTheScreen();
    expect(control("$45.50", "radio")).toBeChecked();
    await choose("€39.99");
    await tap("Save");
    expect(rowsOf("items")).toMatchObject([
      { priceMinor: 3999, currency: "EUR" },
    ]);
    expect(storedPhotos()).toEqual([{ width: 80, height: 60 }]);
    expect(shop.requests).toEqual([]);
  });
});

describe("at the limit", () => {
  beforeEach(() => seed({}, {}, {}, {}, { id: "ready", state: "ready" }));

  test.each([
    ["Open app", "/"],
    ["Decide ready items", "/screens/Decide"],
  ])("%s keeps every open share", async (button, path) => {
    await launch();
    await shareToOpenApp("A new bike");
    await type("Price", "300");
    await shareToOpenApp("Tin mug");
    expect(rowsOf("drafts")).toEqual([]);
    await tap(button);
    expect(screen).toHavePathname(path);
    expect(rowsOf("drafts")).toMatchObject([
      { title: "A new bike", priceMinor: 30000 },
      { title: "Tin mug" },
    ]);
  });

  test("the same link makes one draft, shared at once or later", async () => {
    await launch();
    await shareToOpenApp(shop.lamp);
    await untilPhoto();
    await shareToOpenApp(`Look ${shop.lamp}?utm_source=chat`);
    await tap("Open app");
    expect(draftNames()).toEqual(["Desk lamp"]);

    await shareToOpenApp(shop.lamp);
    await tap("Save");
    await tap("Open app");
    expect(screen).toHavePathname("/");
    expect(draftNames()).toEqual(["Desk lamp"]);
  });

  test("Open app leaves for a half-typed form underneath, and loses neither", async () => {
    await launch();
    await tap("Add");
    await type("Name", "Half typed");
    await shareToOpenApp("A new bike");
    await shareToOpenApp("Tin mug");
    await tap("Open app");
    expect(screen).toHavePathname("/screens/ItemForm");
    expect(valueOf("Name")).toBe("Half typed");
    expect(draftNames()).toEqual(["A new bike", "Tin mug"]);
  });

  test("Open app leaves a sheet whose own fields are half typed", async () => {
    await shareToClosedApp("A new bike");
    await type("Price", "about three");
    await choose("Custom");
    await tap("Open app");
    expect(screen).toHavePathname("/");
    expect(rowsOf("drafts")).toMatchObject([
      { title: "A new bike", priceMinor: null, cooldownMinutes: 3 * 1440 },
    ]);
  });

  test("Open app leaves once the question about a skipped link is answered", async () => {
    const [skip] = await seed({
      state: "skipped",
      decidedAt: Date.now() - DAY,
      sourceUrl: shop.lamp,
      sourceKey: linkKey(shop.lamp),
    });
    await shareToClosedApp(shop.lamp);
    await untilPhoto();
    await tap("Open app");
    await tap("Same thing");
    expect(screen).toHavePathname("/");
    seeNo("Your stash is full");
    expect(rowsOf("drafts")).toMatchObject([{ linkedToId: skip.id }]);
  });
});
