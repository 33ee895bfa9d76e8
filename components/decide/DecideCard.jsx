import { useState } from "react";
import { StyleSheet } from "react-native";
import {
  categoryName,
  joinFacts,
  priceLabel,
  span,
  timeLeft,
} from "../../services/wording/format";
import { t } from "../../utils/i18n";
import PhotoCard from "../item/PhotoCard";
import Price from "../item/Price";
import UnseenPrice from "../item/UnseenPrice";
import useCategory from "../store/useCategory";
import useNow from "../store/useNow";
import Icon from "../ui/Icon";
import Inline from "../ui/Inline";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";
import useIsCramped from "../ui/useIsCramped";
import PriceDialog from "./PriceDialog";

const DecideCard = ({ item }) => {
  const now = useNow();
  const [isEditing, setEditing] = useState(false);
  const category = useCategory(item.categoryId);
  const isCramped = useIsCramped();
  const hasPrice = item.priceMinor !== null;
  return (
    <PhotoCard large item={item}>
      <Text weight="semibold" numberOfLines={isCramped ? undefined : 2}>
        {item.title}
      </Text>
      <Touchable
        label={
          hasPrice
            ? t("decide.correctPrice", { price: priceLabel(item) })
            : t("decide.addPrice")
        }
        onPress={() => setEditing(true)}
        style={styles.price}
      >
        <Inline>
          {hasPrice ? (
            <Price item={item} variant="heading" />
          ) : (
            <Text weight="semibold" tone="green">
              {t("decide.addPrice")}
            </Text>
          )}
          <Icon name="pencil" size={16} />
        </Inline>
      </Touchable>
      <UnseenPrice item={item} />
      <Text variant="small" tone="muted">
        {item.state === "waiting"
          ? t("decide.early", { left: timeLeft(item, now) })
          : t("decide.waited", {
              span: span(now - Date.parse(item.stashedAt), Math.floor),
            })}
      </Text>
      <Text variant="small" tone="muted" style={styles.origin}>
        {joinFacts([
          categoryName(category),
          item.sourceUrl && new URL(item.sourceUrl).hostname,
        ])}
      </Text>
      {isEditing && (
        <PriceDialog item={item} onClose={() => setEditing(false)} />
      )}
    </PhotoCard>
  );
};

const styles = StyleSheet.create({
  price: { marginVertical: -12 },
  origin: { marginTop: -4 },
});

export default DecideCard;
