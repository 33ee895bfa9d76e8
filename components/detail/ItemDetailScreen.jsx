import { useLocalSearchParams } from "expo-router";
import { readItem } from "../../services/queries/items";
import { t } from "../../utils/i18n";
import ItemGone from "../item/ItemGone";
import PhotoCard from "../item/PhotoCard";
import Price from "../item/Price";
import Reflection from "../item/Reflection";
import RegretChoices from "../item/RegretChoices";
import { statusOf } from "../item/status";
import UnseenPrice from "../item/UnseenPrice";
import { useTappedItem } from "../item/openItem";
import useItemId from "../item/useItemId";
import SkipActions from "../kept/SkipActions";
import { goBack, goHome, openScreen } from "../shell/routes";
import Screen from "../shell/Screen";
import useQuery from "../store/useQuery";
import Button from "../ui/Button";
import Card from "../ui/Card";
import Heading from "../ui/Heading";
import Later from "../ui/Later";
import Text from "../ui/Text";
import ScoreCard from "../worthIt/ScoreCard";
import ItemActions from "./ItemActions";
import ItemFacts from "./ItemFacts";
import TimeLeft from "./TimeLeft";

const ItemDetailScreen = () => {
  const id = useItemId();
  const isFromDecide = useLocalSearchParams().from === "Decide";
  const item = useQuery(readItem, { id }, { first: useTappedItem(id) });
  if (!item) return <ItemGone item={item} title={t("item.title")} />;

  const isWaiting = item.state === "waiting";
  const decide = () => (isFromDecide ? goBack() : openScreen("Decide", { id }));

  return (
    <Screen
      title={t("item.title")}
      footer={
        item.state === "ready" && (
          <Button label={t("item.decide")} onPress={decide} />
        )
      }
    >
      {isWaiting && <TimeLeft item={item} />}
      <PhotoCard large item={item}>
        <Heading variant="title">{item.title}</Heading>
        <Price item={item} variant="heading" />
        {!isWaiting && (
          <Text variant="small" tone="muted">
            {statusOf(item)}
          </Text>
        )}
        <UnseenPrice item={item} />
      </PhotoCard>
      {item.state === "bought" && (item.regretAskedAt || item.regret) && (
        <Card>
          <RegretChoices item={item} />
        </Card>
      )}
      {item.state === "skipped" && <SkipActions item={item} />}
      <Reflection key={item.id} item={item} />
      <ScoreCard item={item} />
      <Later>
        <ItemActions
          item={item}
          onDecide={decide}
          onDeleted={isFromDecide ? goHome : goBack}
        />
        <ItemFacts item={item} />
      </Later>
    </Screen>
  );
};

export default ItemDetailScreen;
