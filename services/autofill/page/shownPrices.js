import groupBy from "lodash/groupBy";
import sortBy from "lodash/sortBy";
import { MARK } from "../../../utils/currencyMarks";
import { readStretch, tidy } from "./markup";
import { elementJudge, judgeWords } from "./priceContext";
import { findFigures } from "../../../utils/priceText";

// How much markup on each side of the product's heading is read.
const BEFORE = 12_000;
const AFTER = 60_000;
const MAX_FIGURES = 80;

const FRAGMENT = new RegExp(
  `^(?:[.,]|[.,]? ?\\d\\d|[.,][-–])? ?(?:${MARK})?\\*?$`,
);
const ONLY_MARK = new RegExp(`^(?:${MARK})$`);

/** Joins a price that markup has split, as in `<b>$</b>59<sup>99</sup>`. */
const joinPrice = (runs, index) => {
  const first = ONLY_MARK.test(runs[index - 1]?.text ?? "") ? index - 1 : index;
  let text = (first < index ? runs[first].text : "") + runs[index].text;
  let last = index;
  while (
    last < index + 3 &&
    runs[last + 1] &&
    FRAGMENT.test(runs[last + 1].text)
  ) {
    const next = runs[last + 1].text;
    const cents = /^\d/.test(next);
    // A price that already has its cents or its leading sign is followed by another.
    if (cents && /[.,]\d\d(\D|$)/.test(text)) break;
    if (ONLY_MARK.test(next) && first < index) break;
    text += cents && /\d$/.test(text) ? `.${next}` : next;
    last += 1;
  }
  return { text, first, last };
};

/** A run's text, if it is close enough in the markup to be a label of the element. */
const labelBeside = (run, element) => {
  const family = [element, element?.parent];
  const close =
    run && [run.element, run.element?.parent].some((up) => family.includes(up));
  return close && run.text.length < 40 ? run.text : "";
};

const pathOf = (element) =>
  [element, element?.parent, element?.parent?.parent]
    .map((step) => `${step?.name}.${step?.attributes.class}`)
    .join();

const readFigures = (runs, judge) => {
  const found = [];
  for (
    let index = 0;
    index < runs.length && found.length < MAX_FIGURES;
    index++
  ) {
    const { text: own, element } = runs[index];
    if (own.length > 60 || !/[\d٠-٩۰-۹０-９]/.test(own)) continue;
    const traits = judge(element);
    if (traits.unrelated) continue;
    const { text, first, last } = joinPrice(runs, index);
    for (const figure of findFigures(text)) {
      const bare =
        traits.priced >= 2 &&
        !figure.before &&
        /^([.,][-–])?$/.test(figure.after);
      const zero = !/[1-9]/.test(figure.whole + figure.fraction);
      const words = judgeWords(
        figure.before || labelBeside(runs[first - 1], element),
        figure.after || labelBeside(runs[last + 1], element),
      );
      if (!(figure.mark || bare) || zero || words.unrelated) continue;
      found.push({
        ...traits,
        former: traits.former || words.former,
        figure,
        index,
        path: pathOf(element),
      });
      index = last;
    }
  }
  return found;
};

const scoreOf = ({ priced, current, hidden, figure }, distance, listed) =>
  (priced ? 3 : 0) +
  (current ? 1 : 0) +
  (figure.mark ? 2 : 0) -
  (hidden ? 3 : 0) -
  (figure.before.length + figure.after.length > 20 ? 3 : 0) -
  (listed ? 4 : 0) -
  (distance < 0 ? 2.5 : 0) -
  Math.log2(1 + Math.abs(distance) / 12);

/**
 * The prices shown near the product's heading, likeliest first, as `{ figure, index, former, hidden, sure }`.
 * `sure` marks one that can be trusted with no metadata.
 */
export const readShownPrices = (markup, anchor) => {
  const from = markup.indexOf("<", anchor - BEFORE);
  const stretch = readStretch(markup, from, anchor - from + AFTER);
  const runs = stretch.runs
    .map(({ text, element }) => ({ text: tidy(text), element }))
    .filter(({ text }) => text);
  const heading = runs.findIndex(({ element }) => element?.at >= anchor);
  const found = readFigures(
    runs,
    elementJudge(stretch.elements.find(({ at }) => at >= anchor)),
  );

  // The same markup around many different prices is a list of other products, and the product's own price comes before it.
  const alike = groupBy(found, "path");
  const repeats = ({ path, figure }) =>
    alike[path].length > 3 &&
    alike[path].some((other) => other.figure.whole !== figure.whole);
  const list =
    found.find((price) => price.index > heading && repeats(price))?.index ??
    Infinity;
  const scored = found.map((price) => {
    const score = scoreOf(
      price,
      price.index - heading,
      repeats(price) || price.index > list,
    );
    return {
      ...price,
      score,
      sure: score > 0 && !price.former && !repeats(price),
    };
  });
  return sortBy(scored, ({ score }) => -score);
};
