import { useState } from "react";
import { StyleSheet } from "react-native";
import { t } from "../../utils/i18n";
import LinkField from "../form/LinkField";
import ListField from "../form/ListField";
import PhotoField from "../form/PhotoField";
import PriceChoices from "../form/PriceChoices";
import ProWaitsOffer from "../form/ProWaitsOffer";
import ReadStatus from "../form/ReadStatus";
import WaitHint from "../form/WaitHint";
import PriceField from "../inputs/PriceField";
import WaitField from "../inputs/WaitField";
import { GAP, GUTTER } from "../Theme";
import Button from "../ui/Button";
import FormField from "../ui/FormField";
import Note from "../ui/Note";
import ShareCard from "./ShareCard";

const FIELDS = ["link", "title", "price"];

/** The fields on show. One opens when it is wrong, or missing once the page has answered, and stays. */
const useOpenFields = ({ form: { values, errors, touched }, status }) => {
  const [open, setOpen] = useState({});
  const show = (...names) =>
    setOpen({
      ...open,
      ...Object.fromEntries(names.map((one) => [one, true])),
    });
  const needed = FIELDS.filter(
    (field) =>
      !open[field] &&
      ((touched[field] && errors[field]) ||
        (field !== "link" && !values[field] && status !== "reading")),
  );
  if (needed.length > 0) show(...needed);
  return [open, show];
};

/** The card to check and the wait, with the rest under "More details". `children` follow the wait. */
const ShareFields = ({ editor, badPrice, children }) => {
  const { cursorProps } = editor;
  const [open, show] = useOpenFields(editor);
  return (
    <>
      <ShareCard
        editor={editor}
        open={open}
        onEdit={() => show("title", "price")}
      />
      {open.link && <LinkField editor={editor} />}
      <ReadStatus editor={editor} />
      {open.title && (
        <FormField
          name="title"
          label={t("form.name")}
          {...cursorProps("title")}
        />
      )}
      {open.price && (
        <PriceField
          placeholder={t("form.optional")}
          {...cursorProps("price")}
        />
      )}
      {badPrice && !editor.form.values.price && (
        <Note>{t("share.badPrice")}</Note>
      )}
      <PriceChoices editor={editor} />
      {open.more && <ListField />}
      <WaitField withShort compact={!open.more} />
      <WaitHint editor={editor} />
      {children}
      {open.more ? (
        <>
          <PhotoField editor={editor} hidePhoto />
          <ProWaitsOffer />
        </>
      ) : (
        <Button
          kind="text"
          label={t("share.more")}
          onPress={() => show(...FIELDS, "more")}
          style={styles.more}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  more: { alignSelf: "flex-start", marginLeft: -GUTTER, marginTop: -GAP },
});

export default ShareFields;
