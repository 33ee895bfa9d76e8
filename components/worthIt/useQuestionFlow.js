import { useEffect, useRef, useState } from "react";
import { QUESTIONS, scoreAnswers } from "../../rules/worthIt";
import { saveAnswers } from "../../services/commands/answers";
import { feel } from "../../services/device/haptics";
import { attempt } from "../store/notices";

export const RESULT = QUESTIONS.length;
// Long enough to see the answer marked before the next question.
const PAUSE_MS = 160;

/** Steps through the questions. Nothing is written until all four have answers. */
const useQuestionFlow = (item) => {
  const [isFirstTake] = useState(item.answers === null);
  const [answers, setAnswers] = useState({});
  const [step, setStep] = useState(0);
  const [isCorrecting, setCorrecting] = useState(false);
  const [isLeaving, setLeaving] = useState(false);
  const timer = useRef(null);
  useEffect(() => () => clearTimeout(timer.current), []);

  const goTo = (next) => {
    clearTimeout(timer.current);
    setStep(next);
    setLeaving(false);
    if (next === RESULT) setCorrecting(false);
  };

  const answer = async (value) => {
    const next = { ...answers, [QUESTIONS[step].key]: value };
    feel("answer");
    setAnswers(next);
    setLeaving(true);
    const isComplete = scoreAnswers(next) !== null;
    if (
      isComplete &&
      !(await attempt(saveAnswers(item.id, next, { isFirstTake })))
    ) {
      setLeaving(false);
      return;
    }
    timer.current = setTimeout(
      () => goTo(isCorrecting ? RESULT : step + 1),
      PAUSE_MS,
    );
  };

  const correct = (index) => {
    setCorrecting(true);
    goTo(index);
  };

  const previous = isCorrecting ? RESULT : step - 1;
  return {
    step,
    answers,
    isLeaving,
    answer,
    correct,
    /** Null on the first question, where Back leaves the screen. */
    stepBack: previous < 0 ? null : () => goTo(previous),
  };
};

export default useQuestionFlow;
