export const MAX_LINK_LENGTH = 2048;

// Marks of writing direction and zero-width spaces come along with copied text.
const INVISIBLE = /[\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;
const BARE_HOST =
  /^(localhost|\d{1,3}(\.\d{1,3}){3}|([^./:@]+\.)+[^\d./:@]{2}[^./:@]*)(:\d+)?([/?#]|$)/i;

/** An http(s) address resolved against `base`, or null. */
export const resolveLink = (address, base) => {
  try {
    const { protocol, href } = new URL(address, base);
    const usable = /^https?:$/.test(protocol) && href.length <= MAX_LINK_LENGTH;
    return usable ? href : null;
  } catch {
    return null;
  }
};

/** A typed or pasted link, with or without its scheme, as an http(s) address. Null if it is not one. */
export const toWebLink = (text) => {
  const typed = String(text ?? "")
    .replace(INVISIBLE, "")
    .trim();
  if (typed.length > MAX_LINK_LENGTH || /\s/.test(typed)) return null;
  if (/^https?:\/\//i.test(typed)) return resolveLink(typed);
  return BARE_HOST.test(typed) ? resolveLink(`https://${typed}`) : null;
};

const TRACKING =
  /^(utm_|mc_|pd_rd_|pf_rd_|gad_|_trk|_ga|_gl$|mk(cid|evt|rid)$)|clid$|^(ref_?|referrer|tag|aff(iliate)?(_?id)?|[gw]braid|srsltid|igshid|irclickid|spm|campid|_pos|_sid|_ss)$/i;
const AMAZON_PRODUCT = /\/(?:dp|gp\/product|gp\/aw\/d)\/([A-Z\d]{10})\b/;

/** Equal for two links to the same product. Takes a link that `toWebLink` gave. */
export const linkKey = (url) => {
  const { host, pathname, searchParams } = new URL(url);
  const shop = host.replace(/^(www|m)\./, "");
  const asin = /^amazon\./.test(shop) && pathname.match(AMAZON_PRODUCT)?.[1];
  if (asin) return `${shop}/dp/${asin}`;
  const choices = [...searchParams]
    .filter(([name]) => !TRACKING.test(name))
    .map((pair) => pair.map(encodeURIComponent).join("="))
    .sort();
  return `${shop}${pathname.replace(/\/$/, "")}?${choices.join("&")}`;
};
