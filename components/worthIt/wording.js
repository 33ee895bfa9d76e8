import { changedAnswers, costPerUse } from "../../rules/worthIt";
import { money } from "../../services/wording/format";
import { t } from "../../utils/i18n";

export const answerLabel = (value) => t(`worthIt.answers.${value}`);

export const scoreLine = ({ worthItScore: score }) =>
  score === null ? t("worthIt.notScored") : t("worthIt.score", { score });

export const noDoubtLine = ({ state, decidedAt }) =>
  t(`worthIt.noDoubt.${decidedAt ? "decided" : state}`);

export const perUseLine = (item, categoryKey) => {
  const cost = costPerUse(item, categoryKey);
  if (!cost) return null;
  return cost < 0.5
    ? t("worthIt.perUseTiny", { amount: money(1, item.currency) })
    : t("worthIt.perUse", { amount: money(Math.round(cost), item.currency) });
};

const answerChange = ({ firstAnswers, answers }, key, words) =>
  key === "usage"
    ? t("worthIt.usageChanged", {
        before: t(`worthIt.usageWords.${firstAnswers.usage}`),
        after: t(`worthIt.usageWords.${answers.usage}`),
      })
    : words(key, `changed.${answers[key]}`);

const scoreChange = (item) => {
  const { firstScore: first, worthItScore: score } = item;
  if (first === null || first === score) return null;
  const since =
    item.firstScoredOn === item.stashedOn ? "sinceStashed" : "sinceLater";
  const state = item.decidedAt ? "decided" : "active";
  return t(`worthIt.scoreChanged.${since}.${state}`, { first, score });
};

/** What the wait changed: a line for each answer, then one for the score. */
export const changeLines = (item, words) =>
  [
    ...changedAnswers(item).map((key) => answerChange(item, key, words)),
    scoreChange(item),
  ].filter(Boolean);
