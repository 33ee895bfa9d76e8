// What Add does with a page that is slow, doubtful or replaced by another.
import { fireEvent } from "@testing-library/react-native";
import { launchImageLibraryAsync } from "expo-image-picker";
import { linkKey } from "../../../utils/links";
import {
  choose,
  control,
  launch,
  relaunch,
  screen,
  see,
  seeNo,
  settle,
  tap,
  tapFast,
  type,
  wait,
} from "../../support/app";
import { rowsOf, seed } from "../../support/data";
import { File, Paths } from "../../support/doubles/fileSystem";
import {
  doubtfulPage,
  held,
  openShop,
  page,
  productPage,
  storedPhotos,
  until,
  untilFilled,
  untilPhoto,
  untilSeen,
  valueOf,
} from "../../support/shop";

jest.mock("expo-image-picker");
const shop = openShop();
const UNREAD = "Couldn't read details; fill them in";
const MUG = { title: "Tin mug", price: "8.00", image: "" };

const openAdd = async (...items) => {
  await seed(...items);
  await launch("/screens/ItemForm");
};
const paste = async (path, route) => {
  if (route) shop.routes[path] = route;
  await type("Link", shop.origin + path);
  return route;
};
const cursor = async (label, event) => {
  fireEvent(screen.getByLabelText(label), event);
  await settle();
};
const chooseCurrency = async (from, to) => {
  await tap(`Currency: ${from}`);
  await choose(new RegExp(`^${to}`));
};
const untilSaved = (fields) =>
  until(() => expect(rowsOf("items").at(-1)).toMatchObject(fields));

describe("a doubtful price", () => {
  test("is offered and not filled, and one tap takes it", async () => {
    await openAdd();
    await paste("/p/lamp", page(doubtfulPage()));
    await untilSeen("Which price is right?");
    expect(valueOf("Price")).toBe("");
    await choose("$59.00");
    expect(control("$45.50", "radio")).not.toBeChecked();
    await tap("Save");
    await untilSaved({ priceMinor: 5900, priceUnseen: 0 });
  });

  test.each([
    ["that the page contradicts", doubtfulPage()],
    ["with no currency", productPage({ currency: "" })],
  ])("%s is not added after Save", async (_, html) => {
    await openAdd();
    const slow = await paste("/p/lamp", held(page(html)));
    await tap("Save");
    slow.release();
    await untilSaved({ title: "Desk lamp", priceMinor: null, priceUnseen: 0 });
  });
});

test("a quick Save takes the page's name and category later, and marks its price until it is seen", async () => {
  await openAdd();
  const slow = await paste(
    "/p/lamp",
    held(page(productPage({ category: "Electronics" }))),
  );
  await tap("Save");
  expect(rowsOf("items")).toMatchObject([{ title: "127.0.0.1" }]);
  slow.release();
  await untilSaved({
    title: "Desk lamp",
    priceMinor: 4550,
    priceUnseen: 1,
    categoryId: rowsOf("categories").find(({ name }) => name === "Electronics")
      .id,
  });

  await relaunch(`/screens/ItemForm?id=${rowsOf("items")[0].id}`);
  await tap("Save");
  await untilSaved({ priceMinor: 4550, priceUnseen: 0 });
});

describe("the field with the cursor", () => {
  const arriveWhileInPrice = async () => {
    await openAdd();
    const slow = await paste("/p/lamp", held(page(productPage())));
    await cursor("Price", "focus");
    slow.release();
    await untilFilled("Name", "Desk lamp");
    expect(valueOf("Price")).toBe("");
  };

  test("keeps only what is typed, with the page's price on offer", async () => {
    await arriveWhileInPrice();
    await type("Price", "30");
    await cursor("Price", "blur");
    expect(valueOf("Price")).toBe("30");
    await choose("$45.50");
    expect(valueOf("Price")).toBe("45.50");
  });

  test("is filled once it is left empty", async () => {
    await arriveWhileInPrice();
    await cursor("Price", "blur");
    expect(valueOf("Price")).toBe("45.50");
  });
});

