import { StyleSheet } from "react-native";
import { allAmounts } from "../../services/wording/format";
import { t } from "../../utils/i18n";
import { openItems } from "../patterns/links";
import useOverview from "../store/useOverview";
import Icon from "../ui/Icon";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";

/** How much of money kept was bought later. It opens those items. */
const BoughtLaterLine = () => {
  const total = useOverview("boughtLater");
  if (total.minor === 0 && total.others.length === 0) return null;
  const label = t("kept.boughtLater", { amount: allAmounts(total) });
  return (
    <Touchable
      label={label}
      onPress={() => openItems({ list: "boughtLater" })}
      style={styles.line}
    >
      <Text variant="small" style={styles.text}>
        {label}
      </Text>
      <Icon name="chevron-forward" size={18} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  // The target stays thumb-sized while the line sits close to the figure.
  line: {
    flexDirection: "row",
    alignItems: "center",
    marginTop: -8,
    marginBottom: -12,
  },
  text: { flex: 1 },
});

export default BoughtLaterLine;
