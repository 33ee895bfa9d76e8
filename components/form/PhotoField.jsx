import { useFormikContext } from "formik";
import { pickPhoto } from "../../services/photos";
import { t } from "../../utils/i18n";
import Photo from "../item/Photo";
import { attempt } from "../store/notices";
import Button from "../ui/Button";
import Inline from "../ui/Inline";

const PhotoField = () => {
  const { values, setFieldValue } = useFormikContext();
  const { imageUri } = values;

  const choose = async () => {
    const picked = await attempt(pickPhoto(), t("form.photoFailed"));
    if (picked?.value) setFieldValue("imageUri", picked.value);
  };

  return (
    <Inline>
      <Photo item={values} size={56} />
      <Button
        kind="text"
        label={t(imageUri ? "form.changePhoto" : "form.choosePhoto")}
        onPress={choose}
      />
      {imageUri && (
        <Button
          kind="text"
          label={t("form.removePhoto")}
          onPress={() => setFieldValue("imageUri", null)}
        />
      )}
    </Inline>
  );
};

export default PhotoField;
