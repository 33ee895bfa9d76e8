import { categoryKey } from "../../rules/categories";
import { t } from "../../utils/i18n";
import useCategory from "../store/useCategory";

/** Gives `words(question, part)`: a worth-it question's text, as it suits the item's category. */
const useQuestionWords = ({ categoryId }) => {
  const category = categoryKey(useCategory(categoryId)) ?? "general";
  return (question, part) =>
    t(`worthIt.${category}.${question}.${part}`, {
      defaults: [{ scope: `worthIt.general.${question}.${part}` }],
    });
};

export default useQuestionWords;
