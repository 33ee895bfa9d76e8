import { StyleSheet } from "react-native";
import { isDoubt, QUESTIONS } from "../../rules/worthIt";
import { t } from "../../utils/i18n";
import useQuestionWords from "../item/useQuestionWords";
import Chip from "../ui/Chip";
import Inline from "../ui/Inline";

/** The answers given, with the doubts marked. With `onChange`, a tap passes the question's key. */
const AnswerChips = ({ item, answers = item.answers, onChange }) => {
  const words = useQuestionWords(item);
  return (
    <Inline style={onChange && styles.tappable}>
      {QUESTIONS.filter(({ key }) => key in answers).map(({ key }) => (
        <Chip
          key={key}
          label={words(key, `chip.${answers[key]}`)}
          {...(isDoubt(key, answers) && {
            tone: "amber",
            icon: "alert-circle-outline",
          })}
          {...(onChange && {
            hint: t("worthIt.changeHint"),
            onPress: () => onChange(key),
          })}
        />
      ))}
    </Inline>
  );
};

// Their touch targets already hold them apart.
const styles = StyleSheet.create({ tappable: { rowGap: 0 } });

export default AnswerChips;
