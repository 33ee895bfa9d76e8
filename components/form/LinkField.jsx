import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { canPaste, readClipboard } from "../../services/incoming/clipboard";
import report from "../../services/device/report";
import { t } from "../../utils/i18n";
import { toWebLink } from "../../utils/links";
import { readSharedText } from "../../utils/sharedText";
import { showNotice } from "../store/notices";
import Button from "../ui/Button";
import FormField from "../ui/FormField";

const useCanPaste = () => {
  const [isOffered, setOffered] = useState(false);
  useEffect(() => {
    const check = () => canPaste().then(setOffered, report);
    check();
    const subscription = AppState.addEventListener("change", check);
    return () => subscription.remove();
  }, []);
  return isOffered;
};

/** Shops' apps copy a sentence along with the link. */
const linkIn = (text) => (toWebLink(text) ? text : readSharedText(text).url);

const PasteButton = ({ onPaste }) => {
  const paste = async () => {
    // A browser rejects when the user refuses it the clipboard.
    const link = linkIn(await readClipboard().catch(() => ""));
    if (link) onPaste(link);
    else showNotice(t("form.nothingToPaste"));
  };
  return (
    useCanPaste() && (
      <Button kind="outline" label={t("form.paste")} onPress={paste} />
    )
  );
};

const LinkField = ({ editor: { form, changeLink } }) => {
  const { link } = form.values;
  const change = (text) => {
    const pasted = Math.abs(text.length - link.length) !== 1;
    changeLink((pasted && linkIn(text)) || text, { pasted });
  };
  return (
    <FormField
      name="link"
      label={t("form.link")}
      placeholder={t("form.optional")}
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
      onChangeText={change}
      trailing={!link && <PasteButton onPaste={change} />}
    />
  );
};

export default LinkField;
