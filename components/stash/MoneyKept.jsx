import { StyleSheet } from "react-native";
import { t } from "../../utils/i18n";
import TotalFigure from "../item/TotalFigure";
import useOverview from "../store/useOverview";
import Card from "../ui/Card";
import Text from "../ui/Text";

const MoneyKept = ({ testID = "money-kept", children }) => {
  const kept = useOverview("kept");
  const source = [
    t("stash.keptFrom", { count: kept.count }),
    kept.unpriced > 0 && t("common.unpriced", { count: kept.unpriced }),
  ];
  return (
    <Card accessible style={styles.card}>
      <Text variant="small" tone="muted">
        {t("stash.moneyKept")}
      </Text>
      <TotalFigure testID={testID} total={kept} />
      <Text variant="small" tone="muted">
        {source.filter(Boolean).join(" · ")}
      </Text>
      {children}
    </Card>
  );
};

const styles = StyleSheet.create({ card: { gap: 0 } });

export default MoneyKept;
