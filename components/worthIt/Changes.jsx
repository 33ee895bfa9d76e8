import { StyleSheet, View } from "react-native";
import useQuestionWords from "../item/useQuestionWords";
import Icon from "../ui/Icon";
import Text from "../ui/Text";
import { changeLines } from "./wording";

/** What the wait changed, or nothing. */
const Changes = ({ item }) => {
  const lines = changeLines(item, useQuestionWords(item));
  if (lines.length === 0) return null;
  return (
    <View style={styles.changes}>
      <Icon name="swap-horizontal-outline" size={20} />
      <View style={styles.lines}>
        {lines.map((line) => (
          <Text key={line} variant="small">
            {line}
          </Text>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  changes: { flexDirection: "row", gap: 8 },
  lines: { flex: 1, gap: 2 },
});

export default Changes;
