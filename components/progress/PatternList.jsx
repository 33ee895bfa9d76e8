import partition from "lodash/partition";
import { StyleSheet, View } from "react-native";
import { POOL_SIZE } from "../../rules/patterns";
import { KINDS } from "../../rules/patterns/candidates";
import { plainText, t } from "../../utils/i18n";
import FactList from "../kept/FactList";
import { openPattern } from "../patterns/links";
import PatternPicture from "../patterns/PatternPicture";
import { patternIcon, patternParts } from "../patterns/wording";
import { GAP } from "../Theme";
import Card from "../ui/Card";
import Heading from "../ui/Heading";
import Icon from "../ui/Icon";
import { namedByText } from "../ui/platform";
import Text from "../ui/Text";

const toFact = (pattern) => ({
  icon: patternIcon(pattern),
  tone: KINDS[pattern.kind].warns ? "amber" : "green",
  parts: patternParts(pattern),
  open: () => openPattern(pattern),
});

const Lead = ({ pattern }) => {
  const sentence = plainText(patternParts(pattern));
  return (
    <Card {...namedByText(sentence)} onPress={() => openPattern(pattern)}>
      <View style={styles.line}>
        <Text weight="semibold" style={styles.sentence}>
          {sentence}
        </Text>
        <Icon name="chevron-forward" size={18} />
      </View>
      <PatternPicture pattern={pattern} />
    </Card>
  );
};

/** Every pattern that holds. One leads, with its picture: the time of day, or else the strongest. */
const PatternList = ({ patterns }) => {
  const [lead, ...rest] = partition(patterns, { kind: "when" }).flat();
  return (
    <View testID="patterns" style={styles.list}>
      <Heading
        variant="small"
        weight="semibold"
        tone="muted"
        style={styles.title}
      >
        {t("patterns.title")}
      </Heading>
      <Lead pattern={lead} />
      {rest.length > 0 && (
        <Card style={styles.facts}>
          <FactList facts={rest.map(toFact)} />
        </Card>
      )}
      {patterns.some(({ isPoolFull }) => isPoolFull) && (
        <Text variant="caption" tone="muted" style={styles.note}>
          {t("patterns.latest.all", { size: POOL_SIZE })}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  list: { gap: 8 },
  title: { paddingHorizontal: 4, paddingTop: 4 },
  facts: { gap: 0, paddingVertical: 4 },
  note: { paddingHorizontal: 4 },
  line: { flexDirection: "row", alignItems: "center", gap: GAP },
  sentence: { flex: 1 },
});

export default PatternList;
