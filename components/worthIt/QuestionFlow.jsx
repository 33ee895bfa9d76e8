import useArrival from "../ui/useArrival";
import useHardwareBack from "../ui/useHardwareBack";
import QuestionScreen from "./QuestionScreen";
import ScoreResult from "./ScoreResult";
import useQuestionFlow, { RESULT } from "./useQuestionFlow";

/** The four questions and their result, or with `change` that one question alone. */
const QuestionFlow = ({ item, change, onLeave }) => {
  const flow = useQuestionFlow(item, change, onLeave);
  useArrival(flow.step);
  useHardwareBack(flow.stepBack);

  return flow.step === RESULT ? (
    <ScoreResult
      item={item}
      onChange={flow.correct}
      onBack={flow.stepBack}
      onDone={onLeave}
    />
  ) : (
    <QuestionScreen item={item} flow={flow} onLeave={onLeave} />
  );
};

export default QuestionFlow;
