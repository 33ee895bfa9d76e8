import { object } from "yup";
import { minorDigits } from "../../utils/currencies";
import { t } from "../../utils/i18n";
import { bothReadings, parseTypedPrice, toTypedPrice } from "../../utils/money";
import { checked } from "./checks";

export const priceMessage = (text, currency, locale) => {
  const { error } = parseTypedPrice(text, currency, locale);
  if (!error) return undefined;
  const typed = (minor) => toTypedPrice(minor, currency, locale);
  if (error === "ambiguous") {
    const [thousands, units] = bothReadings(text, currency).map(typed);
    return t("price.errors.ambiguous", { thousands, units });
  }
  return t(`price.errors.${error}`, {
    currency,
    example: typed(4550),
    count: minorDigits(currency),
  });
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
