import { StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";
import { readPrice } from "../../rules/forms/price";
import { readWait, suggestWait } from "../../rules/forms/wait";
import { strongestFor } from "../../rules/patterns";
import { deviceLocale } from "../../services/device/locale";
import { readWarnings } from "../../services/queries/patterns";
import { waitLength } from "../../services/wording/format";
import { localMinute } from "../../utils/dates";
import { t } from "../../utils/i18n";
import { toWebLink } from "../../utils/links";
import patternFact from "../patterns/patternFact";
import useNow from "../store/useNow";
import useQuery from "../store/useQuery";
import { GAP, RADIUS } from "../Theme";
import Icon from "../ui/Icon";
import { asCaption } from "../ui/platform";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";

/** A longer wait that the price or the user's own record suggests. Only a tap takes it. */
const WaitHint = ({ editor: { form, item } }) => {
  const { colors } = useTheme();
  const { values } = form;
  const now = useNow();
  const price = readPrice(values, deviceLocale());
  const pattern = strongestFor(useQuery(readWarnings) ?? [], {
    ...price,
    categoryId: values.categoryId,
    sourceUrl: toWebLink(values.link),
    stashedMinute: item.stashedMinute ?? localMinute(now),
  });
  const minutes = suggestWait(
    { ...price, cooldownMinutes: readWait(values) },
    pattern,
  );
  if (!minutes || item.state === "ready") return null;

  const reason = pattern ? patternFact(pattern).text : t("form.biggerBuys");
  const label = t("form.takeWait", { wait: waitLength(minutes) });
  return (
    <Touchable
      label={label}
      caption={reason}
      onPress={() => form.setFieldValue("wait", minutes)}
      style={[styles.hint, { backgroundColor: colors.greenTint }]}
    >
      <Icon name="bulb-outline" size={20} tone="green" />
      <Text variant="small" style={styles.reason} {...asCaption}>
        {reason}
      </Text>
      <Text variant="small" weight="semibold" tone="green">
        {label}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  hint: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    columnGap: 8,
    borderRadius: RADIUS.button,
    paddingHorizontal: GAP,
    paddingVertical: 6,
  },
  reason: { flexGrow: 1, flexBasis: 160 },
});

export default WaitHint;
