import { Formik } from "formik";
import { useMemo, useRef, useState } from "react";
import { itemSchema, toFormValues } from "../../rules/itemForm";
import { deviceLocale } from "../../services/locale";
import { t } from "../../utils/i18n";
import Screen from "../shell/Screen";
import Button from "../ui/Button";
import ItemFields from "./ItemFields";
import LeaveGuard from "./LeaveGuard";

/** The form screen for a new item, a draft or a stashed one. `children` go above the fields. */
const ItemForm = ({ title, item, formRef, onSubmit, children }) => {
  const locale = deviceLocale();
  const [initialValues] = useState(() => toFormValues(item, locale));
  const schema = useMemo(() => itemSchema(locale), [locale]);
  const scroller = useRef(null);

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
      validationSchema={schema}
      onSubmit={onSubmit}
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
          <ItemFields item={item} />
          <LeaveGuard />
        </Screen>
      )}
    </Formik>
  );
};

export default ItemForm;
