import { act } from "@testing-library/react-native";
import { BUILT_IN_CATEGORIES } from "../../rules/categories";
import { saveAnswers } from "../../services/commands/answers";
import { ALL_ANSWERS } from "../support/answers";
import { choose, launch, screen, see, seeNo, settle } from "../support/app";
import { seed } from "../support/data";

const RARELY = {
  clothing: "You said you would rarely wear it",
  food: "You said you rarely order it",
};

const doubtIn = (answers, key) => {
  if (!answers.affordable) return "You said you can't afford it right now";
  if (answers.ownAlternative) {
    return key === "food"
      ? "You said there is food at home"
      : "You said you have something that does the job";
  }
  if (answers.usage === "rarely")
    return RARELY[key] ?? "You said you would rarely use it";
  return !answers.fullPriceStillWant && "You said you only want it on sale";
};

test.each(Object.entries(BUILT_IN_CATEGORIES))(
  "in %s, all 32 sets lead with their strongest doubt, and no line praises an item that has one",
  async (key, category) => {
    // A spotless record in every band, which would otherwise be told.
    const gladBuys = [25, 50, 75].flatMap((score) =>
      Array(3).fill({ state: "bought", regret: "glad", score }),
    );
    const [{ id }] = await seed({ category }, ...gladBuys);
    await launch(`/screens/WorthIt?id=${id}`);
    for (const label of ["Daily", "No", "Yes", "Yes"]) await choose(label);

    for (const answers of ALL_ANSWERS) {
      await act(() => void saveAnswers(id, answers, { isFirstTake: true }));
      await settle();
      const doubt = doubtIn(answers, key);
      expect(screen.getByTestId("worth-it-headline")).toHaveTextContent(
        doubt || "Your answers raise no doubts, and the wait still runs",
      );
      seeNo(/missing/);
      if (doubt) seeNo(/a use|glad|\bfit\b|no doubts/i);
      else if (key === "food" || key === "other") seeNo(/a use/);
      else see(/a use over a year/);
    }
  },
);
