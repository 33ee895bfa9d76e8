import { StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";
import { allAmounts } from "../../services/format";
import { t } from "../../utils/i18n";
import MoneyKept from "../stash/MoneyKept";
import { GAP } from "../Theme";
import Inline from "../ui/Inline";
import Text from "../ui/Text";
import { joinFacts, unpricedNote } from "../weekly/wording";

const KeptTotals = ({ keptThisMonth }) => {
  const { colors } = useTheme();
  return (
    <MoneyKept testID="kept-all-time">
      <Inline spread style={[styles.month, { borderColor: colors.track }]}>
        <Text tone="muted">
          {joinFacts([t("progress.thisMonth"), unpricedNote(keptThisMonth)])}
        </Text>
        <Text testID="kept-this-month" weight="semibold" amount>
          {allAmounts(keptThisMonth)}
        </Text>
      </Inline>
    </MoneyKept>
  );
};

const styles = StyleSheet.create({
  month: { marginTop: GAP, paddingTop: GAP, borderTopWidth: 1 },
});

export default KeptTotals;
