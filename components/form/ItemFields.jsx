import { useFormikContext } from "formik";
import { useEffect } from "react";
import { releasePhoto } from "../../services/photos";
import { t } from "../../utils/i18n";
import Photo from "../item/Photo";
import { TOUCH } from "../Theme";
import FormField from "../ui/FormField";
import CategoryField from "../inputs/CategoryField";
import CooldownFields from "./CooldownFields";
import LinkField from "./LinkField";
import PhotoField from "./PhotoField";
import PriceField from "../inputs/PriceField";

/** A decided item shows only what can still be corrected. `compact` shrinks the photo to a thumbnail. */
const ItemFields = ({ item, autofill, compact }) => {
  const { values } = useFormikContext();
  const { imageUri } = values;
  // A photo that leaves the form is deleted, unless an item or a draft has it by then.
  useEffect(() => () => void (imageUri && releasePhoto(imageUri)), [imageUri]);

  const isOpen = !item.decidedAt;
  return (
    <>
      {isOpen && <LinkField autofill={autofill} />}
      <FormField
        name="title"
        label={t("form.name")}
        trailing={compact && <Photo item={values} size={TOUCH} />}
      />
      <PriceField placeholder={t("form.optional")} />
      {isOpen && !compact && <PhotoField />}
      <CategoryField />
      {isOpen && <CooldownFields stashedAt={item.stashedAt} />}
    </>
  );
};

export default ItemFields;
