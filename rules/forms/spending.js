import { object } from "yup";
import { isDay } from "../../utils/dates";
import { t } from "../../utils/i18n";
import { MAX_TITLE_LENGTH } from "../item";
import { checked, nameField } from "./checks";
import { priceMessage, readPrice, toPriceValues } from "./price";

// A year typed as "27" would otherwise file a purchase two millennia back.
const EARLIEST_DAY = "2000-01-01";

export const toAmountValues = ({ amountMinor = null, currency }, locale) =>
  toPriceValues({ priceMinor: amountMinor, currency }, locale);

export const readAmount = (values, locale) => ({
  amountMinor: readPrice(values, locale).priceMinor,
  currency: values.currency,
});

export const amountSchema = (locale) =>
  object({
    price: checked(
      (price, { currency }) =>
        priceMessage(price, currency, locale) ||
        (!readAmount({ price, currency }, locale).amountMinor &&
          t("spending.errors.amount")),
    ),
  });

/** `ownDate` passes as it is, since travel or an export can put a saved date after `today`. */
export const purchaseSchema = (locale, today, ownDate) =>
  amountSchema(locale).shape({
    title: nameField(MAX_TITLE_LENGTH),
    date: checked((date) => {
      if (date === ownDate) return false;
      if (!isDay(date) || date < EARLIEST_DAY) return t("spending.errors.date");
      return date > today && t("spending.errors.future");
    }),
  });
