import { readPriceText, readSharedText } from "../../utils/sharedText";

test.each([
  [
    "Acabo de encontrar esto en Bazaar: 12,34€ | Ventilador mini",
    "Ventilador mini",
    "12,34€",
  ],
  [
    "Ich habe das gerade auf Bazaar gefunden: 1.299,00 € | Tischventilator",
    "Tischventilator",
    "1.299,00 €",
  ],
  [
    "Bunu Bazaar'da buldum: 450,90 TL | Masa vantilatörü",
    "Masa vantilatörü",
    "450,90 TL",
  ],
  [
    "Confira Calça de Linho por R$49,90. Compre na Bazaar agora!",
    "Calça de Linho",
    "R$49,90",
  ],
  [
    "Cek Celana Linen dengan harga Rp150.000. Dapatkan di Bazaar sekarang!",
    "Celana Linen",
    "Rp150.000",
  ],
  ["Check out this Desk lamp for only $45!", "Desk lamp", "$45"],
  ["Desk lamp on Bazaar", "Desk lamp", null],
  ["Desk lamp - £45 | Bazaar", "Desk lamp", "£45"],
  ["Schau dir das bei eBay an", null, null],
  ["Regardez cet objet sur Enchères", null, null],
  ["Look what I found on Bazaar!", null, null],
  ["Check this out:", null, null],
  ["Have a look:", null, null],
  ["Canon EOS R5", "Canon EOS R5", null],
  ["USB cable 6 Ft", "USB cable 6 Ft", null],
  ["Zelda: Breath of the Wild", "Zelda: Breath of the Wild", null],
  ["Bazaar Air Max 90", "Bazaar Air Max 90", null],
  ["Attack on Titan", "Attack on Titan", null],
  ["Found Objects Lamp", "Found Objects Lamp", null],
  ["Desk lamp, save $10", "Desk lamp, save $10", null],
  ["Desk lamp | $60 | $45", "Desk lamp", null],
])("reads “%s”", (message, title, priceText) => {
  const url = "https://a.bazaar.example/1";
  expect(readSharedText(`${message} ${url}`)).toEqual({
    url,
    title,
    priceText,
  });
});

test.each([
  ["US $12.34", "CAD", { priceMinor: 1234, currency: "USD" }],
  ["$12.34", "CAD", { priceMinor: 1234, currency: "CAD" }],
  ["$12.34", "EUR", { priceMinor: 1234, currency: "USD" }],
  ["Rp150.000", "USD", { priceMinor: 15000000, currency: "IDR" }],
  ["1200", "JPY", { priceMinor: 1200, currency: "JPY" }],
  ["$99,999,999,999", "USD", null],
  [null, "USD", null],
])("reads the price %s for a user of %s", (text, fallback, expected) => {
  expect(readPriceText(text, fallback)).toEqual(expected);
});
