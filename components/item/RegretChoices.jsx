import { REGRET_ANSWERS } from "../../rules/decision";
import { answerRegret } from "../../services/commands/decisions";
import { t } from "../../utils/i18n";
import { attempt } from "../store/notices";
import Choices from "../ui/Choices";

const RegretChoices = ({ item, onAnswered }) => (
  <Choices
    label={t("item.regretQuestion")}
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

export default RegretChoices;
