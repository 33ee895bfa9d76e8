import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import clock from "../../services/device/clock";
import { t } from "../../utils/i18n";
import Text from "../ui/Text";
import { writtenLine } from "./when";

/** The user's own words, and when they wrote them. `lines` cuts a long note short. */
const NoteQuote = ({ item, lines }) => {
  const { colors } = useTheme();
  const [now] = useState(clock.now);
  return (
    <View style={styles.quote}>
      <Text
        numberOfLines={lines}
        style={[styles.words, { borderColor: colors.accent }]}
      >
        {t("item.noteQuote", { note: item.reflectionNote.trim() })}
      </Text>
      <Text variant="small" tone="muted">
        {writtenLine(item, now)}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  quote: { gap: 4, flexShrink: 1 },
  words: { borderLeftWidth: 3, paddingLeft: 10 },
});

export default NoteQuote;
