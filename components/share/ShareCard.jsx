import { StyleSheet, useWindowDimensions, View } from "react-native";
import { shopName } from "../../rules/autofill";
import { readPrice } from "../../rules/forms/price";
import { deviceLocale } from "../../services/device/locale";
import { joinFacts, priceLabel } from "../../services/wording/format";
import { t } from "../../utils/i18n";
import CategoryField from "../inputs/CategoryField";
import Photo from "../item/Photo";
import Price from "../item/Price";
import { GAP } from "../Theme";
import Icon from "../ui/Icon";
import { namedByText, useFontScale } from "../ui/platform";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";

const PHOTO_SIZE = 104;
const MIN_PHOTO_SIZE = 56;

/**
 * The shared thing at a glance. The name and price give way to their fields, which `open` lists, and
 * a tap on them calls `onEdit`. Without `onEdit` nothing can be changed.
 */
const ShareCard = ({ editor: { form, status }, open, onEdit }) => {
  const { values } = form;
  const room = useWindowDimensions().width / useFontScale();
  const size = Math.min(PHOTO_SIZE, room * 0.27);
  const price = readPrice(values, deviceLocale());
  const shop = shopName(values.link);
  const name = !open.title && (values.title || shop);
  const hasPrice =
    !open.price && (price.priceMinor !== null || status !== "reading");

  const facts = (
    <>
      {name && (
        <Text weight="semibold" numberOfLines={3}>
          {name}
        </Text>
      )}
      {hasPrice && (
        <View style={styles.price}>
          <Price item={price} variant="heading" />
          {onEdit && <Icon name="pencil" size={16} />}
        </View>
      )}
      {shop && shop !== name && (
        <Text variant="small" tone="muted">
          {shop}
        </Text>
      )}
    </>
  );

  return (
    <View style={styles.card}>
      {size >= MIN_PHOTO_SIZE && <Photo item={values} size={size} />}
      <View style={styles.body}>
        {onEdit && (name || hasPrice) ? (
          <Touchable
            {...namedByText(joinFacts([name, hasPrice && priceLabel(price)]))}
            hint={t("share.edit")}
            onPress={onEdit}
            style={styles.facts}
          >
            {facts}
          </Touchable>
        ) : (
          facts
        )}
        {onEdit && <CategoryField compact />}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: "row", gap: GAP },
  body: { flex: 1, alignItems: "flex-start", gap: 2 },
  facts: { alignSelf: "stretch", gap: 2 },
  price: { flexDirection: "row", alignItems: "center", gap: 8 },
});

export default ShareCard;
