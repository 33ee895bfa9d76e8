import { useState } from "react";
import { allAmounts } from "../../services/wording/format";
import { t } from "../../utils/i18n";
import TotalFigure from "../item/TotalFigure";
import useOverview from "../store/useOverview";
import Button from "../ui/Button";
import Card from "../ui/Card";
import Text from "../ui/Text";
import BudgetBar from "./BudgetBar";
import BudgetDialog from "./BudgetDialog";

const MonthTotals = ({
  month,
  summary: { spent, kept, budget, budgetKeys },
}) => {
  const pro = useOverview("pro");
  const [isEditing, setEditing] = useState(false);
  const unpriced = spent.unpriced + kept.unpriced;
  return (
    <Card>
      <Text variant="small" tone="muted">
        {t("spending.spent")}
      </Text>
      <TotalFigure total={spent} tone="ink" testID="month-spent" />
      <Text variant="small" weight="semibold" tone="green" amount>
        {t("spending.keptAmount", { amount: allAmounts(kept) })}
      </Text>
      {unpriced > 0 && (
        <Text variant="caption" tone="muted">
          {t("common.unpriced", { count: unpriced })}
        </Text>
      )}
      {budget && <BudgetBar budget={budget} />}
      {pro && (
        <Button
          kind="outline"
          label={t(budget ? "spending.budget.change" : "spending.budget.set")}
          onPress={() => setEditing(true)}
        />
      )}
      {isEditing && (
        <BudgetDialog
          month={month}
          budget={budget}
          taken={budgetKeys}
          onDismiss={() => setEditing(false)}
        />
      )}
    </Card>
  );
};

export default MonthTotals;
