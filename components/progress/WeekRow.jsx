import { memo } from "react";
import { StyleSheet } from "react-native";
import {
  allAmounts,
  joinFacts,
  unpricedNote,
} from "../../services/wording/format";
import { mondayOf } from "../../utils/dates";
import { t } from "../../utils/i18n";
import useOverview from "../store/useOverview";
import { GAP, GUTTER } from "../Theme";
import Card from "../ui/Card";
import Inline from "../ui/Inline";
import { asCaption } from "../ui/platform";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";
import { openWeek } from "../weekly/links";
import { eventCounts, keptAmount, weekRange } from "../weekly/wording";

const QuietRun = ({ week, oldest, quietWeeks }) => {
  const label = joinFacts([
    t("progress.quietWeeks", { count: quietWeeks }),
    weekRange(oldest, week),
  ]);
  return (
    <Touchable label={label} onPress={() => openWeek(week)} style={styles.run}>
      <Text variant="small" tone="muted" center>
        {label}
      </Text>
    </Touchable>
  );
};

const Week = ({ week, totals }) => {
  const isCurrent = week === mondayOf(useOverview("today"));
  const title = isCurrent ? t("weekly.when.current") : weekRange(week);
  const kept = keptAmount(totals);
  const counts = eventCounts(totals) || t("weekly.quiet");
  return (
    <Card
      label={title}
      caption={joinFacts([kept, unpricedNote(totals.skipped), counts])}
      onPress={() => openWeek(week)}
      style={styles.week}
    >
      <Inline spread>
        <Text weight="semibold">{title}</Text>
        {kept && (
          <Text weight="semibold" tone="green" amount {...asCaption}>
            {allAmounts(totals.skipped)}
          </Text>
        )}
      </Inline>
      <Text variant="small" tone="muted" {...asCaption}>
        {counts}
      </Text>
    </Card>
  );
};

/** A week in the list of summaries, or a run of quiet ones, which opens at its newest. */
const WeekRow = (row) =>
  row.totals ? <Week {...row} /> : <QuietRun {...row} />;

const styles = StyleSheet.create({
  week: { gap: 2, paddingVertical: GAP },
  run: { paddingHorizontal: GUTTER },
});

export default memo(WeekRow);
