import sumBy from "lodash/sumBy";
import { sundayOf } from "../../rules/weekly";
import {
  allAmounts,
  joinFacts,
  shortDay,
  unpricedNote,
  weekdayName,
} from "../../services/wording/format";
import { t } from "../../utils/i18n";
import { openItems } from "../patterns/links";
import Row from "../ui/Row";
import Section from "../ui/Section";
import { answerCounts, dayFacts } from "./wording";

/** Each day on which something happened, then the week's regret answers and the running total. */
const WeekDays = ({
  summary: { week, isCurrent, days },
  answers,
  keptByEnd,
}) => (
  <>
    {days.length > 0 && (
      <Section title={t("weekly.days")}>
        {days.map((facts) => (
          <Row
            key={facts.day}
            label={weekdayName(facts.day)}
            detail={dayFacts(facts)}
            onPress={() => openItems({ day: facts.day })}
          />
        ))}
      </Section>
    )}
    {answers.length + keptByEnd.count > 0 && (
      <Section>
        {answers.length > 0 && (
          <Row
            label={t("weekly.lookedBack", { count: sumBy(answers, "count") })}
            detail={answerCounts(answers)}
            onPress={() => openItems({ week, list: "answered" })}
          />
        )}
        {keptByEnd.count > 0 && (
          <Row
            testID="week-running-total"
            label={t("weekly.runningTotal")}
            value={allAmounts(keptByEnd)}
            detail={joinFacts([
              t(isCurrent ? "weekly.keptByNow" : "weekly.keptBy", {
                day: shortDay(sundayOf(week)),
              }),
              unpricedNote(keptByEnd),
            ])}
            onPress={() => openItems({ week, list: "kept" })}
          />
        )}
      </Section>
    )}
  </>
);

export default WeekDays;
