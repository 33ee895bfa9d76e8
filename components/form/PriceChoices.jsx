import isEqual from "lodash/isEqual";
import { readPrice, toPriceValues } from "../../rules/forms/price";
import { deviceLocale } from "../../services/device/locale";
import { priceLabel } from "../../services/wording/format";
import { t } from "../../utils/i18n";
import Choices from "../ui/Choices";

/** The prices that the page showed, one tap each, when it left room for doubt. */
const PriceChoices = ({ editor: { form, prices } }) => {
  if (prices.length === 0) return null;
  const locale = deviceLocale();
  const current = readPrice(form.values, locale);
  return (
    <Choices
      label={t("form.pricesFound", { count: prices.length })}
      options={prices.map((price, index) => ({
        value: index,
        label: priceLabel(price),
      }))}
      value={prices.findIndex((price) => isEqual(price, current))}
      onChange={(index) =>
        form.setValues({
          ...form.values,
          ...toPriceValues(prices[index], locale),
        })
      }
    />
  );
};

export default PriceChoices;
