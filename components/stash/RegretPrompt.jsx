import isEqual from "lodash/isEqual";
import { memo } from "react";
import { joinFacts, joinList, priceLabel } from "../../services/wording/format";
import { t } from "../../utils/i18n";
import ItemLine from "../item/ItemLine";
import RegretChoices from "../item/RegretChoices";
import { statusOf } from "../item/status";
import { openScreen } from "../shell/routes";
import { showNotice } from "../store/notices";
import Card from "../ui/Card";
import Touchable from "../ui/Touchable";

const RegretPrompt = ({ item }) => {
  const facts = joinFacts([priceLabel(item), statusOf(item)]);
  return (
    <Card>
      <Touchable
        label={joinList([item.title, facts])}
        onPress={() => openScreen("ItemDetail", { id: item.id })}
      >
        <ItemLine item={item} detail={facts} />
      </Touchable>
      <RegretChoices
        item={item}
        onAnswered={() => showNotice(t("stash.regretSaved"))}
      />
    </Card>
  );
};

export default memo(RegretPrompt, isEqual);
