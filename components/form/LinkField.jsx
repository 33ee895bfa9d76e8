import { useField } from "formik";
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
import Note from "../ui/Note";
import { announce } from "../ui/platform";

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

const LinkField = ({ autofill: { followLink, status } }) => {
  const [{ value }, , { setValue }] = useField("link");
  const isPasteOffered = useCanPaste() && !value;

  useEffect(() => {
    if (status === "failed") announce(t("form.unread"));
  }, [status]);

  const change = (text) => {
    const pasted = Math.abs(text.length - value.length) > 1;
    const link = (pasted && linkIn(text)) || text;
    setValue(link);
    followLink(link, { pasted });
  };

  const paste = async () => {
    // A browser rejects when the user refuses it the clipboard.
    const link = linkIn(await readClipboard().catch(() => ""));
    if (link) change(link);
    else showNotice(t("form.nothingToPaste"));
  };

  return (
    <>
      <FormField
        name="link"
        label={t("form.link")}
        placeholder={t("form.optional")}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={change}
        trailing={
          isPasteOffered && (
            <Button kind="outline" label={t("form.paste")} onPress={paste} />
          )
        }
      />
      {status === "reading" && (
        <Note role="status" icon="cloud-download-outline">
          {t("form.reading")}
        </Note>
      )}
      {status === "failed" && (
        <Note role="alert" tone="amber">
          {t("form.unread")}
        </Note>
      )}
    </>
  );
};

export default LinkField;
