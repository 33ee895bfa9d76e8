import { Formik } from "formik";
import { useState } from "react";
import { t } from "../../utils/i18n";
import { failureMessage } from "../store/notices";
import Button from "../ui/Button";
import Dialog from "../ui/Dialog";
import Note from "../ui/Note";

/**
 * The frame of Spending's forms. It closes once `onSave` or `removal.onPress` succeeds, and shows
 * a failure itself, since a toast would be behind it.
 */
const AmountDialog = ({
  title,
  initialValues,
  schema,
  onSave,
  removal,
  onDismiss,
  children,
}) => {
  const [failure, setFailure] = useState(null);
  const finish = (change) =>
    change.then(onDismiss, (error) => setFailure(failureMessage(error)));

  return (
    <Formik
      initialValues={initialValues}
      validationSchema={schema}
      onSubmit={(values) => finish(onSave(values))}
    >
      {({ submitForm, isSubmitting }) => (
        <Dialog title={title} onDismiss={onDismiss}>
          {children}
          {failure && (
            <Note role="alert" icon="alert-circle-outline" tone="red">
              {failure}
            </Note>
          )}
          <Button
            label={t("common.save")}
            locked={isSubmitting}
            onPress={submitForm}
          />
          {removal && (
            <Button
              kind="danger"
              label={removal.label}
              onPress={() => finish(removal.onPress())}
            />
          )}
          <Button kind="text" label={t("common.cancel")} onPress={onDismiss} />
        </Dialog>
      )}
    </Formik>
  );
};

export default AmountDialog;
