import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { t } from "../../utils/i18n";
import useOverview from "../store/useOverview";
import { GAP } from "../Theme";
import Card from "../ui/Card";
import Icon from "../ui/Icon";
import Text from "../ui/Text";
import { untilDue } from "../item/when";

/** Says that a waiting item is parked, and until when. */
const ParkedCard = ({ item }) => {
  const { colors } = useTheme();
  const today = useOverview("today");
  return (
    <Card
      accessible
      style={[styles.card, { backgroundColor: colors.greenTint }]}
    >
      <Icon name="hourglass-outline" tone="green" />
      <View style={styles.text}>
        <Text weight="semibold">{untilDue("item.parked", item, today)}</Text>
        <Text variant="small" tone="muted">
          {t("item.parkedHint")}
        </Text>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: GAP },
  text: { flex: 1 },
});

export default ParkedCard;
