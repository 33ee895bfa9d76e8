// What shops write around a price, in the languages that most of them use.
// Where the words are in none of these, a doubtful price is offered and not filled.

const LETTER = "a-zß-žа-яё";

/** A pattern for lower-case text, from a list of words. A ~ stands for any letters. */
export const wordList = (list) => {
  const words = list
    .trim()
    .split(/\s*,\s*/)
    .map((word) => word.replace(/~/g, `[${LETTER}]*`));
  // Chinese, Japanese and Korean words have no edges to look for.
  const unspaced = (word) => /^[\u3040-\ud7af]/.test(word);
  const spaced = words.filter((word) => !unspaced(word)).join("|");
  return new RegExp(
    [
      `(?:^|[^${LETTER}])(?:${spaced})(?![${LETTER}])`,
      ...words.filter(unspaced),
    ].join("|"),
  );
};

export const PRICE = wordList(`
  prices?, ~preis, prix, precio, preço, prezzo, ~prijs, ~pris, cena, hinta, hind, ár, preț, fiyat~, harga, giá, цена, ціна, 価格, 价格, 價, 가격`);

/** Before a price that is not the one to pay, if a lower one stands beside it. */
export const USUAL = wordList(`
  was, regular~, reg, rrp, msrp, mrp, m.r.p, list, original~, retail, compare~, value, valued, previous~, old, before, usual~, normal~,
  uvp, statt, vorher, bisher~, regulär~, ursprüng~, listenpreis, wert, ehemal~, alter,
  avant, au lieu de, habituel, conseillé, ancien, initial, valeur, barré, régulier, d'origine,
  antes, anterior, habitual, pvpr?, lista, valor estimado, valorado, recomendado, era, ^de\\W*$,
  prima, listino, anziché, valore, consigliato, precedente, origin~, advies~, ^van\\W*$, waarde, oude,
  regularna, katalogowa, poprzednia, wartość, běžná, původní, ord, ordinarie, tidigare, før~, vejl~, veil~, eski, liste,
  старая, обычная, было, 通常, 定価, 参考, 希望小売, 原价, 原價, 정가`);

/** Before the price to pay. */
export const CURRENT = wordList(`
  now, sale, special, our, your, today, deal, offer, outlet, jetzt, nur, unser~, angebot~, aktion~, verkaufspreis, sonderpreis,
  maintenant, soldé, promo~, réduit, notre, ahora, oferta, nuestro, ^por\\W*$, agora, ora, scontato, offerta, nostro,
  nu, ^voor\\W*$, aanbieding~, actie~, teraz, nyní, akční, nå, rea, indirimli, セール, 特価, 现价, 특가, 할인가`);

/** Before a saving, a fee or a price that not everyone gets. */
export const ASIDE = wordList(`
  save, savings?, discount, spend, up to, extra, (?:sub)?total, deposit, members?, trade-in, worth,
  spar~, ersparnis, rabatt~, pfand, zwischensumme, économi~, remise, éco-part~, dont, ahorr~, descuento, econom~, desconto,
  risparmi~, sconto, bespaar~, korting, oszczędz~, ušetří~, скидка, экономия, 割引`);

export const INSTALMENT = wordList(`
  install?ments?, payments?, interest~, monthly, klarna, afterpay, clearpay, affirm, raten?, ratenzahlung~, monatlich~, mtl, zinsfrei~,
  fois, mensualités?, sans frais, paiements?, cuotas?, plazos, pagos, meses, sin interes~, parcelas?, sem juros,
  rate da, rate mensili, senza interessi, termijn~, rat[ya]?, splát~, delbetal~, taksit~, рассроч~, 分割, 月々, 할부`);

export const DELIVERY = wordList(`
  ship~, deliver~, postage, orders?, basket, versand~, liefer~, bestell~, mindest~, livraison, commande, d'achats?, env[ií]os?, pedidos?,
  frete, entrega, spedizion~, ordini, verzend~, bezorg~, dostaw~, wysyłk~, doprava, frakt~, fragt, kargo, доставк~, 送料, 以上, 运费, 包邮, 배송`);

