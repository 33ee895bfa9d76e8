import { object } from "yup";
import { minorDigits } from "../../utils/currencies";
import { t } from "../../utils/i18n";
import { parseTypedPrice, toTypedPrice } from "../../utils/money";
import { checked } from "./checks";

export const priceMessage = (text, currency, locale) => {
  const { error } = parseTypedPrice(text, currency, locale);
  const example = toTypedPrice(4550, currency, locale);
  return (
    error &&
    t(`price.errors.${error}`, {
      currency,
      example,
      count: minorDigits(currency),
    })
  );
};

export const priceSchema = (locale) =>
  object({
    price: checked((text, { currency }) =>
      priceMessage(text, currency, locale),
    ),
  });

export const toPriceValues = ({ priceMinor, currency }, locale) => ({
  price: toTypedPrice(priceMinor, currency, locale),
  currency,
});

export const readPrice = ({ price, currency }, locale) => ({
  priceMinor: parseTypedPrice(price, currency, locale).minor ?? null,
  currency,
});
