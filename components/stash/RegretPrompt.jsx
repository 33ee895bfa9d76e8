import { priceLabel } from "../../services/wording/format";
import { t } from "../../utils/i18n";
import ItemLine from "../item/ItemLine";
import RegretChoices from "../item/RegretChoices";
import { statusOf } from "../item/status";
import { openScreen } from "../shell/routes";
import { showNotice } from "../store/notices";
import Card from "../ui/Card";
import Touchable from "../ui/Touchable";

const RegretPrompt = ({ item, position }) => {
  const facts = `${priceLabel(item)} · ${statusOf(item)}`;
  return (
    <Card>
      <Touchable
        label={`${item.title}, ${facts}`}
        onPress={() => openScreen("ItemDetail", { id: item.id })}
      >
        <ItemLine item={item} detail={facts} />
      </Touchable>
      <RegretChoices
        key={item.id}
        item={item}
        position={position}
        onAnswered={() => showNotice(t("stash.regretSaved"))}
      />
    </Card>
  );
};

export default RegretPrompt;
