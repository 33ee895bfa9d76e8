import { REGRET_ANSWERS } from "../../rules/decision";
import { answerRegret } from "../../services/commands/decisions";
import { t } from "../../utils/i18n";
import { attempt } from "../store/notices";
import Choices from "../ui/Choices";
import useTapGuard from "../ui/useTapGuard";

const RegretChoices = ({ item, position, onAnswered }) => {
  // In a list, the next prompt slides under the finger.
  const locked = useTapGuard(position);
  return (
    <Choices
      label={t("item.regretQuestion")}
      locked={locked}
      options={REGRET_ANSWERS.map((value) => ({
        value,
        label: t(`item.regret.${value}`),
      }))}
      value={item.regret}
      onChange={async (regret) =>
        (await attempt(answerRegret(item.id, regret))) && onAnswered?.()
      }
    />
  );
};

export default RegretChoices;
