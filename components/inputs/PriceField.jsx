import { useField } from "formik";
import { useState } from "react";
import { t } from "../../utils/i18n";
import Button from "../ui/Button";
import FormField from "../ui/FormField";
import CurrencyPicker from "./CurrencyPicker";

/** The Formik values `price` and `currency`. Changing the currency leaves the figure as typed. */
const PriceField = (props) => {
  const [{ value: currency }, , { setValue }] = useField("currency");
  const [isPicking, setPicking] = useState(false);
  return (
    <>
      <FormField
        name="price"
        label={t("form.price")}
        inputMode="decimal"
        trailing={
          <Button
            kind="outline"
            icon="chevron-down"
            label={currency}
            aria-label={t("price.currencyIs", { currency })}
            onPress={() => setPicking(true)}
          />
        }
        {...props}
      />
      {isPicking && (
        <CurrencyPicker
          value={currency}
          onChange={setValue}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
};

export default PriceField;
