import { money, otherAmounts } from "../../services/wording/format";
import Figure from "../ui/Figure";
import Inline from "../ui/Inline";
import Text from "../ui/Text";

/** A total as a headline, with other currencies beside it. `shownMinor` stands in while it counts up. */
const TotalFigure = ({
  total,
  shownMinor = total.minor,
  center,
  tone = "green",
  testID,
}) => (
  <Inline
    testID={testID}
    style={{
      alignItems: "baseline",
      justifyContent: center ? "center" : "flex-start",
    }}
  >
    <Figure tone={tone} fitTo={money(total.minor, total.currency)}>
      {money(shownMinor, total.currency)}
    </Figure>
    {total.others.length > 0 && (
      <Text variant="small" tone="muted" amount>
        {otherAmounts(total)}
      </Text>
    )}
  </Inline>
);

export default TotalFigure;
