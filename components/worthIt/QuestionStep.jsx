import { StyleSheet, View } from "react-native";
import { t } from "../../utils/i18n";
import useQuestionWords from "../item/useQuestionWords";
import { GAP } from "../Theme";
import Appear from "../ui/Appear";
import Heading from "../ui/Heading";
import Icon from "../ui/Icon";
import Text from "../ui/Text";
import useIsCramped from "../ui/useIsCramped";
import AnswerOption from "./AnswerOption";
import { answerLabel } from "./wording";

// Three questions offer Yes and No, so each has a face of its own.
const ICONS = {
  usage: "repeat-outline",
  ownAlternative: "copy-outline",
  affordable: "wallet-outline",
  fullPriceStillWant: "pricetags-outline",
};

/** One question, with `children` under its words. */
const QuestionStep = ({ item, question, answer, onAnswer, children }) => {
  const words = useQuestionWords(item);
  const isCramped = useIsCramped();
  const { key, choices } = question;
  const ask = words(key, "ask");
  return (
    <Appear style={styles.step}>
      <View style={styles.ask}>
        {!isCramped && <Icon name={ICONS[key]} size={32} tone="ink" />}
        <Heading takesFocus>{ask}</Heading>
        <Text variant="small" tone="muted">
          {words(key, "help")}
        </Text>
      </View>
      {children}
      <View role="radiogroup" aria-label={ask} style={styles.step}>
        {choices.map(({ value }) => (
          <AnswerOption
            key={String(value)}
            label={answerLabel(value)}
            help={value === "rarely" ? t("worthIt.rarelyHelp") : null}
            checked={value === answer}
            onPress={() => onAnswer(value)}
          />
        ))}
      </View>
    </Appear>
  );
};

const styles = StyleSheet.create({
  step: { gap: GAP },
  ask: { gap: 4, paddingTop: 4 },
});

export default QuestionStep;
