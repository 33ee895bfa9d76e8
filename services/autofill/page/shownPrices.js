import groupBy from "lodash/groupBy";
import sortBy from "lodash/sortBy";
import { MARK } from "../../../utils/currencyMarks";
import { findFigures } from "../../../utils/priceText";
import { holds, pathOf } from "./markup";
import { judgeWords } from "./priceContext";
import { TAXED } from "./wording";

const MAX_FIGURES = 80;
const MAX_TRIES = 400;
const DIGIT = /[\d٠-٩۰-۹０-９]/;

const FRAGMENT = new RegExp(
  `^(?:(?:[.,]|[.,]? ?\\d\\d|[.,][-–])? ?(?:${MARK})?|(?:${MARK}) ?\\d\\d)\\*?$`,
);
const ONLY_MARK = new RegExp(`^(?:${MARK})$`);

/** Joins a price that markup has split, as in `<b>$</b>59<sup>99</sup>` or `59<sup>€99</sup>`. */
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
    const [, sign, cents] = next.match(/^([^\d.,]*)(\d\d)?/);
    // A price that already has its cents or its sign is followed by another.
    if (cents && /[.,]\d\d(\D|$)/.test(text)) break;
    if (sign && (first < index || (cents && !/^[\d\s.,']+$/.test(text)))) break;
    if (cents && sign) text += `,${cents}${sign}`;
    else text += cents && /\d$/.test(text) ? `.${next}` : next;
    last += 1;
  }
  return { text, first, last };
};

/** A run's text, if it is close enough in the markup to be a label of the figure's run. */
const labelBeside = (run, { element, line }, beyond) => {
  if (!run || run.text.length > 40 || /^h\d$/.test(run.element?.name))
    return "";
  const family = [element, element?.parent];
  const close = [run.element, run.element?.parent].some((up) =>
    family.includes(up),
  );
  // Words on a line with another figure belong to that one.
  const taken =
    run.line !== line &&
    (DIGIT.test(run.text) ||
      (beyond?.line === run.line && DIGIT.test(beyond.text)));
  return close && !taken ? run.text : "";
};

/** A run's text, if the figure's element is set into it, as into a sentence. */
const sentenceAround = (run, { element, line }) =>
  run?.line === line && holds(run.element, element)
    ? run.text.slice(0, 200)
    : "";

const wordsAround = (runs, { first, last }, figure, own) => {
  const [previous, next] = [runs[first - 1], runs[last + 1]];
  const [before, after] = [figure.before.trim(), figure.after.trim()];
  return {
    label: (
      before || labelBeside(previous, own, runs[first - 2])
    ).toLowerCase(),
    note: (after || labelBeside(next, own, runs[last + 2])).toLowerCase(),
    before: (before || sentenceAround(previous, own)).toLowerCase(),
    after: (after || sentenceAround(next, own)).toLowerCase(),
  };
};

const readFigures = ({ runs, judge }) => {
  const found = [];
  let tries = 0;
  for (let index = 0; index < runs.length; index++) {
    const run = runs[index];
    if (run.text.length > 60 || !DIGIT.test(run.text)) continue;
    const traits = judge(run.element);
    if (traits.unrelated) continue;
    const joined = joinPrice(runs, index);
    for (const figure of findFigures(joined.text)) {
      tries += 1;
      const bare =
        traits.priced >= 2 &&
        !figure.before &&
        /^([.,][-–])?$/.test(figure.after);
      const zero = !/[1-9]/.test(figure.whole + figure.fraction);
      if (!(figure.mark || bare) || zero) continue;
      index = joined.last;
      const around = wordsAround(runs, joined, figure, run);
      const said = judgeWords(around, traits);
      if (said.unrelated) continue;
      found.push({
        ...traits,
        ...around,
        usual: said.usual && !said.current,
        current: traits.current || said.current,
        untaxed: traits.untaxed || said.untaxed,
        figure,
        index,
        element: run.element,
        path: pathOf(run.element),
      });
    }
    if (found.length >= MAX_FIGURES || tries >= MAX_TRIES) break;
  }
  return found;
};

/** Whether two prices sit in cards of their own, each with a link. */
const inCards = (one, other, linking) =>
  [
    [one, other],
    [other, one],
  ].every(([own, apart]) => {
    let card = own.element;
    while (card?.parent && !holds(card.parent, apart.element))
      card = card.parent;
    return linking.has(card);
  });

/** The same markup around different prices is a list of other products, if there are many or each has its link. */
const findListed = (found, { elements }) => {
  const linking = new Set();
  for (const element of elements) {
    if (element.name !== "a" || !/^[^#]/.test(element.attributes.href ?? ""))
      continue;
    for (let up = element; up && !linking.has(up); up = up.parent)
      linking.add(up);
  }
  return Object.values(groupBy(found, "path"))
    .filter((alike) => {
      const other = alike.find(
        ({ figure }) => figure.whole !== alike[0].figure.whole,
      );
      return other && (alike.length > 3 || inCards(alike[0], other, linking));
    })
    .flat();
};

const scoreOf = ({ priced, hidden, figure }, distance, listed) =>
  (priced ? 3 : 0) +
  (figure.mark ? 2 : 0) -
  (hidden ? 3 : 0) -
  (listed ? 4 : 0) -
  (distance < 0 ? 2.5 : 0) -
  Math.log2(1 + Math.abs(distance) / 12);

/**
 * The prices shown around the product's heading, likeliest first. Each has its `figure`, its `index` among
 * the runs of text and what its context says. `sure` marks one that could be the product's own.
 */
export const readShownPrices = (area) => {
  const found = readFigures(area);
  const listed = findListed(found, area);
  // The product's own price comes before a list of others.
  const list =
    found.find((price) => price.index > area.heading && listed.includes(price))
      ?.index ?? Infinity;
  const scored = found.map((price) => {
    const isListed = listed.includes(price);
    const distance = price.index - area.heading;
    const score = scoreOf(price, distance, isListed || price.index > list);
    return {
      ...price,
      score,
      distance,
      sure: score > 0 && !price.struck && !isListed,
    };
  });
  return sortBy(scored, ({ score }) => -score);
};

/** Whether the words near a shown price mention tax. */
export const mentionsTax = ({ runs }, { index }) =>
  runs
    .slice(Math.max(0, index - 4), index + 8)
    .some(({ text }) => TAXED.test(text.slice(0, 200).toLowerCase()));
