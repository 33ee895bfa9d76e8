import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { isQuiet, lastWeekOf, sundayOf } from "../../rules/weekly";
import { setFlags } from "../../services/device/flags";
import { readTotals } from "../../services/queries/weekly";
import { t } from "../../utils/i18n";
import useFlag from "../store/useFlag";
import useOverview from "../store/useOverview";
import useQuery from "../store/useQuery";
import Card from "../ui/Card";
import IconButton from "../ui/IconButton";
import Row from "../ui/Row";
import { openWeek } from "./links";
import { eventCounts, keptAmount } from "./wording";

const Offer = ({ week }) => {
  const { colors } = useTheme();
  const { currency } = useOverview("settings");
  const totals = useQuery(readTotals, {
    from: week,
    to: sundayOf(week),
    currency,
  });
  if (!totals || isQuiet(totals)) return null;
  return (
    <Card flush style={[styles.card, { backgroundColor: colors.greenTint }]}>
      <View style={styles.body}>
        <Row
          icon="calendar-outline"
          label={t("weekly.card.title")}
          detail={keptAmount(totals) || eventCounts(totals)}
          trailing={false}
          onPress={() => openWeek(week)}
        />
      </View>
      <IconButton
        icon="close"
        size={20}
        tone="muted"
        label={t("weekly.card.dismiss")}
        onPress={() => setFlags({ summarySeenWeek: week })}
      />
    </Card>
  );
};

/** Offers last week's summary until it is opened or dismissed. */
const LastWeekCard = () => {
  const week = lastWeekOf(useOverview("today"));
  const isSeen = useFlag("summarySeenWeek") === week;
  return isSeen ? null : <Offer key={week} week={week} />;
};

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", paddingRight: 4 },
  body: { flex: 1 },
});

export default LastWeekCard;
