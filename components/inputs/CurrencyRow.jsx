import { useState } from "react";
import { t } from "../../utils/i18n";
import CurrencyPicker from "./CurrencyPicker";
import Row from "../ui/Row";

const CurrencyRow = ({ value, detail, onChange }) => {
  const [isPicking, setPicking] = useState(false);
  return (
    <>
      <Row
        icon="cash-outline"
        label={t("price.currency")}
        value={value}
        detail={detail}
        onPress={() => setPicking(true)}
      />
      {isPicking && (
        <CurrencyPicker
          value={value}
          onChange={onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
};

export default CurrencyRow;
