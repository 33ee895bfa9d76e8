import { StyleSheet } from "react-native";
import { joinSentences, plainText, t, tParts } from "../../utils/i18n";
import { GAP } from "../Theme";
import Button from "../ui/Button";
import Card from "../ui/Card";
import Heading from "../ui/Heading";
import Inline from "../ui/Inline";
import { textSize } from "../ui/platform";
import Text from "../ui/Text";
import { openPattern } from "./links";
import PatternPicture from "./PatternPicture";
import { latestNote, patternParts } from "./wording";

// The form knows these of an item. The others come up only when it is decided.
const KNOWN_TO_FORM = ["category", "shop", "band", "late"];

const noteOn = (pattern) => {
  if (!pattern.warns) return latestNote(pattern);
  const place = KNOWN_TO_FORM.includes(pattern.trait) ? "form" : "decide";
  return plainText(
    joinSentences([
      pattern.isPoolFull && [{ text: latestNote(pattern) }],
      tParts(`patterns.use.${place}`),
    ]),
  );
};

/** A summary's one pattern, with what the app does about it. */
const PatternCard = ({ pattern }) => (
  <Card testID="week-pattern" style={styles.card}>
    <Heading variant="small" weight="semibold" tone="muted">
      {t(pattern.isNew ? "patterns.new" : "patterns.one")}
    </Heading>
    <Text variant="title">{plainText(patternParts(pattern))}</Text>
    <PatternPicture pattern={pattern} />
    <Inline>
      <Text variant="small" tone="muted" style={styles.note}>
        {noteOn(pattern)}
      </Text>
      <Button
        kind="text"
        label={t("patterns.seeThem")}
        onPress={() => openPattern(pattern)}
        style={styles.link}
      />
    </Inline>
  </Card>
);

const styles = StyleSheet.create({
  card: { paddingBottom: 8 },
  note: { flexGrow: 1, flexShrink: 1, flexBasis: textSize(170) },
  link: { marginLeft: "auto", marginRight: -GAP },
});

export default PatternCard;
