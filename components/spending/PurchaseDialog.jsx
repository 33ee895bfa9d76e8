import { randomUUID } from "expo-crypto";
import { useState } from "react";
import {
  purchaseSchema,
  readAmount,
  toAmountValues,
} from "../../rules/forms/spending";
import { saveOutsidePurchase } from "../../services/commands/spending";
import { deviceLocale } from "../../services/device/locale";
import { t } from "../../utils/i18n";
import { tidyLine } from "../../utils/text";
import CategoryField from "../inputs/CategoryField";
import FormDialog from "../inputs/FormDialog";
import PriceField from "../inputs/PriceField";
import useOverview from "../store/useOverview";
import FormField from "../ui/FormField";
import DateField from "./DateField";

/** Changes an outside purchase, or logs one when it has no id. */
const PurchaseDialog = ({ purchase, onSaved, onDismiss }) => {
  const locale = deviceLocale();
  const today = useOverview("today");
  const [id] = useState(() => purchase.id ?? randomUUID());

  const save = async (values) => {
    const { title, categoryId, date } = values;
    await saveOutsidePurchase({
      id,
      title: tidyLine(title),
      categoryId,
      date,
      ...readAmount(values, locale),
    });
    onSaved(values);
  };

  return (
    <FormDialog
      title={t(purchase.id ? "spending.outside.edit" : "spending.outside.add")}
      initialValues={{ ...purchase, ...toAmountValues(purchase, locale) }}
      schema={purchaseSchema(locale, today, purchase.date)}
      onSave={save}
      onDismiss={onDismiss}
    >
      <FormField name="title" label={t("form.name")} />
      <PriceField label={t("spending.amount")} />
      <DateField latest={today} />
      <CategoryField />
    </FormDialog>
  );
};

export default PurchaseDialog;
