import { workTime } from "../../rules/goal";
import { briefMoney } from "../../services/wording/format";
import { t, tParts } from "../../utils/i18n";

/** "About 16 hours of your work" as `tParts`, or null. */
export const workParts = (item, settings) => {
  const time = workTime(item, settings);
  return time && tParts(`kept.work.${time.unit}`, { count: time.count });
};

export const goalProgressLine = ({ keptMinor, amountMinor, currency }) =>
  t("kept.goal.progress", {
    kept: briefMoney(keptMinor, currency),
    amount: briefMoney(amountMinor, currency),
  });
