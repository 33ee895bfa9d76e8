import maxBy from "lodash/maxBy";
import countBy from "lodash/countBy";

const REACH = 1500;
const MAX_MENTIONS = 24;
const NAME_FIELD = /(name|title)\\?["']?\s?[:=]\s?\\?["']$/i;
// Whole numbers are left alone: platforms disagree on whether they count cents.
const PRICE =
  /\b(?:product|sale|final|current|special|selling|unit)?_?price\\?["']?\s?[:=]\s?\\?["']?([^\w\s"']?\d{1,9}[.,]\d\d?)(?![\d.])/i;

/**
 * The price that a page's scripts give after the product's name, in state for the
 * browser to draw or in analytics. It is the last resort, for pages drawn in the browser.
 */
export const readScriptOffers = (state, name) => {
  const amounts = [];
  let at = -1;
  for (let mentions = 0; mentions < MAX_MENTIONS; mentions++) {
    at = state.indexOf(name.slice(0, 32), at + 1);
    if (at < 0) break;
    const rest = state.slice(at + name.length, at + name.length + REACH);
    // The name must be the whole value of a name field, and the next name starts another product.
    if (
      !state.startsWith(name, at) ||
      !/^\\?["']/.test(rest) ||
      !NAME_FIELD.test(state.slice(Math.max(0, at - 14), at))
    )
      continue;
    const amount = rest
      .split(/["'](?:name|title)\\?["']\s?:/)[0]
      .match(PRICE)?.[1];
    if (amount) amounts.push(amount);
  }
  const votes = countBy(amounts);
  return amounts.length
    ? [{ amount: maxBy(amounts, (amount) => votes[amount]) }]
    : [];
};
