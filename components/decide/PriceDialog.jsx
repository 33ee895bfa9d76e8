import { Formik } from "formik";
import { priceSchema, readPrice, toPriceValues } from "../../rules/itemForm";
import { editItem } from "../../services/commands/items";
import { deviceLocale } from "../../services/locale";
import { t } from "../../utils/i18n";
import PriceField from "../form/PriceField";
import { failureMessage } from "../store/notices";
import ConfirmDialog from "../ui/ConfirmDialog";

const PriceDialog = ({ item, onClose }) => {
  const locale = deviceLocale();
  const save = (values, { setFieldError }) =>
    editItem(item.id, readPrice(values, locale)).then(onClose, (error) =>
      setFieldError("price", failureMessage(error)),
    );
  return (
    <Formik
      initialValues={toPriceValues(item, locale)}
      validationSchema={priceSchema(locale)}
      onSubmit={save}
    >
      {({ submitForm }) => (
        <ConfirmDialog
          title={t("decide.priceTitle")}
          confirmLabel={t("common.save")}
          onConfirm={submitForm}
          onDismiss={onClose}
        >
          <PriceField autoFocus onSubmitEditing={submitForm} />
        </ConfirmDialog>
      )}
    </Formik>
  );
};

export default PriceDialog;
