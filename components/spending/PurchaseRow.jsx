import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { categoryName, money, shortDay } from "../../services/wording/format";
import { t } from "../../utils/i18n";
import useCategory from "../store/useCategory";
import useOverview from "../store/useOverview";
import Card from "../ui/Card";
import IconButton from "../ui/IconButton";
import Row from "../ui/Row";

const PurchaseRow = ({ purchase, onEdit, onDelete }) => {
  const pro = useOverview("pro");
  const category = useCategory(purchase.categoryId);
  return (
    <Card flush style={styles.card}>
      <View style={styles.open}>
        <Row
          label={purchase.title}
          value={money(purchase.amountMinor, purchase.currency)}
          detail={t("spending.outside.detail", {
            category: category ? categoryName(category) : "",
            day: shortDay(purchase.date),
          })}
          trailing={false}
          {...(pro && { onPress: () => onEdit(purchase) })}
        />
      </View>
      {pro && (
        <IconButton
          icon="trash-outline"
          tone="muted"
          size={20}
          label={t("spending.outside.delete", purchase)}
          onPress={() => onDelete(purchase)}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center" },
  open: { flex: 1 },
});

export default memo(PurchaseRow);
