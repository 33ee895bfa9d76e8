import { useState } from "react";
import {
  amountSchema,
  readAmount,
  toAmountValues,
} from "../../rules/forms/spending";
import { setPay } from "../../services/commands/goal";
import { deviceLocale } from "../../services/device/locale";
import { money } from "../../services/wording/format";
import { t } from "../../utils/i18n";
import FormDialog from "../inputs/FormDialog";
import PriceField from "../inputs/PriceField";
import useOverview from "../store/useOverview";
import Note from "../ui/Note";
import Row from "../ui/Row";

const PayRow = () => {
  const locale = deviceLocale();
  const { currency, payMinor, payCurrency } = useOverview("settings");
  const [isOpen, setOpen] = useState(false);

  return (
    <>
      <Row
        icon="time-outline"
        label={t("kept.pay.title")}
        value={payMinor && money(payMinor, payCurrency)}
        detail={t("kept.pay.hint")}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <FormDialog
          title={t("kept.pay.title")}
          initialValues={toAmountValues(
            { amountMinor: payMinor, currency: payCurrency ?? currency },
            locale,
          )}
          schema={amountSchema(locale)}
          onSave={(values) => setPay(readAmount(values, locale))}
          removal={
            payMinor && {
              label: t("kept.pay.remove"),
              onPress: () => setPay(null),
            }
          }
          onDismiss={() => setOpen(false)}
        >
          <PriceField autoFocus label={t("kept.pay.amount")} />
          <Note>{t("kept.pay.private")}</Note>
        </FormDialog>
      )}
    </>
  );
};

export default PayRow;
