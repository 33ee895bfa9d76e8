import fc from "fast-check";
import { URL as PhoneURL } from "whatwg-url-minimum";
import { linkKey, toWebLink } from "../../utils/links";
import { readSharedText } from "../../utils/sharedText";
import cases from "../cases/shared-text.json";

// Expo gives Hermes its own URL class, which has no Punycode.
describe.each([
  ["a browser", URL],
  ["a phone", PhoneURL],
])("on %s", (_, Implementation) => {
  beforeAll(() => {
    globalThis.URL = Implementation;
  });

  test.each([
    ["  shop.example/p/1\n", "https://shop.example/p/1"],
    ["HTTP://Shop.Example", "http://shop.example/"],
    ["\u200ehttps://shop.example/é", "https://shop.example/%C3%A9"],
    ["shop.example:8443?id=1", "https://shop.example:8443/?id=1"],
    ["http://127.0.0.1:8080/a", "http://127.0.0.1:8080/a"],
    ["bücher.example/1", expect.stringMatching(/^https:.*cher.*\/1$/)],
    ["", null],
    ["lamp", null],
    ["45.00", null],
    ["a desk.lamp", null],
    ["https://", null],
    ["me@shop.example", null],
    ["mailto:me@shop.example", null],
    ["javascript:alert(document.title)", null],
    ["file:///notes.txt", null],
    [`https://shop.example/${"a".repeat(2028)}`, null],
  ])("reads typed link %#", (text, expected) => {
    expect(toWebLink(text)).toEqual(expected);
  });

  test.each([
    ["http://www.shop.example/p/1/#top", "https://shop.example/p/1", true],
    ["s.example/p?utm_source=x&a=1&b=2", "s.example/p?b=2&a=1&gclid=9", true],
    [
      "amazon.de/Lamp/dp/B012345678/ref=x?th=1",
      "amazon.de/dp/B012345678",
      true,
    ],
    ["s.example/p?variant=1", "s.example/p?variant=2", false],
    ["s.example/p/A", "s.example/p/a", false],
    ["s.example/p", "t.example/p", false],
  ])("%s and %s are the same product: %s", (a, b, same) => {
    expect(linkKey(toWebLink(a)) === linkKey(toWebLink(b))).toBe(same);
  });

  test.each([
    ...cases,
    {
      text: "a https://a.example/1 https://b.example",
      url: "https://a.example/1",
    },
    { text: "https://a.example/1\r\nDesk lamp", title: "Desk lamp" },
    { text: "“Desk lamp” - <https://a.example/1>", title: "Desk lamp" },
    { text: "[Desk lamp](https://a.example/1)!", url: "https://a.example/1" },
    { text: "shop.example/p/1", url: "https://shop.example/p/1", title: null },
    { text: "Dr.Martens", url: null, title: "Dr.Martens" },
  ])("reads shared text $text", ({ text, ...expected }) => {
    expect(readSharedText(text)).toMatchObject(expected);
  });

  test("any shared text gives a usable link or none", () => {
    const piece = fc.oneof(
      fc.string({ unit: "binary", maxLength: 4 }),
      fc.constantFrom(
        ..."https:// www. a.example / ( ) . % ? = [ @".split(" "),
      ),
    );
    fc.assert(
      fc.property(fc.array(piece, { maxLength: 30 }), (pieces) => {
        const { url } = readSharedText(pieces.join(""));
        if (url) expect(linkKey(toWebLink(url))).toBe(linkKey(url));
      }),
      { seed: 6, numRuns: 1000 },
    );
  });
});
