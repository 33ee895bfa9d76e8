import countBy from "lodash/countBy";
import { pathOf, readStretch, tidy } from "./markup";
import { elementJudge } from "./priceContext";
import { readPriceTag } from "./priceTag";
import { readShownPrices } from "./shownPrices";
import { BUY } from "./wording";

// How much markup on each side of the product's heading is read.
const BEFORE = 12_000;
const AFTER = 60_000;

const readAround = (markup, anchor) => {
  const from = markup.indexOf("<", anchor - BEFORE);
  const { elements, runs: written } = readStretch(
    markup,
    from,
    anchor - from + AFTER,
  );
  const runs = written
    .map((run) => ({ ...run, text: tidy(run.text) }))
    .filter(({ text }) => text);
  const area = {
    elements,
    runs,
    heading: runs.findIndex(({ element }) => element?.at >= anchor),
    judge: elementJudge(elements.find(({ at }) => at >= anchor)),
  };
  const shown = readShownPrices(area);
  return { ...area, shown, ...readPriceTag(shown) };
};

const NOWHERE = {
  elements: [],
  runs: [],
  shown: [],
  standing: [],
  outranked: [],
};

/** What a page shows around its heading: the markup, every price, and the price tag. A heading may be in several places. */
export const readProductArea = (markup, places) => {
  let first;
  for (const anchor of places.slice(0, 3)) {
    const area = readAround(markup, anchor);
    if (area.standing.length) return area;
    first ??= area;
  }
  return first ?? NOWHERE;
};

const BUY_HINT =
  /add[-_]?to[-_]?(cart|bag|basket)|\/cart\/add|buy[-_]?(now|button|box)/i;

/** Whether the area has a button that buys one thing. A list has the same one on every card. */
export const hasBuyButton = ({ elements, runs, heading, judge }) => {
  const says = (text) => text?.length < 40 && BUY.test(text.toLowerCase());
  const start = runs[heading]?.element.at;
  const buttons = [
    runs.filter(({ text }) => says(text)).map(({ element }) => element),
    elements.filter(
      ({ hints, attributes: { value, alt, action, name } }) =>
        says(value ?? alt) || BUY_HINT.test(`${hints} ${action} ${name}`),
    ),
  ];
  return buttons.some((found) => {
    const counts = countBy(found, pathOf);
    // The button itself may be a link, which for a price would mean another product's.
    return found.some(
      (button) =>
        button?.at > start &&
        counts[pathOf(button)] === 1 &&
        !judge(button.parent?.parent ?? null).unrelated,
    );
  });
};
