import { QUESTIONS } from "../../rules/worthIt";
import { priceLabel } from "../../services/wording/format";
import { readRecentBuys } from "../../services/queries/record";
import { t } from "../../utils/i18n";
import ItemLine from "../item/ItemLine";
import Screen from "../shell/Screen";
import useQuery from "../store/useQuery";
import Bar from "../ui/Bar";
import Button from "../ui/Button";
import useHardwareBack from "../ui/useHardwareBack";
import useTapGuard from "../ui/useTapGuard";
import QuestionStep from "./QuestionStep";
import ScoreResult from "./ScoreResult";
import useQuestionFlow, { RESULT } from "./useQuestionFlow";

const QuestionFlow = ({ item, onLeave }) => {
  const flow = useQuestionFlow(item);
  const recentBuys = useQuery(readRecentBuys, { categoryId: item.categoryId });
  // "Not now" appears where Save just was.
  const locked = useTapGuard();
  useHardwareBack(flow.stepBack);

  if (flow.step === RESULT) {
    return (
      <ScoreResult
        item={item}
        onChange={flow.correct}
        onBack={flow.stepBack}
        onDone={onLeave}
      />
    );
  }

  const question = QUESTIONS[flow.step];
  return (
    <Screen
      key={question.key}
      title={t("worthIt.title")}
      right={t("common.position", {
        position: flow.step + 1,
        total: QUESTIONS.length,
      })}
      onLeave={flow.stepBack ?? onLeave}
      footer={
        <Button
          kind="text"
          label={t("common.notNow")}
          locked={locked}
          onPress={onLeave}
        />
      }
    >
      <Bar share={(flow.step + 1) / QUESTIONS.length} />
      <ItemLine item={item} detail={priceLabel(item)} />
      <QuestionStep
        item={item}
        question={question}
        answer={flow.answers[question.key]}
        recentBuys={recentBuys}
        isLeaving={flow.isLeaving}
        onAnswer={flow.answer}
      />
    </Screen>
  );
};

export default QuestionFlow;
