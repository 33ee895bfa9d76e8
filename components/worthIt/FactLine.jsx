import { StyleSheet, View } from "react-native";
import Icon from "../ui/Icon";
import Sentence from "../ui/Sentence";

/** One of the user's own figures, from `tParts`. */
const FactLine = ({ icon, tone, parts }) => (
  <View style={styles.line}>
    <Icon name={icon} size={20} tone={tone} />
    <Sentence variant="small" parts={parts} style={styles.text} />
  </View>
);

const styles = StyleSheet.create({
  line: { flexDirection: "row", gap: 8 },
  text: { flex: 1 },
});

export default FactLine;
