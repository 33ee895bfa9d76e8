import { t } from "../../utils/i18n";
import Card from "../ui/Card";
import Heading from "../ui/Heading";
import LabelledBar from "../ui/LabelledBar";
import { openList } from "./links";

const ScoreComparison = ({ week, scores }) => (
  <Card>
    <Heading variant="body" weight="semibold">
      {t("weekly.scores")}
    </Heading>
    {scores.map(({ state, average, count }) => (
      <LabelledBar
        key={state}
        label={t(`weekly.lists.${state}`)}
        value={average}
        detail={t("weekly.scored", { count })}
        share={average / 100}
        tone={state === "skipped" ? "accent" : "edge"}
        onPress={() => openList(week, state)}
      />
    ))}
  </Card>
);

export default ScoreComparison;
