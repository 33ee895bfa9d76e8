import { priceSchema, readPrice, toPriceValues } from "../../rules/forms/price";
import { editItem } from "../../services/commands/items";
import { deviceLocale } from "../../services/device/locale";
import { t } from "../../utils/i18n";
import FormDialog from "../inputs/FormDialog";
import PriceField from "../inputs/PriceField";

const PriceDialog = ({ item, onClose }) => {
  const locale = deviceLocale();
  return (
    <FormDialog
      title={t("decide.priceTitle")}
      initialValues={toPriceValues(item, locale)}
      schema={priceSchema(locale)}
      failureField="price"
      onSave={(values) => editItem(item.id, readPrice(values, locale))}
      onDismiss={onClose}
    >
      {({ submitForm }) => (
        <PriceField autoFocus onSubmitEditing={submitForm} />
      )}
    </FormDialog>
  );
};

export default PriceDialog;
