import { string } from "yup";
import { t } from "../../utils/i18n";
import { lengthOf, tidyLine } from "../../utils/text";

/** A text field whose `check(text, values)` gives a message when it is wrong. */
export const checked = (check) =>
  string().test((text, { parent, createError }) => {
    const message = check(text ?? "", parent);
    // As a function, so that yup does not read the user's text as a template.
    return !message || createError({ message: () => message });
  });

export const nameField = (max) =>
  checked((text) => {
    const length = lengthOf(tidyLine(text));
    if (length === 0) return t("form.errors.nameMissing");
    return length > max && t("form.errors.nameTooLong", { max, length });
  });
