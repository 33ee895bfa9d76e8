import { MAX_FACTS } from "../../rules/decisionFacts";
import {
  briefMoney,
  categoryName,
  formatDay,
  priceLabel,
  shortDay,
} from "../../services/wording/format";
import { tParts } from "../../utils/i18n";
import { workParts } from "../kept/wording";
import { openItems } from "../patterns/links";
import patternFact from "../patterns/patternFact";
import { openScreen } from "../shell/routes";

const budgetFact = ({ level, minor }, { currency }, today) => ({
  icon: "pie-chart-outline",
  tone: level === "under" ? "muted" : "amber",
  parts: tParts(`decide.budget.${level}`, {
    month: formatDay(today, { month: "long" }),
    amount: briefMoney(minor, currency),
  }),
});

const skipFact = (skip, item) => {
  const price = priceLabel(skip);
  const costDiffers = skip.priceMinor !== null && price !== priceLabel(item);
  const linked = costDiffers ? "linkedAt" : "linked";
  return {
    icon: "refresh-outline",
    parts: tParts(`decide.earlierSkip.${skip.isLinked ? linked : "samePage"}`, {
      day: shortDay(skip.decidedOn),
      price,
    }),
    open: () => openScreen("ItemDetail", { id: skip.id }),
  };
};

const recordFact = ({ answer, count, answered }, category) => ({
  icon: answer === "glad" ? "happy-outline" : "sad-outline",
  parts: tParts(`decide.record.${answer}${count === answered ? "All" : ""}`, {
    count,
    answered,
    category: categoryName(category),
  }),
  open: () =>
    openItems({ list: "answered", trait: "category", group: category.id }),
});

/** The strongest of what `readFacts` found, worded for `FactList`. */
const chooseFacts = (
  { budget, earlierSkip, record, pattern },
  { item, category, settings, today },
) => {
  const work = workParts(item, settings);
  const isRoomy = budget?.level === "under";
  // A pattern about the category would repeat its record.
  const isRepeat = record && pattern?.trait === "category";
  return [
    budget && !isRoomy && budgetFact(budget, item, today),
    earlierSkip && skipFact(earlierSkip, item),
    record && recordFact(record, category),
    pattern && !isRepeat && patternFact(pattern),
    work && { icon: "time-outline", parts: work },
    isRoomy && budgetFact(budget, item, today),
  ]
    .filter(Boolean)
    .slice(0, MAX_FACTS);
};

export default chooseFacts;
