import trim from "lodash/trim";
import { MARK } from "./currencyMarks";

// Shops' apps wrap the name and price in a sentence of their own. It is read
// clause by clause: an invitation is peeled off, and talk of the shop is dropped.

const MAX_LENGTH = 2500;
const JOINERS = " -–—:：|•,、。";
const CLAUSE_END =
  /( ?\n ?| ?[|｜] ?|[:!] |[：！。]|\. (?=[A-ZÀ-ÞА-Я])| [-–—•] )/;

const words = (list) =>
  `(?:${list
    .trim()
    .split(/\s*,\s*/)
    .join("|")})`;

const INVITATION = words(`
  (?:take|have) a look(?: at)?, look(?: at| what i found), check(?: this| it)? out, i(?:'ve)?(?: just)? found, found(?= this),
  (?:schau|sieh|guck)(?: dir| mal)*, (?:ich )?habe?(?= da?s| dies), entdecke, regardez?, découvr(?:e|ez), je viens de trouver,
  j'ai trouvé, jet(?:te|ez) un (?:coup d')?(?:œ|oe)il à, mira(?: lo que encontré)?, echa(?:le)? un vistazo(?: a)?,
  (?:acabo de )?encontr(?:ar|é), guarda(?= quest| cosa), dai un'occhiata(?: a)?, ho(?: appena)? trovato, confira, olha(?: só)?,
  veja, dê uma olhada(?: em)?, acabei de encontrar, bekijk, kijk(?: eens)?(?: naar)?, zobacz, sprawdź, kolla(?: in)?,
  cek, lihat, temukan, xem, (?:по)?смотри(?:те)?`);
const POINTER = words(`
  this, these, it, das, dies(?:e[nsr]?)?, ce(?:t|tte|ci|la)?, ça, est[aeo], isso, isto, quest[ao], dit, deze, to, ini, это`);
const THING = words(`
  item, product, listing, deal, artikel, produkt, angebot, article, objet, produit, artículo, producto, oggetto,
  articolo, prodotto, produto, товар`);
const ON = words(
  "on, at, from, bei, auf, sur, chez, en, su, n[ao], em, op, bij, på, w, di, trên, на, в",
);
const FOR = words(`
  for, at, only, just, now, price, für, nur, pour, à, por, a, per, apenas, solo, voor, za, för, dengan harga, seharga, với giá, за`);

const OPENING = new RegExp(
  `^[¡\\W]*?${INVITATION}(?: ${POINTER})?(?: ${THING})?(?=[ ,:!.]|$),?`,
  "i",
);
// German closes such a sentence with its verb, and most shops with "now".
const CLOSING = "(?: (?:an|gefunden|now|today))?[.!]?$";
const ANY_SHOP = new RegExp(
  `(?:^| )(?:gerade |mal )?${ON} (?:[A-ZА-Я]|e[A-Z])\\S*${CLOSING}`,
);
const SHOP_AFTER = new RegExp(`(?:^| )${ON} (\\S+)`, "gi");

const AMOUNT = "\\d+(?:[.,'\\u00a0\\u202f]\\d+| \\d{3}(?!\\d))*";
const PRICE = new RegExp(
  `((?:(?:^| )${FOR})* ?)((?:${MARK})\\s?${AMOUNT}|(?<![\\w.,])${AMOUNT}\\s?(?:${MARK}))[.!]?$`,
);
const NOT_THE_PRICE =
  /\b(was|save|under|over|off|rrp|statt|antes|shipping|delivery)\W*$/i;

const squeeze = (text) => text.toLowerCase().replace(/[^a-z\d]/g, "");

/** Splits a price off the end of a clause, as `[rest, priceText]`. */
const takePrice = (clause) => {
  const match = clause.match(PRICE);
  if (!match) return [clause];
  const [, lead, price] = match;
  const rest = clause.slice(0, match.index);
  // "EOS R5" and "Cable 6 Ft" end in names, so a mark of letters needs more to show for it.
  const plain = /[$¢-¥฿\u20a0-\u20bf円元원]|[.,]\d\d/.test(price);
  const priced = plain || !rest || lead.trim();
  return priced && !NOT_THE_PRICE.test(rest) ? [rest, price] : [clause];
};

/** What is left of a clause without the sender's own words. `isShop` knows the link's shop by name. */
const withoutChatter = (clause, isShop, alone) => {
  const invited = clause.replace(/’/g, "'").match(OPENING);
  if (invited)
    return clause.slice(invited[0].length).replace(ANY_SHOP, "").trim();
  const mention = [...clause.matchAll(SHOP_AFTER)].find(([, name]) =>
    isShop(name),
  );
  if (!mention) return isShop(clause) ? "" : clause;
  // "Desk lamp on Bazaar" holds the name, and "Get it on Bazaar" after the name does not.
  return alone && clause.endsWith(mention[0])
    ? clause.slice(0, mention.index)
    : "";
};

const toTitle = (text) => {
  const name = trim(text.replace(/\s+/g, " "), JOINERS);
  return /[^\s!-/:-@[-`{-~“”«»（）「」\ud800-\udfff]/.test(name)
    ? name.replace(/^["“]([^"“”]+)["”]$/, "$1")
    : null;
};

/** The words beside a shared link as `{ title, priceText }`, each null when absent. Two prices give none. */
export const readMessage = (message, url) => {
  const labels = url ? new URL(url).hostname.split(".") : [];
  const isShop = (name) =>
    labels
      .slice(0, -1)
      .some(
        (label, index) =>
          label.length > 2 &&
          [label, labels.slice(index).join("")].includes(squeeze(name)),
      );
  // Even places hold the clauses, and odd places what ends them.
  const parts = message
    .slice(0, MAX_LENGTH)
    .replace(/[ \t\r]+/g, " ")
    .trim()
    .split(CLAUSE_END);
  const prices = new Set();
  let kept = "";
  for (let at = 0; at < parts.length; at += 2) {
    const [rest, price] = takePrice(parts[at]);
    // In any language, what ends in a colon before a lone price introduces it.
    const introduces =
      /[:：]/.test(parts[at + 1] ?? "") &&
      parts[at + 4] &&
      takePrice(parts[at + 2])[0] === "";
    const name = introduces
      ? ""
      : withoutChatter(rest, isShop, parts.length === 1);
    if (price) prices.add(price);
    if (name) kept += (kept && parts[at - 1]) + name;
  }
  return {
    title: toTitle(kept),
    priceText: prices.size === 1 ? [...prices][0] : null,
  };
};
