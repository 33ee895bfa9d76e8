import { EVENTS, lastWeekOf, sundayOf } from "../../rules/weekly";
import {
  allAmounts,
  formatDay,
  joinFacts,
  shortDay,
  unpricedNote,
} from "../../services/wording/format";
import { mondayOf } from "../../utils/dates";
import { t } from "../../utils/i18n";

/** "current", "last" or "earlier". */
export const recencyOf = (week, today) => {
  if (week === mondayOf(today)) return "current";
  return week === lastWeekOf(today) ? "last" : "earlier";
};

/** "28 Dec – 3 Jan", from the Monday `week` to the end of `lastWeek`. */
export const weekRange = (week, lastWeek = week) =>
  t("weekly.range", {
    from: formatDay(week, {
      day: "numeric",
      month: "short",
      ...(week.slice(0, 4) !== lastWeek.slice(0, 4) && { year: "numeric" }),
    }),
    to: shortDay(sundayOf(lastWeek)),
  });

/** "3 items · $163.00 · 1 with no price". */
export const totalFacts = (total) =>
  joinFacts([
    t("weekly.items", { count: total.count }),
    total.count > total.unpriced && allAmounts(total),
    unpricedNote(total),
  ]);

/** "6 stashed · 3 skipped", leaving out what did not happen. */
export const eventCounts = (totals) =>
  joinFacts(
    EVENTS.filter((event) => totals[event].count > 0).map((event) =>
      t(`weekly.counted.${event}`, { count: totals[event].count }),
    ),
  );

const priced = (key, total) =>
  total.count > total.unpriced && t(key, { amount: allAmounts(total) });

export const keptAmount = ({ skipped }) => priced("weekly.keptAmount", skipped);

/** A day in words. */
export const dayFacts = (day) =>
  joinFacts([
    keptAmount(day),
    priced("weekly.spentAmount", day.bought),
    eventCounts(day),
    unpricedNote({ unpriced: day.skipped.unpriced + day.bought.unpriced }),
  ]);

/** "1 glad · 2 regretted". */
export const answerCounts = (answers) =>
  joinFacts(
    answers.map(({ regret, count }) =>
      t(`weekly.answers.${regret}`, { count }),
    ),
  );

/** A week as a message. It is made of totals only, so it names no item. */
export const weekAsText = ({ week, isCurrent, totals }) =>
  [
    t(`weekly.share.${isCurrent ? "headingSoFar" : "heading"}`, {
      range: weekRange(week),
    }),
    t("weekly.share.kept", { amount: allAmounts(totals.skipped) }),
    ...EVENTS.map((event) =>
      t(`weekly.share.${event}`, {
        facts: totalFacts(totals[event]),
      }),
    ),
  ].join("\n");
