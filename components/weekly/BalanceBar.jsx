import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { briefMoney } from "../../services/wording/format";
import { t } from "../../utils/i18n";
import Choices from "../ui/Choices";
import Text from "../ui/Text";

const HEIGHT = 12;

/** Kept against spent. A bar has one scale, so with several currencies the user picks one. */
const BalanceBar = ({ balances }) => {
  const { colors } = useTheme();
  const [chosen, setChosen] = useState(null);
  const { currency, kept, spent } =
    balances.find((balance) => balance.currency === chosen) ?? balances[0];
  const label = t("weekly.balance", {
    kept: briefMoney(kept, currency),
    spent: briefMoney(spent, currency),
  });
  const part = (minor, backgroundColor) =>
    minor > 0 && (
      <View
        style={[
          styles.part,
          { flexGrow: (100 * minor) / (kept + spent), backgroundColor },
        ]}
      />
    );

  return (
    <View style={styles.balance}>
      <View accessible role="img" aria-label={label} style={styles.bar}>
        {part(kept, colors.accent)}
        {part(spent, colors.muted)}
      </View>
      {balances.length > 1 && (
        <>
          <Text aria-hidden variant="small" tone="muted">
            {label}
          </Text>
          <Choices
            hideLabel
            label={t("weekly.currency")}
            options={balances.map((balance) => ({
              value: balance.currency,
              label: balance.currency,
            }))}
            value={currency}
            onChange={setChosen}
          />
        </>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  balance: { gap: 4 },
  bar: { flexDirection: "row", gap: 3 },
  part: {
    height: HEIGHT,
    minWidth: HEIGHT,
    flexBasis: 0,
    borderRadius: HEIGHT / 2,
  },
});

export default BalanceBar;
