import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { isQuiet, lastWeekOf } from "../../rules/weekly";
import { setFlags } from "../../services/device/flags";
import { readWeekStory } from "../../services/queries/weekly";
import { plainText, t } from "../../utils/i18n";
import useFlag from "../store/useFlag";
import useOverview from "../store/useOverview";
import useQuery from "../store/useQuery";
import Card from "../ui/Card";
import IconButton from "../ui/IconButton";
import Row from "../ui/Row";
import useArrival from "../ui/useArrival";
import { openWeek } from "./links";
import { weekStory } from "./story";

const Offer = ({ week, children }) => {
  const { colors } = useTheme();
  const story = useQuery(readWeekStory, {
    week,
    today: useOverview("today"),
    firstDay: useOverview("firstDay"),
    currency: useOverview("settings").currency,
  });
  if (!story) return null;
  if (isQuiet(story.totals)) return children;
  return (
    <Card flush style={[styles.card, { backgroundColor: colors.greenTint }]}>
      <View style={styles.body}>
        <Row
          label={t("weekly.card.title")}
          detail={plainText(weekStory(story))}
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

/** Offers last week's summary until it is opened or dismissed. With none to offer, draws `children`. */
const LastWeekCard = ({ children }) => {
  const week = lastWeekOf(useOverview("today"));
  const isSeen = useFlag("summarySeenWeek") === week;
  // What was under the card slides up to the finger that dismissed it.
  useArrival(isSeen);
  return isSeen ? (
    children
  ) : (
    <Offer key={week} week={week}>
      {children}
    </Offer>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", paddingRight: 4 },
  body: { flex: 1 },
});

export default LastWeekCard;
