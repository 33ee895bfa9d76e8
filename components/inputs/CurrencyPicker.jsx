import { useState } from "react";
import { FlatList } from "react-native";
import { searchCurrencies } from "../../utils/currencySearch";
import { t } from "../../utils/i18n";
import Button from "../ui/Button";
import Dialog from "../ui/Dialog";
import Field from "../ui/Field";
import Icon from "../ui/Icon";
import Row from "../ui/Row";
import Text from "../ui/Text";

/** A searchable list of currencies, open while it is rendered. */
const CurrencyPicker = ({ value, onChange, onClose }) => {
  const [search, setSearch] = useState("");
  const choose = (code) => {
    onClose();
    onChange(code);
  };
  return (
    <Dialog
      fixed
      title={t("price.currency")}
      onDismiss={onClose}
      actions={
        <Button kind="text" label={t("common.cancel")} onPress={onClose} />
      }
    >
      <Field
        hideLabel
        label={t("price.searchCurrencies")}
        placeholder={t("price.searchCurrencies")}
        autoCorrect={false}
        value={search}
        onChangeText={setSearch}
      />
      <FlatList
        role="radiogroup"
        aria-label={t("price.currency")}
        data={searchCurrencies(search, value)}
        keyExtractor={({ code }) => code}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={<Text tone="muted">{t("price.noCurrency")}</Text>}
        renderItem={({ item: { code, name } }) => (
          <Row
            role="radio"
            label={code}
            detail={name}
            aria-checked={code === value}
            trailing={code === value && <Icon name="checkmark" tone="green" />}
            onPress={() => choose(code)}
          />
        )}
      />
    </Dialog>
  );
};

export default CurrencyPicker;
