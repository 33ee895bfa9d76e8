import { randomUUID } from "expo-crypto";
import { router } from "expo-router";
import { useRef, useState } from "react";
import { otherCategory } from "../../rules/categories";
import { toItemFields } from "../../rules/forms/item";
import { stashItem } from "../../services/commands/items";
import { read } from "../../services/db/connection";
import { deviceLocale } from "../../services/device/locale";
import { findByLink } from "../../services/queries/items";
import { t } from "../../utils/i18n";
import { openPaywall } from "../shell/routes";
import { attempt } from "../store/notices";
import useOverview from "../store/useOverview";
import DuplicateDialog from "./DuplicateDialog";
import ItemForm from "./ItemForm";

const useBlankItem = () => {
  const { currency, defaultCooldownMinutes } = useOverview("settings");
  return {
    title: "",
    priceMinor: null,
    currency,
    imageUri: null,
    sourceUrl: null,
    categoryId: otherCategory(useOverview("categories")).id,
    listId: useOverview("lists").find(({ isDefault }) => isDefault).id,
    cooldownMinutes: defaultCooldownMinutes,
  };
};

/** `share` is what `readShare` gave. `onDraft` replaces the usual answer to a full stash. */
const AddItem = ({ draftId, share, onDraft, children }) => {
  const blank = useBlankItem();
  const drafts = useOverview("drafts");
  const [item] = useState(
    () =>
      drafts.find(({ id }) => id === draftId) ?? {
        ...blank,
        ...share?.fields,
        id: randomUUID(),
      },
  );
  const [twin, setTwin] = useState(null);
  const form = useRef(null);
  const acceptedLink = useRef(null);

  const stash = async (values, { resetForm }) => {
    const fields = { ...toItemFields(values, deviceLocale()), id: item.id };
    const url = fields.sourceUrl;
    if (url && url !== acceptedLink.current) {
      const found = await read((db) => findByLink(db, { url }));
      if (found) return setTwin({ ...found, url });
    }
    const outcome = await stashItem(fields);
    // Stashed or kept as a draft, nothing in the form is unsaved now.
    resetForm({ values, isSubmitting: true });
    if (outcome === "stashed") {
      router.replace({
        pathname: "/screens/WorthIt",
        // A share may have opened over another form, so its questions lead back there.
        params: { id: item.id, ...(!share && { justSaved: "1" }) },
      });
    } else if (onDraft) onDraft();
    else openPaywall("limit");
    return outcome;
  };

  const saveAnyway = () => {
    acceptedLink.current = twin.url;
    setTwin(null);
    form.current.submitForm();
  };

  return (
    <ItemForm
      title={t("form.addTitle")}
      item={item}
      share={share}
      formRef={form}
      onSubmit={(...args) => attempt(stash(...args))}
    >
      {children}
      {twin && (
        <DuplicateDialog
          twin={twin}
          onConfirm={saveAnyway}
          onDismiss={() => setTwin(null)}
        />
      )}
    </ItemForm>
  );
};

export default AddItem;
