import { fireEvent } from "@testing-library/react-native";
import { getStringAsync, hasStringAsync } from "expo-clipboard";
import { launchImageLibraryAsync } from "expo-image-picker";
import {
  comeBackAfter,
  control,
  launch,
  screen,
  see,
  seeNo,
  tap,
  type,
  wait,
} from "../support/app";
import { rowsOf, seed } from "../support/data";
import { File, Paths } from "../support/doubles/fileSystem";
import {
  held,
  openShop,
  page,
  picture,
  productPage,
  redirect,
  send,
  storedPhotos,
  until,
  untilFilled,
  untilPhoto,
  valueOf,
} from "../support/shop";

jest.mock("expo-image-picker");
const shop = openShop();
const UNREAD = "Couldn't read details; fill them in";
const MEGABYTE = 1024 * 1024;

const pasteLamp = async (route) => {
  if (route) shop.routes["/p/lamp"] = route;
  await type("Link", shop.lamp);
  return route;
};
const untilAsked = (path) =>
  until(() => expect(shop.requests.map(({ url }) => url)).toContain(path));

beforeEach(async () => {
  await seed();
  await launch();
  await tap("Add");
});

test("follows short links without cookies, and keeps the page's currency", async () => {
  shop.routes["/s"] = page('<meta http-equiv="refresh" content="0; URL=/go">');
  shop.routes["/go"] = redirect("/p/lamp");
  shop.routes["/p/lamp"] = page(
    productPage({ currency: "EUR", title: "Lamp ".repeat(40) }),
  );
  await type("Link", `Look: ${shop.origin}/s!`);
  await untilPhoto();
  expect(valueOf("Link")).toBe(`${shop.origin}/s`);
  expect(valueOf("Name")).toMatch(/^Lamp .{114}…$/);
  expect(control("Currency: EUR")).toBeOnTheScreen();
  expect(shop.requests.map(({ headers }) => headers.cookie)).toEqual(
    Array(4).fill(undefined),
  );
});

