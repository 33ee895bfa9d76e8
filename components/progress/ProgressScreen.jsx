import { useDeferredValue, useMemo } from "react";
import { withQuietRuns } from "../../rules/progress";
import { readProgress, readWeeks } from "../../services/queries/progress";
import { t } from "../../utils/i18n";
import Screen from "../shell/Screen";
import SummarySkeleton from "../skeleton/SummarySkeleton";
import useOverview from "../store/useOverview";
import usePagedQuery from "../store/usePagedQuery";
import useQuery from "../store/useQuery";
import Heading from "../ui/Heading";
import PagedList from "../shell/PagedList";
import KeptTotals from "./KeptTotals";
import RegretInsights from "./RegretInsights";
import Trend from "./Trend";
import WeekRow from "./WeekRow";

const renderRow = ({ item }) => <WeekRow {...item} />;

const ProgressScreen = () => {
  const today = useOverview("today");
  const isInUse = useOverview("firstDay") !== null;
  const { currency } = useOverview("settings");
  const progress = useQuery(readProgress, { today, currency });
  const { rows: weeks, loadMore } = usePagedQuery(readWeeks, {
    today,
    currency,
  });
  // The weeks start below the fold, so the cards above them don't wait for them to be drawn.
  const drawn = useDeferredValue(weeks);
  const rows = useMemo(
    () => (drawn && isInUse ? withQuietRuns(drawn) : []),
    [drawn, isInUse],
  );

  const header = progress ? (
    <>
      <KeptTotals keptThisMonth={progress.keptThisMonth} />
      <Trend trend={progress.trend} />
      <RegretInsights {...progress} />
      {isInUse && (
        <Heading variant="small" weight="semibold" tone="muted">
          {t("progress.weeks")}
        </Heading>
      )}
    </>
  ) : (
    <SummarySkeleton plain />
  );

  return (
    <Screen tab fixed title={t("progress.title")}>
      <PagedList
        testID="week-list"
        header={header}
        rows={rows}
        loadMore={loadMore}
        renderItem={renderRow}
      />
    </Screen>
  );
};

export default ProgressScreen;
