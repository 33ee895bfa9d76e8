import { t } from "../../utils/i18n";
import FormField from "../ui/FormField";
import CategoryField from "./CategoryField";
import CooldownFields from "./CooldownFields";
import PhotoField from "./PhotoField";
import PriceField from "./PriceField";

/** A decided item shows only what can still be corrected. */
const ItemFields = ({ item }) => {
  const isOpen = !item.decidedAt;
  return (
    <>
      {isOpen && (
        <FormField
          name="link"
          label={t("form.link")}
          placeholder={t("form.optional")}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      <FormField name="title" label={t("form.name")} />
      <PriceField placeholder={t("form.optional")} />
      {isOpen && <PhotoField />}
      <CategoryField />
      {isOpen && <CooldownFields stashedAt={item.stashedAt} />}
    </>
  );
};

export default ItemFields;
