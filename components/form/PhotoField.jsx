import { useState } from "react";
import { addChosenPhoto } from "../../services/commands/autofill";
import { pickPhoto, releasePhoto } from "../../services/photos";
import { t } from "../../utils/i18n";
import Photo from "../item/Photo";
import { attempt } from "../store/notices";
import Button from "../ui/Button";
import Inline from "../ui/Inline";
import Note from "../ui/Note";

/** A photo from the user's library. One that is still loading at Save follows the item. */
const PhotoField = ({ editor: { form, deliver }, hidePhoto }) => {
  const [isLoading, setLoading] = useState(false);
  const { imageUri } = form.values;
  const show = (name) => {
    form.setFieldValue("imageUri", name, false);
    return true;
  };

  const choose = async () => {
    setLoading(true);
    const name = (await attempt(pickPhoto(), t("form.photoFailed")))?.value;
    setLoading(false);
    if (!name) return;
    const isShown = await deliver({
      toRecord: (saved) => attempt(addChosenPhoto(saved, name)),
      toForm: () => show(name),
    });
    if (!isShown) await releasePhoto(name);
  };

  return (
    <Inline>
      {!hidePhoto && <Photo item={form.values} size={56} />}
      <Button
        kind="text"
        label={t(imageUri ? "form.changePhoto" : "form.choosePhoto")}
        onPress={choose}
      />
      {isLoading && (
        <Note role="status" icon="hourglass-outline">
          {t("form.photoLoading")}
        </Note>
      )}
      {imageUri && !isLoading && (
        <Button
          kind="text"
          label={t("form.removePhoto")}
          onPress={() => show(null)}
        />
      )}
    </Inline>
  );
};

export default PhotoField;
