import { waitProgress } from "../../rules/item";
import { timeLeft } from "../../services/wording/format";
import { untilDue } from "../item/when";
import useNow from "../store/useNow";
import useOverview from "../store/useOverview";
import Bar from "../ui/Bar";
import Card from "../ui/Card";
import Heading from "../ui/Heading";
import Inline from "../ui/Inline";
import Text from "../ui/Text";

const TimeLeft = ({ item }) => {
  const now = useNow();
  const today = useOverview("today");
  return (
    <Card>
      <Inline spread>
        <Heading>{timeLeft(item, now)}</Heading>
        <Text variant="small" tone="muted">
          {untilDue("item.parked", item, today)}
        </Text>
      </Inline>
      <Bar tone="muted" share={waitProgress(item, now)} />
    </Card>
  );
};

export default TimeLeft;
