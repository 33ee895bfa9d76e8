import { isQuiet, pricedShare } from "../../rules/weekly";
import { briefMoney } from "../../services/wording/format";
import { joinSentences, t, tParts } from "../../utils/i18n";

const LEADS = ["skipped", "bought", "stashed"];

/** "$45 + €12". In a sentence, a leading currency that is at zero is left out. */
export const briefAmounts = (total) =>
  [total, ...total.others]
    .filter(({ minor }) => minor > 0)
    .map(({ minor, currency }) => briefMoney(minor, currency))
    .reduce((sum, amount) => t("weekly.sum", { sum, amount }));

const sentence = (key, total) => {
  const share = pricedShare(total);
  return tParts(`weekly.story.${key}.${share}`, {
    count: total.count,
    amount: share === "none" ? null : briefAmounts(total),
  });
};

/** A week in a sentence or two, as parts: what was let go and kept, and what was bought. */
export const weekStory = ({ totals, isCurrent, isFirst }) => {
  const tense = isCurrent ? "running" : "ended";
  if (isQuiet(totals)) return tParts(`weekly.story.quiet.${tense}`);

  const lead = LEADS.find((event) => totals[event].count > 0);
  const opening = sentence(
    `${isFirst ? "first" : "later"}.${tense}.${lead}`,
    totals[lead],
  );
  if (lead !== "skipped") return opening;
  return joinSentences([
    opening,
    totals.bought.count > 0
      ? sentence(`then.${tense}`, totals.bought)
      : tParts(`weekly.story.then.${tense}.nothing`),
  ]);
};
