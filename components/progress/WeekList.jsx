import { memo, useState } from "react";
import { readWeeks } from "../../services/queries/progress";
import { joinFacts, unpricedNote } from "../../services/wording/format";
import { t } from "../../utils/i18n";
import useOverview from "../store/useOverview";
import useQuery from "../store/useQuery";
import Button from "../ui/Button";
import Row from "../ui/Row";
import Section from "../ui/Section";
import useArrival from "../ui/useArrival";
import { openWeek } from "../weekly/links";
import { eventCounts, keptAmount, weekRange } from "../weekly/wording";

const FIRST_WEEKS = 6;
const MORE_WEEKS = 26;

/** A week, or a run of quiet ones, which opens at its newest. */
const WeekRow = ({ week, totals, oldest, quietWeeks, isCurrent }) => (
  <Row
    label={
      isCurrent ? t("weekly.when.current") : weekRange(oldest ?? week, week)
    }
    value={totals && keptAmount(totals)}
    detail={
      totals
        ? joinFacts([eventCounts(totals), unpricedNote(totals.skipped)]) ||
          t("weekly.quiet")
        : t("progress.quietWeeks", { count: quietWeeks })
    }
    onPress={() => openWeek(week)}
  />
);

const WeekList = () => {
  const [limit, setLimit] = useState(FIRST_WEEKS);
  const weeks = useQuery(readWeeks, {
    today: useOverview("today"),
    currency: useOverview("settings").currency,
    limit,
  });
  useArrival(limit);
  if (!weeks) return null;
  return (
    <Section title={t("progress.weeks")}>
      {weeks.rows.map((row, index) => (
        <WeekRow key={row.week} {...row} isCurrent={index === 0} />
      ))}
      {weeks.hasMore && (
        <Button
          kind="text"
          label={t("progress.earlierWeeks")}
          onPress={() => setLimit(limit + MORE_WEEKS)}
        />
      )}
    </Section>
  );
};

export default memo(WeekList);
