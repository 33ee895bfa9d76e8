import { object, string } from "yup";
import { minorDigits } from "../utils/currencies";
import { DAY_MINUTES } from "../utils/dates";
import { t } from "../utils/i18n";
import { MAX_LINK_LENGTH, toWebLink } from "../utils/links";
import { parseTypedPrice, toAsciiNumber, toTypedPrice } from "../utils/money";
import { lengthOf, tidyLine } from "../utils/text";
import { MAX_TITLE_LENGTH, MAX_WAIT_DAYS } from "./item";

// The item form's rules, and the way between its typed values and an item's fields.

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

export const priceMessage = (text, currency, locale) => {
  const { error } = parseTypedPrice(text, currency, locale);
  const example = toTypedPrice(4550, currency, locale);
  return (
    error &&
    t(`form.errors.price.${error}`, {
      currency,
      example,
      count: minorDigits(currency),
    })
  );
};

/** The value of `wait` while the user types a number of days. */
export const CUSTOM_WAIT = "custom";

/** The chosen wait in minutes, or null while the typed days are not valid. */
export const readWait = ({ wait, customDays = "" }) => {
  if (wait !== CUSTOM_WAIT) return wait;
  const days = Number(
    toAsciiNumber(customDays).match(/^(\d+)([.,]0{0,2})?( ?d(ays?)?)?$/i)?.[1],
  );
  return days >= 1 && days <= MAX_WAIT_DAYS ? days * DAY_MINUTES : null;
};

export const waitSchema = object({
  customDays: checked(
    (_, values) =>
      !readWait(values) && t("form.errors.wait", { max: MAX_WAIT_DAYS }),
  ),
});

export const priceSchema = (locale) =>
  object({
    price: checked((text, { currency }) =>
      priceMessage(text, currency, locale),
    ),
  });

const linkField = checked((text) => {
  if (text.trim().length > MAX_LINK_LENGTH) return t("form.errors.linkTooLong");
  return text.trim() && !toWebLink(text) && t("form.errors.link");
});

export const itemSchema = (locale) =>
  object({ link: linkField, title: nameField(MAX_TITLE_LENGTH) })
    .concat(priceSchema(locale))
    .concat(waitSchema);

export const toPriceValues = ({ priceMinor, currency }, locale) => ({
  price: toTypedPrice(priceMinor, currency, locale),
  currency,
});

export const readPrice = ({ price, currency }, locale) => ({
  priceMinor: parseTypedPrice(price, currency, locale).minor ?? null,
  currency,
});

export const toWaitValues = (minutes) => ({ wait: minutes, customDays: "" });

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
