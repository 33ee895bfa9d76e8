import { StyleSheet, View } from "react-native";
import { breakdown } from "../../rules/worthIt";
import { t } from "../../utils/i18n";
import useQuestionWords from "../item/useQuestionWords";
import Bar from "../ui/Bar";
import Inline from "../ui/Inline";
import Text from "../ui/Text";

/** Each answer with its points. */
const Breakdown = ({ item }) => {
  const words = useQuestionWords(item);
  return breakdown(item.answers).map(({ key, value, points, max }) => (
    <View key={key} accessible style={styles.answer}>
      <Inline spread>
        <Text variant="small">{words(key, `chip.${value}`)}</Text>
        <Text variant="small" weight="semibold">
          {t("worthIt.points", { points, max })}
        </Text>
      </Inline>
      <Bar tone="muted" share={points / max} />
    </View>
  ));
};

const styles = StyleSheet.create({ answer: { gap: 4, paddingBottom: 2 } });

export default Breakdown;
