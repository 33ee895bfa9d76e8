import { StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";
import {
  joinFacts,
  money,
  otherAmounts,
  unpricedNote,
} from "../../services/wording/format";
import { t } from "../../utils/i18n";
import MoneyKept from "../kept/MoneyKept";
import { GAP } from "../Theme";
import Inline from "../ui/Inline";
import Text from "../ui/Text";

const KeptTotals = ({ keptThisMonth }) => {
  const { colors } = useTheme();
  return (
    <MoneyKept testID="kept-all-time">
      <Inline spread style={[styles.month, { borderColor: colors.track }]}>
        <Text variant="small" tone="muted">
          {joinFacts([t("progress.thisMonth"), unpricedNote(keptThisMonth)])}
        </Text>
        <Inline testID="kept-this-month" style={styles.amounts}>
          <Text variant="title" amount>
            {money(keptThisMonth.minor, keptThisMonth.currency)}
          </Text>
          {keptThisMonth.others.length > 0 && (
            <Text variant="small" tone="muted" amount>
              {otherAmounts(keptThisMonth)}
            </Text>
          )}
        </Inline>
      </Inline>
    </MoneyKept>
  );
};

const styles = StyleSheet.create({
  month: { marginTop: GAP, paddingTop: GAP, borderTopWidth: 1 },
  amounts: { alignItems: "baseline", maxWidth: "100%" },
});

export default KeptTotals;
