import { FormikProvider } from "formik";
import { t } from "../../utils/i18n";
import CategoryField from "../inputs/CategoryField";
import PriceField from "../inputs/PriceField";
import WaitField from "../inputs/WaitField";
import LeaveGuard from "../shell/LeaveGuard";
import Screen from "../shell/Screen";
import Button from "../ui/Button";
import FormField from "../ui/FormField";
import Later from "../ui/Later";
import useIsCramped from "../ui/useIsCramped";
import useIsKeyboardOpen from "../ui/useIsKeyboardOpen";
import LinkField from "./LinkField";
import ListField from "./ListField";
import PhotoField from "./PhotoField";
import PriceChoices from "./PriceChoices";
import ProWaitsOffer from "./ProWaitsOffer";
import ReadStatus from "./ReadStatus";
import SaveNote from "./SaveNote";
import WaitHint from "./WaitHint";

/**
 * The full-screen form of an `editor` (see `useItemForm`). A decided item shows only what can still
 * be corrected. `children` go above the fields.
 */
const ItemForm = ({ title, editor, onSave, children }) => {
  const { form, item, scrollRef, cursorProps } = editor;
  const isOpen = !item.decidedAt;
  const isKeyboardOpen = useIsKeyboardOpen();
  const isCramped = useIsCramped();
  const isTight = isCramped || isKeyboardOpen;
  const hint = isOpen && (
    <Later>
      <WaitHint editor={editor} />
    </Later>
  );

  return (
    <FormikProvider value={form}>
      <Screen
        title={title}
        leave="close"
        scrollRef={scrollRef}
        footer={
          <>
            {!isTight && hint}
            <SaveNote
              editor={editor}
              warningsOnly={isCramped && isKeyboardOpen}
            />
            <Button
              label={t("common.save")}
              locked={form.isSubmitting}
              onPress={onSave}
            />
          </>
        }
      >
        {children}
        {isOpen && <LinkField editor={editor} />}
        <ReadStatus editor={editor} />
        <FormField
          name="title"
          label={t("form.name")}
          {...cursorProps("title")}
        />
        <PriceField
          placeholder={t("form.optional")}
          {...cursorProps("price")}
        />
        <PriceChoices editor={editor} />
        {isTight && hint}
        <Later>
          {isOpen && <ListField />}
          {isOpen && <WaitField withShort />}
          <CategoryField />
          {isOpen && <PhotoField editor={editor} />}
          {isOpen && <ProWaitsOffer />}
        </Later>
        <LeaveGuard />
      </Screen>
    </FormikProvider>
  );
};

export default ItemForm;
