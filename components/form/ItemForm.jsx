import { Formik } from "formik";
import { useMemo, useRef, useState } from "react";
import { itemSchema, toFormValues } from "../../rules/forms/item";
import { deviceLocale } from "../../services/device/locale";
import { t } from "../../utils/i18n";
import Screen from "../shell/Screen";
import Button from "../ui/Button";
import ItemFields from "./ItemFields";
import LeaveGuard from "../shell/LeaveGuard";
import useAutofill from "./useAutofill";

/** The form screen for a new item, a `share`, a draft or a stashed one. `children` go above the fields. */
const ItemForm = ({ title, item, share, formRef, onSubmit, children }) => {
  const locale = deviceLocale();
  const [initialValues] = useState(() => toFormValues(item, locale));
  const schema = useMemo(() => itemSchema(locale), [locale]);
  const scroller = useRef(null);
  const autofill = useAutofill({ item, formRef, share });

  const save = async ({ submitForm, validateForm }) => {
    const { customDays, ...errorsAbove } = await validateForm();
    if (Object.keys(errorsAbove).length > 0)
      scroller.current.scrollTo({ y: 0 });
    else if (customDays) scroller.current.scrollToEnd();
    await submitForm();
  };

  return (
    <Formik
      innerRef={formRef}
      initialValues={initialValues}
      // What came with a share is checked at once, like something typed.
      initialTouched={share && { link: true, title: Boolean(item.title) }}
      validateOnMount={Boolean(share)}
      validationSchema={schema}
      onSubmit={(...args) => autofill.trackSave(onSubmit(...args))}
    >
      {(form) => (
        <Screen
          title={title}
          leave="close"
          scrollRef={scroller}
          footer={
            <Button
              label={t("common.save")}
              locked={form.isSubmitting}
              onPress={() => save(form)}
            />
          }
        >
          {children}
          <ItemFields
            item={item}
            autofill={autofill}
            compact={Boolean(share)}
          />
          <LeaveGuard />
        </Screen>
      )}
    </Formik>
  );
};

export default ItemForm;
