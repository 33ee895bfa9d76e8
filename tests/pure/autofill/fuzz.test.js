import fc from "fast-check";
import { extractProduct } from "../../../services/autofill/extractProduct";
import { findPrice, toMinor } from "../../../utils/priceText";
import { CURRENCIES, isCurrency } from "../../../utils/currencies";
import { formatMoney, isValidMinor } from "../../../utils/money";

const OPTIONS = { seed: 6, numRuns: 500 };
const KEYS =
  "@type @graph @value name image url offers price priceCurrency priceType priceSpecification hasVariant mainEntity itemOffered toString __proto__".split(
    " ",
  );

const { json } = fc.letrec((tie) => ({
  json: fc.oneof(
    { maxDepth: 4 },
    fc.constantFrom("Product", "USD", "45.50", "", null, true, -1, 1e300),
    fc.array(tie("json"), { maxLength: 3 }),
    fc
      .dictionary(fc.constantFrom(...KEYS), tie("json"), { maxKeys: 6 })
      .map((node) => ({ "@type": "Product", ...node })),
  ),
}));

const markup = fc.oneof(
  fc.string({ unit: "binary", maxLength: 6 }),
  fc.constantFrom(
    ...`<title>|</title>|<body>|<h1>|</h1>|<p class="price">|</p>|</br>|<del>|<svg>|<!--|-->|<script>|</script>|<|"|Desk lamp|$|€|45|.|,|999|&#x0;|<base href="//[">|<img alt="Desk lamp" src="|<meta property="og:title" content="|<meta property="og:image">|<a itemprop="price">|<i itemtype="schema.org/Product">|<b id="productTitle">|<b id="kindle-price">`.split(
      "|",
    ),
  ),
  fc
    .tuple(json, fc.nat(400))
    .map(
      ([value, cut]) =>
        `<script type="application/ld+json">${JSON.stringify(value).slice(0, cut)}</script>`,
    ),
);

test("any page gives fields that are valid or empty", () => {
  const link = fc.constantFrom(
    "https://shop.example/p?a=1",
    "https://amazon.de/p",
    "",
    undefined,
  );
  fc.assert(
    fc.property(
      fc.array(markup, { maxLength: 40, size: "max" }),
      link,
      (parts, url) => {
        const { title, priceMinor, currency, imageUrl } = extractProduct(
          parts.join(""),
          url,
        );
        expect(title ?? "none").toMatch(/\S/);
        expect(isValidMinor(priceMinor ?? 0, currency)).toBe(true);
        expect(isCurrency(currency ?? "USD")).toBe(true);
        expect(imageUrl ?? "https://").toMatch(/^https?:\/\//);
      },
    ),
    OPTIONS,
  );
});

test("reads back any price as a locale prints it", () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 999_999_999 }),
      fc.constantFrom(...CURRENCIES.map(({ code }) => code)),
      fc.constantFrom(
        "en-US",
        "de-DE",
        "fr-FR",
        "de-CH",
        "en-IN",
        "pt-BR",
        "ja-JP",
      ),
      (minor, currency, locale) => {
        expect(
          toMinor(findPrice(formatMoney(minor, currency, locale)), currency),
        ).toBe(minor);
      },
    ),
    OPTIONS,
  );
});
