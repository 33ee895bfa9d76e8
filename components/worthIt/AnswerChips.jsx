import { StyleSheet } from "react-native";
import { isDoubt, QUESTIONS } from "../../rules/worthIt";
import { t } from "../../utils/i18n";
import useQuestionWords from "../item/useQuestionWords";
import Chip from "../ui/Chip";
import Inline from "../ui/Inline";

/** An item's answers, with the doubts marked. With `onChange`, a tap passes the question's key. */
const AnswerChips = ({ item, onChange }) => {
  const { answers } = item;
  const words = useQuestionWords(item);
  return (
    <Inline style={onChange && styles.tappable}>
      {QUESTIONS.map(({ key }) => (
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
