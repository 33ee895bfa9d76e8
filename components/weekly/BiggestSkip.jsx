import { StyleSheet, View } from "react-native";
import { priceLabel } from "../../services/wording/format";
import { t } from "../../utils/i18n";
import Photo from "../item/Photo";
import { openScreen } from "../shell/routes";
import { GAP } from "../Theme";
import Card from "../ui/Card";
import Inline from "../ui/Inline";
import Text from "../ui/Text";

const BiggestSkip = ({ item, namesCurrency }) => {
  const title = t(
    namesCurrency ? "weekly.biggestSkipIn" : "weekly.biggestSkip",
    { currency: item.currency },
  );
  return (
    <Card
      label={`${title}: ${item.title}, ${priceLabel(item)}`}
      onPress={() => openScreen("ItemDetail", { id: item.id })}
      style={styles.card}
    >
      <Photo item={item} size={48} />
      <Inline spread style={styles.body}>
        <View style={styles.name}>
          <Text variant="small" tone="muted">
            {title}
          </Text>
          <Text weight="semibold" numberOfLines={2}>
            {item.title}
          </Text>
        </View>
        <Text weight="semibold" tone="green" amount>
          {priceLabel(item)}
        </Text>
      </Inline>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: GAP },
  body: { flex: 1 },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: "55%" },
});

export default BiggestSkip;
