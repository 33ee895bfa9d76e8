import { FormikProvider, useFormik } from "formik";
import { useState } from "react";
import { t } from "../../utils/i18n";
import { failureMessage } from "../store/notices";
import Button from "../ui/Button";
import Dialog from "../ui/Dialog";
import Note from "../ui/Note";
import { useUnloadWarning } from "../ui/useBrowserBack";
import DiscardDialog from "../ui/DiscardDialog";

/**
 * A form in a dialog, which closes once `onSave` or `removal.onPress` succeeds. A toast would be
 * behind it, so a failure shows under the field `failureField`, or else above the buttons.
 * The backdrop, Escape and Back ask before dropping changes. `children` may be a function of the form.
 */
const FormDialog = ({
  title,
  initialValues,
  schema,
  failureField,
  onSave,
  removal,
  onDismiss,
  children,
}) => {
  const [failure, setFailure] = useState(null);
  const [isAsking, setAsking] = useState(false);

  const finish = (change, { setFieldError }) =>
    change.then(onDismiss, (error) =>
      failureField
        ? setFieldError(failureField, failureMessage(error))
        : setFailure(failureMessage(error)),
    );
  const form = useFormik({
    initialValues,
    validationSchema: schema,
    // Validating on blur would wipe a failure from its field.
    validateOnBlur: false,
    onSubmit: (values, helpers) => finish(onSave(values), helpers),
  });

  useUnloadWarning(form.dirty);

  return (
    <FormikProvider value={form}>
      <Dialog
        title={title}
        actions={
          <>
            <Button
              kind="text"
              label={t("common.cancel")}
              onPress={onDismiss}
            />
            <Button
              label={t("common.save")}
              locked={form.isSubmitting}
              onPress={form.submitForm}
            />
          </>
        }
        onDismiss={form.dirty ? () => setAsking(true) : onDismiss}
      >
        {typeof children === "function" ? children(form) : children}
        {failure && (
          <Note role="alert" icon="alert-circle-outline" tone="red">
            {failure}
          </Note>
        )}
        {removal && (
          <Button
            kind="danger"
            label={removal.label}
            onPress={() => finish(removal.onPress(form.values), form)}
          />
        )}
        {isAsking && (
          <DiscardDialog
            onDiscard={onDismiss}
            onKeep={() => setAsking(false)}
          />
        )}
      </Dialog>
    </FormikProvider>
  );
};

export default FormDialog;
