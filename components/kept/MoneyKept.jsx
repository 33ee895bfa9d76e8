import { StyleSheet } from "react-native";
import { joinFacts, unpricedNote } from "../../services/wording/format";
import { t } from "../../utils/i18n";
import TotalFigure from "../item/TotalFigure";
import useOverview from "../store/useOverview";
import Card from "../ui/Card";
import Text from "../ui/Text";

const MoneyKept = ({ testID = "money-kept", children }) => {
  const kept = useOverview("kept");
  return (
    <Card accessible style={styles.card}>
      <Text variant="small" tone="muted">
        {t("kept.moneyKept")}
      </Text>
      <TotalFigure testID={testID} total={kept} />
      <Text variant="small" tone="muted">
        {joinFacts([
          t("kept.keptFrom", { count: kept.count }),
          unpricedNote(kept),
        ])}
      </Text>
      {children}
    </Card>
  );
};

const styles = StyleSheet.create({ card: { gap: 0 } });

export default MoneyKept;