describe("changing the link", () => {
  beforeEach(async () => {
    await openAdd();
    await paste("/p/lamp", page(productPage({ currency: "EUR" })));
    await untilPhoto();
  });

  test.each(["/p/mugs", "/p/lamps"])(
    "to %s and saving at once never pairs it with the first product",
    async (path) => {
      const slow = await paste(path, held(page(productPage(MUG))));
      await tapFast("Save");
      await untilSaved({
        title: "127.0.0.1",
        priceMinor: null,
        imageUri: null,
      });
      await wait(1000);
      slow.release();
      await untilSaved({ title: "Tin mug", priceMinor: 800, currency: "USD" });
    },
  );

  test("keeps a currency that the user chose, and only offers a price in another", async () => {
    await chooseCurrency("EUR", "GBP");
    await paste("/mug", page(productPage(MUG)));
    await untilFilled("Name", "Tin mug");
    expect(control("Currency: GBP")).toBeOnTheScreen();
    expect(valueOf("Price")).toBe("");
    await choose("$8.00");
    expect(control("Currency: USD")).toBeOnTheScreen();
  });

  test("drops the old page's currency after the price was retyped", async () => {
    await type("Price", "9");
    await paste("/mug", page(productPage(MUG)));
    expect(control("Currency: USD")).toBeOnTheScreen();
    expect(valueOf("Price")).toBe("9");
  });

  test("to nothing takes back its details", async () => {
    await type("Link", "");
    expect([valueOf("Name"), valueOf("Price")]).toEqual(["", ""]);
    expect(control("Currency: USD")).toBeOnTheScreen();
    await until(() => expect(storedPhotos()).toEqual([]));
  });
});

test("a link that failed can be tried again", async () => {
  await openAdd();
  await paste("/p/lamp", page("", 503));
  await untilSeen(UNREAD);
  shop.routes["/p/lamp"] = page(productPage());
  await tap("Try again");
  await untilFilled("Name", "Desk lamp");
  seeNo(UNREAD);
});

describe("the category", () => {
  const from = (origin, ...categories) =>
    categories.map((category, index) => {
      const sourceUrl = `${origin}/earlier/${index}`;
      return {
        state: "bought",
        category,
        sourceUrl,
        sourceKey: linkKey(sourceUrl),
      };
    });

  test.each([
    ["is the page's", "Electronics", ["Home"], "Electronics"],
    [
      "is else the usual one at that shop",
      "",
      ["Home", "Other", "Hobbies", "Home"],
      "Home",
    ],
    [
      "stays Other at a shop with no usual one",
      "",
      ["Home", "Hobbies"],
      "Other",
    ],
  ])("%s", async (_, category, earlier, expected) => {
    await openAdd(
      ...from(shop.origin, ...earlier),
      ...from(
        `${shop.origin.slice(0, -1)}`,
        "Clothing",
        "Clothing",
        "Clothing",
      ),
    );
    await paste("/p/lamp", page(productPage({ category })));
    await untilPhoto();
    expect(control(expected, "radio")).toBeChecked();
  });

  test("that the user chose stays", async () => {
    await openAdd();
    await choose("Hobbies");
    await paste("/p/lamp", page(productPage({ category: "Electronics" })));
    await untilPhoto();
    expect(control("Hobbies", "radio")).toBeChecked();
  });
});

test("a photo that is still loading says so, and reaches the item after Save", async () => {
  const chosen = new File(Paths.cache, "chosen.jpg");
  chosen.write(JSON.stringify({ width: 4000, height: 3000 }));
  let finish;
  launchImageLibraryAsync.mockReturnValue(
    new Promise((resolve) => (finish = resolve)),
  );
  await openAdd();
  await type("Name", "Kettle");
  await tap("Choose photo");
  see("Loading the photo…");
  await tap("Save");
  await tap("Not now");
  finish({ canceled: false, assets: [{ uri: chosen.uri }] });
  await untilSaved({ imageUri: expect.any(String) });
  await relaunch();
  expect(storedPhotos()).toEqual([{ width: 600, height: 450 }]);
});