const UNIT = `(?:\\d+ ?)?(?:k?g|kilo[a-z]*|[mc]?l|lit[a-z]+|m[²2]?|met[a-z]+|oz|fl|lb|count|wash|mo|mon[a-z]+|mois|m[eê]se?|maand|mies[a-z]*|week|wk|кг|л|мес)`;
const PER = "(?:/|per|pro|je|par|por|al?|au|el|le|la|il|o|za|pr\\.?|за)";
/** After a price for a measure or a month. */
export const PER_MEASURE = new RegExp(
  `^\\W{0,2}?${PER} ?${UNIT}(?![${LETTER}])`,
);
/** Before one. */
export const MEASURE_LABEL = new RegExp(
  `(?:grundpreis|unit price|^\\D+ ${PER} ?${UNIT}|^${PER} ?${UNIT} ?:|^\\W*1 ?(?:kg|l) ?=)\\W*$`,
);

const TAX = `(?:vat|tax[a-z]*|gst|mwst|ust|mehrwertsteuer|tva|iva|btw|dph|moms|mva|alv|kdv|áfa|ндс|impuestos?|impostos?)`;
export const TAXED = wordList(`${TAX}, ttc, brutto, 税込, 含税, 부가세`);
export const UNTAXED = wordList(`
  (?:ex|ex[ck]l~|eks~|without|plus|zzgl|ohne|hors|sin|más|sem|senza|bez|без)\\.? ?(?:\\d+ ?% )?${TAX}, \\+ ?${TAX},
  ${TAX} (?:excl~|escl~|no incl~|hariç), ht, netto, 税抜, 税別`);

/** On the button that buys a product, or in its place when it has sold out. */
export const BUY = wordList(`
  add to (?:my |shopping )?(?:cart|bag|basket|trolley), buy (?:it )?now, pre-?order, sold out, out of stock,
  in den (?:warenkorb|einkaufswagen), jetzt kaufen, ausverkauft, ajouter au panier, acheter, épuisé, rupture de stock,
  (?:añadir|agregar) (?:al|a la) (?:carr~|cesta|bolsa), comprar, agotado, adicionar (?:ao|à) (?:carrinho|cesto|sacola), esgotado,
  aggiungi al carrello, acquista, esaurito, in (?:de |het )?winkel(?:wagen|mand)~, uitverkocht, do koszyka, do košíku, kosárba,
  i (?:varukorg~|kundvagn~|kurv~|handlekurv~|indkøbskurv~), köp, ostoskoriin, ostukorvi, în coș, sepete ekle, στο καλάθι,
  в корзину, купити?ь?, ke keranjang, vào giỏ, إلى السلة, לסל, カートに, かごに, 加入购物车, 加入購物車, 立即購買, 立即购买, 구매하기, 장바구니 담기`);

/** The whole heading, or a step in the address, of a page that shows prices and is no product. */
export const CHECKOUT_OR_SEARCH = wordList(`
  ^(?:your |my )?(?:shopping )?(?:cart|basket|bag)(?=\\W*(?:\\d.*)?$), ^checkout$, ^search$, search results?, results for, ^wishlist$,
  warenkorb, einkaufswagen, suchergebnis~, ^suche$, ^(?:votre |mon )?panier(?=[\\W\\d]*$), résultats, ^recherche$,
  ^(?:tu |su |mi |sua |seu |meu |il tuo )?(?:carrito|cesta|carrinho|carrello)(?: de (?:la )?compras?)?(?=[\\W\\d]*$), resultados, ^buscar?$, risultati,
  winkelwagen, winkelmand~, zoekresultaten, koszyk$, wyniki, košík$, varukorg~, handlekurv~, ^sepet(?:im)?$, ^корзина$,
  ショッピングカート, 検索結果, 购物车, 搜索结果, 장바구니`);
