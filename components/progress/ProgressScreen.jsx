import { MIN_DECISIONS, MIN_STASHES } from "../../rules/patterns/candidates";
import { readProgress } from "../../services/queries/progress";
import {
  allAmounts,
  joinFacts,
  unpricedNote,
} from "../../services/wording/format";
import { mondayOf } from "../../utils/dates";
import { t } from "../../utils/i18n";
import MoneyKept from "../kept/MoneyKept";
import Screen from "../shell/Screen";
import CardSkeleton from "../skeleton/CardSkeleton";
import useOverview from "../store/useOverview";
import useQuery from "../store/useQuery";
import Card from "../ui/Card";
import Columns from "../ui/Columns";
import EmptyState from "../ui/EmptyState";
import Later from "../ui/Later";
import Row from "../ui/Row";
import { openWeek } from "../weekly/links";
import PatternList from "./PatternList";
import RegretRates from "./RegretRates";
import WeekList from "./WeekList";

const TooEarly = () => (
  <Card flush testID="patterns">
    <EmptyState
      icon="bulb-outline"
      title={t("progress.empty")}
      hint={t("progress.emptyHint", {
        decisions: MIN_DECISIONS,
        stashes: MIN_STASHES,
      })}
    />
  </Card>
);

const Patterns = ({ patterns, rates }) =>
  patterns.length > 0 ? (
    <PatternList patterns={patterns} />
  ) : (
    rates.byCategory.length + rates.byBand.length === 0 && <TooEarly />
  );

const ProgressScreen = () => {
  const today = useOverview("today");
  const isInUse = useOverview("firstDay") !== null;
  const keptThisMonth = useOverview("keptThisMonth");
  const { currency } = useOverview("settings");
  const progress = useQuery(readProgress, { currency });
  return (
    <Screen tab wide title={t("progress.title")}>
      <Columns>
        <>
          <MoneyKept
            testID="kept-all-time"
            detail={joinFacts([
              t("progress.thisMonth", { amount: allAmounts(keptThisMonth) }),
              unpricedNote(keptThisMonth),
            ])}
          />
          {isInUse && (
            <Card flush>
              <Row
                icon="calendar-outline"
                label={t("progress.openThisWeek")}
                onPress={() => openWeek(mondayOf(today))}
              />
            </Card>
          )}
          {progress ? <Patterns {...progress} /> : <CardSkeleton />}
        </>
        <>
          {progress && (
            <Later>
              <RegretRates {...progress.rates} />
              {isInUse && <WeekList />}
            </Later>
          )}
        </>
      </Columns>
    </Screen>
  );
};

export default ProgressScreen;
