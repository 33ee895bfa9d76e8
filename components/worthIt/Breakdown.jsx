import { StyleSheet, View } from "react-native";
import { breakdown } from "../../rules/worthIt";
import { t } from "../../utils/i18n";
import Bar from "../ui/Bar";
import Inline from "../ui/Inline";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";
import { answerLabel } from "./wording";

/** Each answer with its points. With `onChange`, tapping one passes its question's index. */
const Breakdown = ({ answers, locked, onChange }) =>
  breakdown(answers).map(({ key, value, points, max }, index) => {
    const topic = t(`worthIt.questions.${key}.topic`);
    const earned = t("worthIt.points", { points, max });
    const content = (
      <>
        <Text variant="small" tone="muted">
          {topic}
        </Text>
        <Inline spread>
          <Text weight="semibold">{answerLabel(value)}</Text>
          <Text
            variant="small"
            weight="semibold"
            tone={points ? "green" : "muted"}
          >
            {earned}
          </Text>
        </Inline>
        <Bar share={points / max} />
      </>
    );
    return onChange ? (
      <Touchable
        key={key}
        label={`${topic}: ${answerLabel(value)}, ${earned}`}
        hint={t("worthIt.changeHint")}
        disabled={locked}
        onPress={() => onChange(index)}
        style={styles.answer}
      >
        {content}
      </Touchable>
    ) : (
      <View key={key} accessible style={styles.answer}>
        {content}
      </View>
    );
  });

const styles = StyleSheet.create({ answer: { gap: 2, paddingBottom: 2 } });

export default Breakdown;
