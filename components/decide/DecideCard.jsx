import { useState } from "react";
import { StyleSheet } from "react-native";
import { categoryName, priceLabel, span } from "../../services/wording/format";
import { t } from "../../utils/i18n";
import PhotoCard from "../item/PhotoCard";
import Price from "../item/Price";
import useCategory from "../store/useCategory";
import Icon from "../ui/Icon";
import Inline from "../ui/Inline";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";
import PriceDialog from "./PriceDialog";

const DecideCard = ({ item, now }) => {
  const [isEditing, setEditing] = useState(false);
  const category = useCategory(item.categoryId);
  const hasPrice = item.priceMinor !== null;
  return (
    <PhotoCard large item={item}>
      <Text weight="semibold">{item.title}</Text>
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
      <Text variant="small" tone="muted">
        {t("decide.waited", {
          category: categoryName(category),
          span: span(now - Date.parse(item.stashedAt), Math.floor),
        })}
      </Text>
      {isEditing && (
        <PriceDialog item={item} onClose={() => setEditing(false)} />
      )}
    </PhotoCard>
  );
};

const styles = StyleSheet.create({ price: { marginVertical: -8 } });

export default DecideCard;
