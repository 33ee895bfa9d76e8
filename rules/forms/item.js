import { object } from "yup";
import { t } from "../../utils/i18n";
import { MAX_LINK_LENGTH, toWebLink } from "../../utils/links";
import { tidyLine } from "../../utils/text";
import { MAX_TITLE_LENGTH } from "../item";
import { checked, nameField } from "./checks";
import { priceSchema, readPrice, toPriceValues } from "./price";
import { readWait, toWaitValues, waitSchema } from "./wait";

// The item form's rules, and the way between its typed values and an item's fields.

const linkField = checked((text) => {
  if (text.trim().length > MAX_LINK_LENGTH) return t("form.errors.linkTooLong");
  return text.trim() && !toWebLink(text) && t("form.errors.link");
});

export const itemSchema = (locale) =>
  object({ link: linkField, title: nameField(MAX_TITLE_LENGTH) })
    .concat(priceSchema(locale))
    .concat(waitSchema);

export const toFormValues = (item, locale) => ({
  link: item.sourceUrl ?? "",
  title: item.title,
  imageUri: item.imageUri,
  categoryId: item.categoryId,
  listId: item.listId,
  ...toPriceValues(item, locale),
  ...toWaitValues(item.cooldownMinutes),
});

export const toItemFields = (values, locale) => ({
  sourceUrl: toWebLink(values.link),
  title: tidyLine(values.title),
  imageUri: values.imageUri,
  categoryId: values.categoryId,
  listId: values.listId,
  ...readPrice(values, locale),
  cooldownMinutes: readWait(values),
});