test("offers a copied link, and reads it only when asked", async () => {
  expect(screen.queryByRole("button", { name: "Paste" })).toBeNull();
  hasStringAsync.mockResolvedValueOnce(true).mockResolvedValueOnce(true);
  await comeBackAfter(1000);
  expect(getStringAsync).not.toHaveBeenCalled();

  getStringAsync
    .mockResolvedValueOnce("milk, eggs")
    .mockResolvedValueOnce(shop.lamp);
  await tap("Paste");
  see(/Couldn't paste a link/);
  await tap("Paste");
  await untilPhoto();
  expect(valueOf("Name")).toBe("Desk lamp");
});

test("a typed link is fetched once typing pauses, over HTTPS", async () => {
  const link = "http://shop.example/p";
  for (let length = 1; length <= link.length; length++)
    await type("Link", link.slice(0, length));
  await wait(1000);
  expect(fetch.mock.calls.map(([{ url }]) => url)).toEqual([
    "https://shop.example/p",
  ]);
  see(UNREAD);
});

test.each([
  [
    "Shift_JIS",
    "text/html; charset=Shift_JIS",
    productPage({ title: "\x90\x85\x93\x9b" }),
    "水筒",
  ],
  [
    "windows-1252",
    "text/html",
    `<meta charset="windows-1252">${productPage({ title: "Caf\xe9 \x80" })}`,
    "Café €",
  ],
])("reads a page in %s", async (_, contentType, bytes, name) => {
  await pasteLamp(send(contentType, Buffer.from(bytes, "latin1")));
  await untilFilled("Name", name);
});

test.each([
  ["an HTTP error", page(productPage(), 500)],
  ["a redirect loop", redirect("/p/lamp")],
  [
    "a forwarding loop",
    page('<meta http-equiv="refresh" content="0;url=/p/lamp">'),
  ],
  ["a lost connection", (response) => response.destroy()],
  ["a file that isn't a page", send("application/pdf", productPage())],
  ["a page over 8 MB", page(productPage().padEnd(8 * MEGABYTE + 1))],
  [
    "an article",
    page(
      '<meta property="og:type" content="article"><title>Lamps</title><h1>Lamps</h1>',
    ),
  ],
  ["a bot wall", page("<title>Just a moment...</title>")],
])("%s leaves a form that still saves", async (_, route) => {
  await pasteLamp(route);
  await until(() => see(UNREAD));
  await type("Name", "Lamp");
  await tap("Save");
  expect(rowsOf("items")).toMatchObject([{ title: "Lamp", priceMinor: null }]);
});

test("gives up on a stalled page at 8 seconds", async () => {
  await pasteLamp((response) => response.write("<html>"));
  await untilAsked("/p/lamp");
  await wait(7900);
  see("Reading the page…");
  await wait(100);
  await until(() => see(UNREAD));
});

test("never overwrites what was typed", async () => {
  const slow = await pasteLamp(held(page(productPage({ currency: "EUR" }))));
  await type("Name", "My lamp");
  await type("Price", "40");
  slow.release();
  await untilPhoto();
  await tap("Save");
  expect(rowsOf("items")).toMatchObject([
    { title: "My lamp", priceMinor: 4000, currency: "USD" },
  ]);
});

test("a result after Save fills only the empty fields", async () => {
  const slow = await pasteLamp(held(page(productPage({ currency: "EUR" }))));
  await type("Name", "My lamp");
  await tap("Save");
  await tap("Not now");
  slow.release();
  await untilPhoto();
  expect(rowsOf("items")).toMatchObject([
    { title: "My lamp", priceMinor: 4550, currency: "EUR" },
  ]);
  expect(storedPhotos()).toHaveLength(1);
});

test("another link replaces what the first one filled, and drops what it had yet to bring", async () => {
  const photo = (shop.routes["/p/lamp.jpg"] = held(picture(100, 100)));
  shop.routes["/mug"] = page(
    productPage({ title: "Tin mug", price: "", currency: "", image: "" }),
  );
  await pasteLamp(page(productPage({ currency: "EUR" })));
  await untilAsked("/p/lamp.jpg");
  await type("Link", `${shop.origin}/mug`);
  photo.release();
  await untilFilled("Name", "Tin mug");
  await tap("Save");
  expect(rowsOf("items")).toMatchObject([
    { priceMinor: null, currency: "USD", imageUri: null },
  ]);
});

test.each([
  ["broken", send("image/jpeg", "not a picture")],
  [
    "over 10 MB",
    send("image/jpeg", '{"width":9,"height":9}'.padEnd(10 * MEGABYTE + 1)),
  ],
])("leaves out a photo that is %s", async (_, route) => {
  shop.routes["/p/lamp.jpg"] = route;
  await pasteLamp();
  // Every download ends by aborting its request.
  await until(() => expect(fetch.mock.calls[1][1].signal.aborted).toBe(true));
  await tap("Save");
  seeNo(UNREAD);
  expect(rowsOf("items")).toMatchObject([
    { title: "Desk lamp", imageUri: null },
  ]);
  expect([...storedPhotos(), ...Paths.cache.list()]).toEqual([]);
});

test("a cut-out keeps its clear ground, whatever the server calls it", async () => {
  const cutOut = { width: 90, height: 90, ground: "clear" };
  shop.routes["/p/lamp.jpg"] = send(
    "application/octet-stream",
    JSON.stringify(cutOut),
  );
  await pasteLamp();
  await untilPhoto();
  expect(storedPhotos()).toEqual([cutOut]);
});

test("abandoning the form removes its photo", async () => {
  await pasteLamp();
  await untilPhoto();
  await tap("Close");
  await tap("Discard");
  expect(storedPhotos()).toEqual([]);
});

test("a chosen photo is resized, outlasts the page's, and goes with its item", async () => {
  const chosen = new File(Paths.cache, "chosen.jpg");
  chosen.write(JSON.stringify({ width: 1500, height: 3000 }));
  launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: chosen.uri }],
  });
  await tap("Choose photo");
  await pasteLamp();
  await untilFilled("Name", "Desk lamp");
  await tap("Save");
  await tap("Not now");
  await until(() =>
    expect(storedPhotos()).toEqual([{ width: 300, height: 600 }]),
  );
  expect(chosen.exists).toBe(false);

  await tap(/^Desk lamp/);
  await tap("Delete");
  fireEvent.press(screen.getAllByRole("button", { name: "Delete" }).at(-1));
  await until(() => expect(storedPhotos()).toEqual([]));
});
