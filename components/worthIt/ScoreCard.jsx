import { StyleSheet } from "react-native";
import { isActive } from "../../rules/item";
import { breakdown } from "../../rules/worthIt";
import { t } from "../../utils/i18n";
import { openScreen } from "../shell/routes";
import Bar from "../ui/Bar";
import Button from "../ui/Button";
import Card from "../ui/Card";
import Heading from "../ui/Heading";
import Inline from "../ui/Inline";
import Text from "../ui/Text";
import Breakdown from "./Breakdown";
import ScoreNotes from "./ScoreNotes";

const recap = (answers) =>
  breakdown(answers)
    .map(({ key, value }) => t(`worthIt.questions.${key}.recap.${value}`))
    .join(" · ");

/** The score on Decide and, `detailed`, on Item Detail, with the way to answer (again). */
const ScoreCard = ({ item, detailed }) => {
  const { answers, worthItScore: score } = item;
  return (
    <Card>
      <Inline spread>
        <Heading variant="body" weight="semibold">
          {answers ? t("worthIt.score", { score }) : t("worthIt.notScored")}
        </Heading>
        {isActive(item) && (
          <Button
            kind="text"
            label={t(answers ? "worthIt.answerAgain" : "worthIt.answer")}
            onPress={() => openScreen("WorthIt", { id: item.id })}
            style={styles.action}
          />
        )}
      </Inline>
      {answers && !detailed && <Bar share={score / 100} />}
      {answers && detailed && <Breakdown answers={answers} />}
      {(answers ? !detailed : isActive(item)) && (
        <Text variant="small" tone="muted">
          {answers ? recap(answers) : t("worthIt.invitation")}
        </Text>
      )}
      {answers && (
        <Inline>
          <ScoreNotes item={item} />
        </Inline>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  // The touch target overhangs the line, so the card stays compact.
  action: { marginVertical: -12, paddingHorizontal: 0 },
});

export default ScoreCard;
