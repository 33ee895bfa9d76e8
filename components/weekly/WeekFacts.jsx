import { StyleSheet } from "react-native";
import { briefMoney, monthName } from "../../services/wording/format";
import { mondayOf } from "../../utils/dates";
import { tParts } from "../../utils/i18n";
import FactList from "../kept/FactList";
import { openItems } from "../patterns/links";
import { openScreen } from "../shell/routes";
import useOverview from "../store/useOverview";
import Card from "../ui/Card";
import { briefAmounts } from "./story";

const goalFact = (goal) => ({
  icon: "flag-outline",
  parts: tParts(
    `weekly.goal.${goal.from === goal.to ? "steady" : "moved"}`,
    goal,
  ),
});

const leftFact = ({ readyId }, { ready, prompts }) => {
  const key = (prompts === 0 && "ready") || (ready === 0 ? "prompts" : "both");
  return {
    icon: "alarm-outline",
    parts: tParts(`weekly.left.${key}`, { ready, prompts }),
    open: () =>
      key === "ready"
        ? openScreen("Decide", { id: readyId })
        : openItems({ list: "left" }),
  };
};

const dueFact = ({ dueCount }, today) => ({
  icon: "hourglass-outline",
  parts: tParts("weekly.due", { count: dueCount }),
  open: () => openItems({ week: mondayOf(today), list: "due" }),
});

const elsewhereFact = ({ elsewhere }, week) => ({
  icon: "bag-outline",
  parts: tParts("weekly.elsewhere", {
    count: elsewhere.count,
    amount: briefAmounts(elsewhere),
  }),
  open: () => openItems({ week, list: "elsewhere" }),
});

const budgetFact = ({ month, budget }) => ({
  icon: "pie-chart-outline",
  parts: tParts("weekly.budget", {
    month: monthName(month),
    spent: briefMoney(budget.spent.minor, budget.currency),
    budget: briefMoney(budget.amountMinor, budget.currency),
  }),
});

/** The rest of the week, a line each: the goal, what is left to do and, for Pro, spending. */
const WeekFacts = ({ week, goal, next, spending }) => {
  const today = useOverview("today");
  const counts = useOverview("counts");
  const facts = [
    goal && goalFact(goal),
    next && counts.ready + counts.prompts > 0 && leftFact(next, counts),
    next?.dueCount > 0 && dueFact(next, today),
    spending?.elsewhere.count > 0 && elsewhereFact(spending, week),
    spending?.budget && budgetFact(spending),
  ].filter(Boolean);
  if (facts.length === 0) return null;
  return (
    <Card style={styles.card}>
      <FactList facts={facts.map((fact) => ({ ...fact, tone: "green" }))} />
    </Card>
  );
};

const styles = StyleSheet.create({ card: { gap: 0, paddingVertical: 4 } });

export default WeekFacts;
