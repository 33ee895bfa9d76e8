import { formatDay, money } from "../../services/wording/format";
import { tParts } from "../../utils/i18n";
import FactList from "../kept/FactList";

/** What is left of this month's budget, from `readSpending`. */
const BudgetLeft = ({ budget, today }) => {
  const left = budget.amountMinor - budget.spent.minor;
  const fact = {
    icon: "pie-chart-outline",
    tone: left < 0 ? "amber" : "muted",
    parts: tParts(left < 0 ? "worthIt.budgetOver" : "worthIt.budgetLeft", {
      amount: money(Math.abs(left), budget.currency),
      month: formatDay(today, { month: "long" }),
    }),
  };
  return <FactList facts={[fact]} />;
};

export default BudgetLeft;
