import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { isActive } from "../../rules/item";
import { strongestDoubt } from "../../rules/worthIt";
import { t } from "../../utils/i18n";
import TextLink from "../item/TextLink";
import useQuestionWords from "../item/useQuestionWords";
import Card from "../ui/Card";
import Heading from "../ui/Heading";
import Inline from "../ui/Inline";
import { useFontScale } from "../ui/platform";
import Text from "../ui/Text";
import AnswerChips from "./AnswerChips";
import Breakdown from "./Breakdown";
import Changes from "./Changes";
import RetakeLink from "./RetakeLink";
import ScoreRing from "./ScoreRing";
import { noDoubtLine } from "./wording";

// In less room than this, the headline goes under the ring.
const RING_BESIDE_WIDTH = 300;

/**
 * A scored item's card, led by its strongest doubt. `onChange` gets the key of a tapped answer.
 * As the questions' result it takes the focus, and elsewhere it offers them again.
 */
const ScoreSummary = ({ item, isResult, onChange, children }) => {
  const words = useQuestionWords(item);
  const [showsPoints, setShowsPoints] = useState(false);
  const isStacked =
    useWindowDimensions().width / useFontScale() < RING_BESIDE_WIDTH;
  const doubt = strongestDoubt(item.answers);
  const score = item.worthItScore;

  return (
    <Card>
      <View style={isStacked ? styles.stacked : styles.lead}>
        <ScoreRing score={score} isResult={isResult} />
        <View style={styles.words}>
          <Heading
            testID={isResult ? "worth-it-headline" : undefined}
            takesFocus={isResult}
            variant="title"
          >
            {doubt ? words(doubt, "doubt") : noDoubtLine(item)}
          </Heading>
          <Text variant="small" tone="muted">
            {t("worthIt.outOf100", { score })}
          </Text>
        </View>
      </View>
      <AnswerChips item={item} onChange={isActive(item) ? onChange : null} />
      <Changes item={item} />
      {children}
      <Inline spread style={styles.links}>
        <TextLink
          label={t("worthIt.showPoints")}
          aria-expanded={showsPoints}
          onPress={() => setShowsPoints(!showsPoints)}
        />
        {!isResult && isActive(item) && <RetakeLink item={item} />}
      </Inline>
      {showsPoints && <Breakdown item={item} />}
    </Card>
  );
};

const styles = StyleSheet.create({
  lead: { flexDirection: "row", alignItems: "center", gap: 14 },
  stacked: { gap: 8 },
  words: { flexShrink: 1, gap: 2 },
  links: { rowGap: 12 },
});

export default ScoreSummary;
