import { isActive } from "../../rules/item";
import { t } from "../../utils/i18n";
import { openScreen } from "../shell/routes";
import Card from "../ui/Card";
import Heading from "../ui/Heading";
import Inline from "../ui/Inline";
import RetakeLink from "./RetakeLink";
import ScoreSummary from "./ScoreSummary";

/** The score on an item's own screen, or the way to get one. */
const ScoreCard = ({ item }) =>
  item.answers ? (
    <ScoreSummary
      item={item}
      onChange={(change) => openScreen("WorthIt", { id: item.id, change })}
    />
  ) : (
    <Card>
      <Inline spread>
        <Heading variant="body" weight="semibold">
          {t("worthIt.notScored")}
        </Heading>
        {isActive(item) && <RetakeLink item={item} />}
      </Inline>
    </Card>
  );

export default ScoreCard;
