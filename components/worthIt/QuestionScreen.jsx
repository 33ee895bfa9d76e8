import { QUESTIONS } from "../../rules/worthIt";
import { readQuestionHelp } from "../../services/queries/record";
import { joinFacts, priceLabel } from "../../services/wording/format";
import { monthOf } from "../../utils/dates";
import { t } from "../../utils/i18n";
import ItemLine from "../item/ItemLine";
import useQuestionWords from "../item/useQuestionWords";
import { untilDue } from "../item/when";
import Screen from "../shell/Screen";
import { showNotice } from "../store/notices";
import useOverview from "../store/useOverview";
import useQuery from "../store/useQuery";
import Bar from "../ui/Bar";
import Button from "../ui/Button";
import Note from "../ui/Note";
import BudgetLeft from "./BudgetLeft";
import QuestionStep from "./QuestionStep";
import RecentBuys from "./RecentBuys";

/** The question that `flow` is on. */
const QuestionScreen = ({ item, flow, onLeave }) => {
  const today = useOverview("today");
  const help = useQuery(readQuestionHelp, {
    categoryId: item.categoryId,
    currency: item.currency,
    budgetMonth: useOverview("pro") ? monthOf(today) : null,
  });
  const words = useQuestionWords(item);
  const question = QUESTIONS[flow.step];
  // Shows that each tap was taken, and as what.
  const soFar = joinFacts(
    QUESTIONS.slice(0, flow.step).map(({ key }) =>
      words(key, `chip.${flow.answers[key]}`),
    ),
  );

  const leaveUnanswered = () => {
    if (item.state === "waiting")
      showNotice(untilDue("item.parked", item, today));
    onLeave();
  };

  return (
    <Screen
      key={question.key}
      title={t("worthIt.title")}
      right={t("common.position", {
        position: flow.step + 1,
        total: QUESTIONS.length,
      })}
      onLeave={flow.stepBack ?? leaveUnanswered}
      footer={
        <Button
          kind="text"
          label={t("common.notNow")}
          onPress={leaveUnanswered}
        />
      }
    >
      <Bar tone="ink" share={(flow.step + 1) / QUESTIONS.length} />
      <ItemLine item={item} detail={priceLabel(item)} />
      <QuestionStep
        item={item}
        question={question}
        answer={flow.answers[question.key]}
        onAnswer={flow.answer}
      >
        {question.key === "affordable" && help?.budget && (
          <BudgetLeft budget={help.budget} today={today} />
        )}
      </QuestionStep>
      {soFar && <Note icon="checkmark">{soFar}</Note>}
      {question.key === "ownAlternative" && help?.recentBuys.length > 0 && (
        <RecentBuys buys={help.recentBuys} categoryId={item.categoryId} />
      )}
    </Screen>
  );
};

export default QuestionScreen;
