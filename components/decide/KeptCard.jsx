import { StyleSheet } from "react-native";
import { hasAmount } from "../../rules/weekly";
import { allAmounts } from "../../services/wording/format";
import { mondayOf } from "../../utils/dates";
import { t } from "../../utils/i18n";
import TotalFigure from "../item/TotalFigure";
import useOverview from "../store/useOverview";
import Card from "../ui/Card";
import Text from "../ui/Text";
import useCountUp from "../ui/useCountUp";

/** Money kept, counting up by the skipped item's price when `isFresh`. */
const KeptCard = ({ item, keptInWeek, isFresh }) => {
  const kept = useOverview("kept");
  const isThisWeek =
    mondayOf(useOverview("today")) === mondayOf(item.decidedOn);
  const gain =
    isFresh && item.currency === kept.currency ? (item.priceMinor ?? 0) : 0;
  const shownMinor = useCountUp(kept.minor - gain, kept.minor);
  const hasWeekLine =
    isThisWeek &&
    allAmounts(keptInWeek) !== allAmounts(kept) &&
    hasAmount(keptInWeek);

  return (
    <Card
      accessible
      role="group"
      aria-label={`${t("kept.moneyKept")} ${allAmounts(kept)}`}
      style={styles.card}
    >
      <Text variant="small" tone="muted">
        {t("kept.moneyKept")}
      </Text>
      <TotalFigure
        center
        testID="money-kept"
        total={kept}
        shownMinor={shownMinor}
      />
      {hasWeekLine && (
        <Text variant="small" tone="muted" center>
          {t("decide.keptThisWeek", { amount: allAmounts(keptInWeek) })}
        </Text>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({ card: { alignItems: "center", gap: 0 } });

export default KeptCard;
