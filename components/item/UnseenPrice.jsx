import { markPriceSeen } from "../../services/commands/items";
import { t } from "../../utils/i18n";
import { attempt } from "../store/notices";
import Note from "../ui/Note";
import TextLink from "./TextLink";

/** Marks a price that arrived after Save, until the user confirms or corrects it. */
const UnseenPrice = ({ item }) =>
  item.priceUnseen && (
    <>
      <Note icon="alert-circle-outline" tone="amber">
        {t("item.priceUnseen.why")}
      </Note>
      <TextLink
        label={t("item.priceUnseen.confirm")}
        onPress={() => attempt(markPriceSeen(item.id))}
      />
    </>
  );

export default UnseenPrice;
