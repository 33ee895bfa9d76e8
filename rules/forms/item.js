import pick from "lodash/pick";
import { object } from "yup";
import { t } from "../../utils/i18n";
import { MAX_LINK_LENGTH, toWebLink } from "../../utils/links";
import { tidyLine } from "../../utils/text";
import { fitTitle, shopName } from "../autofill";
import { otherCategory } from "../categories";
import { MAX_TITLE_LENGTH } from "../item";
import { canChooseList } from "../tier";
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

/** The values with each field in `errors` made fit to keep, for a draft that must not be refused. */
export const mendValues = (values, errors, opened) => ({
  ...values,
  ...pick(
    {
      link: "",
      price: "",
      title: fitTitle(values.title) || (shopName(values.link) ?? ""),
    },
    Object.keys(errors),
  ),
  ...(errors.customDays && { wait: opened.wait }),
});

/** An item with nothing entered, in the list `listId` if the user may choose it. */
export const blankItem = ({ settings, categories, lists, pro }, listId) => {
  const list =
    lists.find((one) => one.id === listId && canChooseList(pro, one)) ??
    lists.find(({ isDefault }) => isDefault);
  return {
    title: "",
    priceMinor: null,
    currency: settings.currency,
    imageUri: null,
    sourceUrl: null,
    categoryId: otherCategory(categories).id,
    listId: list.id,
    cooldownMinutes: list.cooldownMinutes,
    linkedToId: null,
  };
};

/** What a skipped item passes on to a new wait for the same thing. */
export const wantedAgain = (skipped) => ({
  ...pick(
    skipped,
    "title",
    "priceMinor",
    "currency",
    "imageUri",
    "sourceUrl",
    "categoryId",
  ),
  linkedToId: skipped.id,
});
