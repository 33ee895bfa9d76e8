import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { setFlags } from "../../services/device/flags";
import { plainText, t } from "../../utils/i18n";
import Card from "../ui/Card";
import IconButton from "../ui/IconButton";
import Row from "../ui/Row";
import { openWeek } from "./links";
import { weekStory } from "./story";

const LastWeekCard = ({ week, story }) => {
  const { colors } = useTheme();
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

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", paddingRight: 4 },
  body: { flex: 1 },
});

export default LastWeekCard;
