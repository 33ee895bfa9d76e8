import { t } from "../../utils/i18n";
import { goHome } from "../shell/routes";
import Screen from "../shell/Screen";
import CardSkeleton from "../skeleton/CardSkeleton";
import Button from "../ui/Button";
import EmptyState from "../ui/EmptyState";

/** The screen for an item that is still loading (undefined) or was deleted (null). */
const ItemGone = ({ item, ...frame }) => (
  <Screen {...frame}>
    {item === undefined ? (
      <CardSkeleton />
    ) : (
      <EmptyState icon="trash-outline" title={t("item.deleted")}>
        <Button label={t("item.toStash")} onPress={goHome} />
      </EmptyState>
    )}
  </Screen>
);

export default ItemGone;
