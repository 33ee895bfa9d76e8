import { Field } from "formik";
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

/** `budget` is the one that applies in `month`, or null. */
const BudgetDialog = ({ month, budget, onDismiss }) => {
  const locale = deviceLocale();
  const { currency } = useOverview("settings");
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
      initialValues={{
        monthKey: budget?.monthKey ?? DEFAULT_BUDGET,
        ...toAmountValues(budget ?? { currency }, locale),
      }}
      schema={amountSchema(locale)}
      onSave={(values) =>
        setBudget(month, {
          monthKey: values.monthKey,
          ...readAmount(values, locale),
        })
      }
      removal={
        budget && {
          label: t("spending.budget.remove"),
          onPress: () => removeBudget(budget.monthKey),
        }
      }
      onDismiss={onDismiss}
    >
      <PriceField label={t("spending.amount")} />
      <Field name="monthKey">
        {({ field, form }) => (
          <Choices
            label={t("spending.budget.appliesTo")}
            options={scopes}
            value={field.value}
            onChange={(monthKey) => form.setFieldValue("monthKey", monthKey)}
          />
        )}
      </Field>
    </FormDialog>
  );
};

export default BudgetDialog;
