import { useState } from "react";
import { StyleSheet } from "react-native";
import { QUESTIONS, strongestDoubt } from "../../rules/worthIt";
import { saveAnswers } from "../../services/commands/answers";
import { feel } from "../../services/device/haptics";
import { t } from "../../utils/i18n";
import useQuestionWords from "../item/useQuestionWords";
import { attempt } from "../store/notices";
import Card from "../ui/Card";
import Choices from "../ui/Choices";
import Heading from "../ui/Heading";
import Inline from "../ui/Inline";
import Note from "../ui/Note";
import Text from "../ui/Text";
import Changes from "./Changes";
import RetakeLink from "./RetakeLink";
import { answerLabel, noDoubtLine, scoreLine } from "./wording";

/** The score on Decide, with the strongest doubt asked again. Give it the item's id as `key`. */
const DoubtCard = ({ item }) => {
  const { answers } = item;
  const words = useQuestionWords(item);
  // A question that was answered here stays, so that the next doubt never takes its place.
  const [answered, setAnswered] = useState(null);
  const doubt = strongestDoubt(answers);
  const asked = answered ?? doubt;

  const answer = async (value) => {
    feel("answer");
    setAnswered(asked);
    if (!(await attempt(saveAnswers(item.id, { [asked]: value }))))
      setAnswered(answered);
  };

  return (
    <Card>
      {asked ? (
        <Inline spread>
          <Heading variant="body" weight="semibold">
            {words(asked, "askAgain")}
          </Heading>
          <Choices
            hideLabel
            label={words(asked, "askAgain")}
            options={QUESTIONS.find(({ key }) => key === asked).choices.map(
              ({ value }) => ({ value, label: answerLabel(value) }),
            )}
            value={answered ? answers[asked] : null}
            onChange={answer}
          />
        </Inline>
      ) : (
        answers && <Text weight="semibold">{noDoubtLine(item)}</Text>
      )}
      <Inline spread>
        <Inline aria-live="polite" style={styles.score}>
          {asked && !answered && (
            <Text variant="small" tone="muted">
              {t(`worthIt.said.${answers[asked]}`)}
            </Text>
          )}
          <Text variant="small" tone="muted">
            {scoreLine(item)}
          </Text>
        </Inline>
        <RetakeLink item={item} onOpen={() => setAnswered(null)} />
      </Inline>
      <Changes item={item} />
      {doubt && doubt !== asked && (
        <Note icon="alert-circle-outline" tone="amber">
          {words(doubt, "doubt")}
        </Note>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({ score: { columnGap: 4, flexShrink: 1 } });

export default DoubtCard;
