import { useState } from "react";
import { money, otherAmounts } from "../../services/wording/format";
import { t } from "../../utils/i18n";
import Figure from "../ui/Figure";
import Inline from "../ui/Inline";
import Text from "../ui/Text";
import TextLink from "./TextLink";

const OTHERS_SHOWN = 3;

/** A total as a headline, with other currencies beside it. `shownMinor` stands in while it counts up. */
const TotalFigure = ({
  total,
  shownMinor = total.minor,
  tone = "green",
  testID,
}) => {
  const [isWhole, setWhole] = useState(false);
  const count = total.others.length - OTHERS_SHOWN;
  const others = isWhole ? total.others : total.others.slice(0, OTHERS_SHOWN);
  return (
    <Inline testID={testID} style={{ alignItems: "baseline" }}>
      <Figure tone={tone} fitTo={money(total.minor, total.currency)}>
        {money(shownMinor, total.currency)}
      </Figure>
      {others.length > 0 && (
        <Text variant="small" tone="muted" amount>
          {otherAmounts({ others })}
        </Text>
      )}
      {count > 0 && (
        <TextLink
          label={
            isWhole
              ? t("item.fewerCurrencies")
              : t("item.moreCurrencies", { count })
          }
          aria-expanded={isWhole}
          onPress={() => setWhole(!isWhole)}
        />
      )}
    </Inline>
  );
};

export default TotalFigure;
