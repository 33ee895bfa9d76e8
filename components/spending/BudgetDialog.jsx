import { useState } from "react";
import { DEFAULT_BUDGET } from "../../rules/budget";
import {
  amountSchema,
  readAmount,
  toAmountValues,
} from "../../rules/forms/spending";
import { removeBudget, setBudget } from "../../services/commands/spending";
import { monthName } from "../../services/wording/format";
import { deviceLocale } from "../../services/device/locale";
import { t } from "../../utils/i18n";
import FormDialog from "../inputs/FormDialog";
import PriceField from "../inputs/PriceField";
import useOverview from "../store/useOverview";
import Choices from "../ui/Choices";
import Note from "../ui/Note";

const consequences = (monthKey, month, taken) => {
  if (monthKey !== DEFAULT_BUDGET) return [];
  return [
    t("spending.budget.reachesPast"),
    ...(taken.includes(month)
      ? [t("spending.budget.replacesOwn", { month: monthName(month) })]
      : []),
  ];
};

/** `budget` is the one that applies in `month`, or null. `taken` lists the keys that have one. */
const BudgetDialog = ({ month, budget, taken, onDismiss }) => {
  const locale = deviceLocale();
  const { currency } = useOverview("settings");
  const [monthKey, setMonthKey] = useState(budget?.monthKey ?? DEFAULT_BUDGET);
  const scopes = [
    { value: DEFAULT_BUDGET, label: t("spending.budget.everyMonth") },
    {
      value: month,
      label: t("spending.budget.oneMonth", { month: monthName(month) }),
    },
  ];

  return (
    <FormDialog
      title={t("spending.budget.title")}
      initialValues={toAmountValues(budget ?? { currency }, locale)}
      schema={amountSchema(locale)}
      onSave={(values) =>
        setBudget(month, { monthKey, ...readAmount(values, locale) })
      }
      removal={
        taken.includes(monthKey) && {
          label: t("spending.budget.remove"),
          onPress: () => removeBudget(monthKey),
        }
      }
      onDismiss={onDismiss}
    >
      <PriceField label={t("spending.amount")} />
      <Choices
        label={t("spending.budget.appliesTo")}
        options={scopes}
        value={monthKey}
        onChange={setMonthKey}
      />
      {consequences(monthKey, month, taken).map((line) => (
        <Note key={line}>{line}</Note>
      ))}
    </FormDialog>
  );
};

export default BudgetDialog;
