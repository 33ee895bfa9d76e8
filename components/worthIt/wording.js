import { costPerUse } from "../../rules/worthIt";
import { money } from "../../services/wording/format";
import { t } from "../../utils/i18n";

export const answerLabel = (value) => t(`worthIt.answers.${value}`);

export const perUseLine = ({ priceMinor, currency }, usage) => {
  const cost = costPerUse(priceMinor, usage);
  if (!cost) return null;
  return cost < 0.5
    ? t("worthIt.perUseTiny", { amount: money(1, currency) })
    : t("worthIt.perUse", { amount: money(Math.round(cost), currency) });
};

/** What the wait changed, or null when the score is still the first one. */
export const changeLine = ({
  firstScore,
  firstScoredOn,
  stashedOn,
  worthItScore,
  decidedAt,
}) => {
  if (firstScore === null || firstScore === worthItScore) return null;
  const then = t(
    firstScoredOn === stashedOn ? "worthIt.whenStashed" : "worthIt.atFirst",
    { score: firstScore },
  );
  return `${then}, ${t(decidedAt ? "worthIt.inTheEnd" : "worthIt.now", { score: worthItScore })}`;
};
