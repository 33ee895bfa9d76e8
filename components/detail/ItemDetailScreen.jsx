import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { isActive, waitProgress } from "../../rules/item";
import { readItem } from "../../services/queries/items";
import { t } from "../../utils/i18n";
import DeleteDialog from "../item/DeleteDialog";
import ItemGone from "../item/ItemGone";
import OpenLinkButton from "../item/OpenLinkButton";
import PhotoCard from "../item/PhotoCard";
import Price from "../item/Price";
import Reflection from "../item/Reflection";
import RegretChoices from "../item/RegretChoices";
import { statusOf } from "../item/status";
import useExtendMenu from "../item/useExtendMenu";
import useItemId from "../item/useItemId";
import { goBack, goHome, openScreen } from "../shell/routes";
import Screen from "../shell/Screen";
import useNow from "../store/useNow";
import useQuery from "../store/useQuery";
import Bar from "../ui/Bar";
import Button from "../ui/Button";
import Card from "../ui/Card";
import Heading from "../ui/Heading";
import Row from "../ui/Row";
import Section from "../ui/Section";
import Text from "../ui/Text";
import ScoreCard from "../worthIt/ScoreCard";
import ItemFacts from "./ItemFacts";

const ItemDetailScreen = () => {
  const id = useItemId();
  const isFromDecide = useLocalSearchParams().from === "Decide";
  const item = useQuery(readItem, { id });
  const now = useNow();
  const offerExtension = useExtendMenu();
  const [isDeleting, setDeleting] = useState(false);

  if (!item) return <ItemGone item={item} title={t("item.title")} />;

  const decide = (
    <Button
      label={t(item.state === "ready" ? "item.decide" : "item.decideEarly")}
      onPress={() => (isFromDecide ? goBack() : openScreen("Decide", { id }))}
    />
  );

  return (
    <Screen title={t("item.title")} footer={isActive(item) && decide}>
      <PhotoCard large item={item}>
        <Heading variant="title">{item.title}</Heading>
        <Price item={item} variant="heading" />
        <Text variant="small" tone="muted">
          {statusOf(item, now)}
        </Text>
        {item.state === "waiting" && <Bar share={waitProgress(item, now)} />}
      </PhotoCard>
      {item.state === "bought" && (item.regretAskedAt || item.regret) && (
        <Card>
          <RegretChoices item={item} />
        </Card>
      )}
      <OpenLinkButton item={item} kind="outline" />
      <Section>
        <Row
          icon="create-outline"
          label={t("common.edit")}
          onPress={() => openScreen("ItemForm", { id })}
        />
        {isActive(item) && (
          <Row
            icon="hourglass-outline"
            label={t("item.extend")}
            onPress={() => offerExtension(item)}
          />
        )}
        <Row
          danger
          icon="trash-outline"
          label={t("common.delete")}
          onPress={() => setDeleting(true)}
        />
      </Section>
      <Reflection key={item.id} item={item} />
      <ScoreCard detailed item={item} />
      <ItemFacts item={item} />
      {isDeleting && (
        <DeleteDialog
          item={item}
          onDismiss={() => setDeleting(false)}
          onDeleted={isFromDecide ? goHome : goBack}
        />
      )}
    </Screen>
  );
};

export default ItemDetailScreen;
