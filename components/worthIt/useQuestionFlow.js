import { useRef, useState } from "react";
import { QUESTIONS, scoreAnswers } from "../../rules/worthIt";
import { saveAnswers } from "../../services/commands/answers";
import { feel } from "../../services/device/haptics";
import { attempt } from "../store/notices";

export const RESULT = QUESTIONS.length;

const stepOf = (question) => QUESTIONS.findIndex(({ key }) => key === question);

/**
 * Steps through the questions. Nothing is written until all four have answers. With `change`, a
 * question's key, it asks that one of a scored item and then calls `onChanged`.
 */
const useQuestionFlow = (item, change, onChanged) => {
  const [isFirstTake] = useState(item.answers === null);
  const isAlone = !isFirstTake && stepOf(change) >= 0;
  const [answers, setAnswers] = useState(isAlone ? item.answers : {});
  const [{ step, isCorrecting }, goTo] = useState({
    step: isAlone ? stepOf(change) : 0,
  });
  const isSaving = useRef(false);

  const save = async (next) => {
    isSaving.current = true;
    const saved = await attempt(saveAnswers(item.id, next, { isFirstTake }));
    isSaving.current = false;
    return saved;
  };

  // The next question comes at once. A pause to show the mark would swallow a quick next tap.
  const answer = async (value) => {
    if (isSaving.current) return;
    const next = { ...answers, [QUESTIONS[step].key]: value };
    feel("answer");
    setAnswers(next);
    if (scoreAnswers(next) !== null && !(await save(next))) return;
    if (isAlone) onChanged();
    else goTo({ step: isCorrecting ? RESULT : step + 1 });
  };

  const correct = (question) => {
    setAnswers(item.answers);
    goTo({ step: stepOf(question), isCorrecting: true });
  };

  const previous = isCorrecting ? RESULT : step - 1;
  return {
    step,
    answers,
    answer,
    correct,
    /** Null where Back leaves the screen. */
    stepBack: isAlone || previous < 0 ? null : () => goTo({ step: previous }),
  };
};

export default useQuestionFlow;
