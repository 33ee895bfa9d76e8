import countryToCurrency from "country-to-currency";
import { getLocales } from "expo-localization";
import once from "lodash/once";
import { isCurrency } from "../../utils/currencies";
import { i18n } from "../../utils/i18n";

// The app speaks the first of the device's languages that it has.
i18n.locale =
  getLocales()
    .map(({ languageTag }) => languageTag.split("-")[0])
    .find((language) => language in i18n.translations) ?? i18n.defaultLocale;

// Linux browsers can report "en-US@posix", which `Intl` rejects.
export const deviceLocale = once(
  () => getLocales()[0].languageTag.split("@")[0],
);

export const regionCurrency = () => {
  const [{ currencyCode, regionCode }] = getLocales();
  // Browsers give the region but not its currency.
  const code = currencyCode ?? countryToCurrency[regionCode];
  return isCurrency(code) ? code : "USD";
};
