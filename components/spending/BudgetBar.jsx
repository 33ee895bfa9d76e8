import { budgetLevel } from "../../rules/budget";
import { money } from "../../services/wording/format";
import { t } from "../../utils/i18n";
import LabelledBar from "../ui/LabelledBar";
import Note from "../ui/Note";

const TONES = { under: "accent", near: "amberFill", over: "redFill" };

const BudgetBar = ({ budget: { amountMinor, currency, spent } }) => {
  const level = budgetLevel(spent.minor, amountMinor);
  return (
    <>
      <LabelledBar
        testID="budget"
        label={t("spending.budget.title")}
        value={t("spending.budget.progress", {
          spent: money(spent.minor, currency),
          budget: money(amountMinor, currency),
        })}
        detail={t(`spending.budget.${level}`, {
          amount: money(Math.abs(amountMinor - spent.minor), currency),
        })}
        share={spent.minor / amountMinor}
        tone={TONES[level]}
      />
      {spent.others.length > 0 && (
        <Note>{t("spending.budget.onlyCurrency", { currency })}</Note>
      )}
    </>
  );
};

export default BudgetBar;
