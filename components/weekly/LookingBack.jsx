import sumBy from "lodash/sumBy";
import { sundayOf } from "../../rules/weekly";
import {
  allAmounts,
  joinFacts,
  shortDay,
  unpricedNote,
} from "../../services/wording/format";
import { t } from "../../utils/i18n";
import Row from "../ui/Row";
import Section from "../ui/Section";
import { openList } from "./links";

/** The regret answers given in the week, and the running total at its end. */
const LookingBack = ({ summary: { week, isCurrent, answers, keptByEnd } }) => {
  if (answers.length === 0 && keptByEnd.count === 0) return null;
  return (
    <Section>
      {answers.length > 0 && (
        <Row
          icon="chatbubble-ellipses-outline"
          label={t("weekly.lookedBack", { count: sumBy(answers, "count") })}
          detail={joinFacts(
            answers.map(({ regret, count }) =>
              t(`weekly.answers.${regret}`, { count }),
            ),
          )}
          onPress={() => openList(week, "answered")}
        />
      )}
      {keptByEnd.count > 0 && (
        <Row
          testID="week-running-total"
          icon="trending-up-outline"
          label={t("weekly.runningTotal")}
          value={allAmounts(keptByEnd)}
          detail={joinFacts([
            t(isCurrent ? "weekly.keptByNow" : "weekly.keptBy", {
              day: shortDay(sundayOf(week)),
            }),
            unpricedNote(keptByEnd),
          ])}
          onPress={() => openList(week, "kept")}
        />
      )}
    </Section>
  );
};

export default LookingBack;
