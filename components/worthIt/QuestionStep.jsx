import { StyleSheet, View } from "react-native";
import { t } from "../../utils/i18n";
import { GAP } from "../Theme";
import Appear from "../ui/Appear";
import Heading from "../ui/Heading";
import Text from "../ui/Text";
import useTapGuard from "../ui/useTapGuard";
import AnswerOption from "./AnswerOption";
import RecentBuys from "./RecentBuys";
import { answerLabel, perUseLine } from "./wording";

const usageHelp = (item, usage) =>
  usage === "rarely" ? t("worthIt.rarelyHelp") : perUseLine(item, usage);

/** One question. Give it the question's key as `key`, so that each starts locked against a double tap. */
const QuestionStep = ({
  item,
  question,
  answer,
  recentBuys,
  isLeaving,
  onAnswer,
}) => {
  const locked = useTapGuard() || isLeaving;
  const { key, choices } = question;
  const ask = t(`worthIt.questions.${key}.ask`);
  return (
    <Appear style={styles.step}>
      <View style={styles.ask}>
        <Heading takesFocus>{ask}</Heading>
        <Text variant="small" tone="muted">
          {t(`worthIt.questions.${key}.help`)}
        </Text>
      </View>
      <View role="radiogroup" aria-label={ask} style={styles.step}>
        {choices.map(({ value }) => (
          <AnswerOption
            key={String(value)}
            label={answerLabel(value)}
            help={key === "usage" ? usageHelp(item, value) : null}
            checked={value === answer}
            disabled={locked}
            onPress={() => onAnswer(value)}
          />
        ))}
      </View>
      {key === "ownAlternative" && recentBuys?.length > 0 && (
        <RecentBuys buys={recentBuys} categoryId={item.categoryId} />
      )}
    </Appear>
  );
};

const styles = StyleSheet.create({
  step: { gap: GAP },
  ask: { gap: 4, paddingTop: 4 },
});

export default QuestionStep;
