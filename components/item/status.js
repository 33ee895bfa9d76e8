import { joinFacts, shortDay, timeLeft } from "../../services/wording/format";
import { t } from "../../utils/i18n";

/** "2 days left", "Ready", "Skipped 3 Jan" or "Bought 3 Jan · Glad". */
export const statusOf = (item, now) => {
  if (item.state === "waiting") return timeLeft(item, now);
  if (item.state === "ready") return t("item.ready");
  return joinFacts([
    t(`item.${item.state}On`, { day: shortDay(item.decidedOn) }),
    item.regret && t(`item.regret.${item.regret}`),
  ]);
};
