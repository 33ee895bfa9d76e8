import { StyleSheet } from "react-native";
import { joinFacts, unpricedNote } from "../../services/wording/format";
import { t } from "../../utils/i18n";
import TotalFigure from "../item/TotalFigure";
import useOverview from "../store/useOverview";
import Card from "../ui/Card";
import Text from "../ui/Text";
import useCountUp from "../ui/useCountUp";
import BoughtLaterLine from "./BoughtLaterLine";
import GoalProgress from "./GoalProgress";

const CountingFigure = ({ total, gainMinor, testID }) => (
  <TotalFigure
    testID={testID}
    total={total}
    shownMinor={useCountUp(total.minor - gainMinor, total.minor)}
  />
);

/**
 * Money kept, the part of it that was bought later, and the goal. `detail` replaces the line under
 * the figure. With `gain`, a skip's `{ keptMinor, goalMinor }`, both move up by it.
 */
const MoneyKept = ({ testID = "money-kept", detail, gain }) => {
  const kept = useOverview("kept");
  const goal = useOverview("goal");
  const line =
    detail ??
    joinFacts([
      !gain && t("kept.keptFrom", { count: kept.count }),
      unpricedNote(kept),
    ]);

  return (
    <Card style={styles.card}>
      <Text variant="small" tone="muted">
        {t("kept.moneyKept")}
      </Text>
      <CountingFigure
        testID={testID}
        total={kept}
        gainMinor={gain?.keptMinor ?? 0}
      />
      {line !== "" && (
        <Text variant="small" tone="muted">
          {line}
        </Text>
      )}
      <BoughtLaterLine />
      {goal && <GoalProgress goal={goal} gainMinor={gain?.goalMinor} />}
    </Card>
  );
};

const styles = StyleSheet.create({ card: { gap: 0 } });

export default MoneyKept;
