import { StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";
import { isQuiet } from "../../rules/weekly";
import { t } from "../../utils/i18n";
import { GAP } from "../Theme";
import Card from "../ui/Card";
import Heading from "../ui/Heading";
import Sentence from "../ui/Sentence";
import useIsCramped from "../ui/useIsCramped";
import BalanceBar from "./BalanceBar";
import { weekStory } from "./story";
import WeekPhotos from "./WeekPhotos";

/** The week in a sentence, a bar and its photos. It is green only when something was let go. */
const StoryCard = ({ summary }) => {
  const { colors } = useTheme();
  const variant = useIsCramped() ? "title" : "heading";
  const { week, totals, balances } = summary;
  const isGreen = totals.skipped.count > 0;

  if (isQuiet(totals)) {
    return (
      <Card>
        <Heading weight="semibold">{t("weekly.quiet")}</Heading>
        <Sentence testID="week-story" parts={weekStory(summary)} tone="muted" />
      </Card>
    );
  }
  return (
    <Card
      style={[styles.card, isGreen && { backgroundColor: colors.greenTint }]}
    >
      <Sentence
        testID="week-story"
        parts={weekStory(summary)}
        variant={variant}
        weight="semibold"
        boldTone="green"
      />
      {balances.length > 0 && <BalanceBar key={week} balances={balances} />}
      {totals.skipped.count + totals.bought.count > 0 && (
        <WeekPhotos summary={summary} />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({ card: { gap: GAP } });

export default StoryCard;
