import { isQuiet } from "../../rules/weekly";
import { t } from "../../utils/i18n";
import Card from "../ui/Card";
import EmptyState from "../ui/EmptyState";
import BiggestSkip from "./BiggestSkip";
import DayChart from "./DayChart";
import EventTiles from "./EventTiles";
import KeptHeadline from "./KeptHeadline";
import LookingBack from "./LookingBack";
import ScoreComparison from "./ScoreComparison";
import UpNext from "./UpNext";

/** A week's cards. Each shows only when it has something true to say. */
const Summary = ({ summary }) => {
  const { week, isCurrent, totals, biggestSkips, scores, next } = summary;
  return (
    <>
      {isQuiet(totals) ? (
        <Card>
          <EmptyState
            icon="leaf-outline"
            title={t("weekly.quiet")}
            hint={t(isCurrent ? "weekly.quietSoFar" : "weekly.quietHint")}
          />
        </Card>
      ) : (
        <>
          <KeptHeadline summary={summary} />
          <EventTiles summary={summary} />
          <DayChart summary={summary} />
        </>
      )}
      {biggestSkips.map((item) => (
        <BiggestSkip
          key={item.id}
          item={item}
          namesCurrency={biggestSkips.length > 1}
        />
      ))}
      {next && <UpNext {...next} />}
      {scores.length === 2 && <ScoreComparison week={week} scores={scores} />}
      <LookingBack summary={summary} />
    </>
  );
};

export default Summary;
