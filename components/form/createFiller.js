import pickBy from "lodash/pickBy";
import { fitTitle, foundPrice } from "../../rules/autofill";
import { toPriceValues } from "../../rules/forms/price";
import { deviceLocale } from "../../services/device/locale";

/**
 * Puts what auto-fill finds into a Formik form, given as a ref. It remembers what it
 * wrote, which is how it tells its own values from the user's.
 */
const createFiller = (formRef, { guessedTitle, isNew }) => {
  let written = { title: guessedTitle };
  let currencyBefore;

  const isOurs = (field) => formRef.current.values[field] === written[field];
  const isFree = (field) =>
    !formRef.current.values[field]?.trim() || isOurs(field);

  const write = (changes) => {
    const form = formRef.current;
    const values = { ...form.values, ...changes };
    // A new item with nothing typed in it stays free to close without a question.
    if (isNew && !form.dirty) {
      form.resetForm({
        values,
        touched: form.touched,
        isSubmitting: form.isSubmitting,
      });
    }
    form.setValues(values);
  };

  return {
    /** Writes `{ title, priceMinor, currency, imageUri }` into the free fields. Gives those it wrote. */
    fill: (found) => {
      const { currency } = formRef.current.values;
      const price = isFree("price") && foundPrice(found, currency);
      const changes = pickBy({
        title: isFree("title") && fitTitle(found.title),
        imageUri: isFree("imageUri") && found.imageUri,
        ...(price && toPriceValues(price, deviceLocale())),
      });
      if (price) currencyBefore = currency;
      written = { ...written, ...changes };
      write(changes);
      return changes;
    },

    /** Takes back what it wrote for an earlier link. */
    withdraw: () => {
      write({
        ...(isOurs("title") && { title: "" }),
        ...(isOurs("imageUri") && { imageUri: null }),
        ...(isOurs("price") && { price: "", currency: currencyBefore }),
      });
      written = {};
    },
  };
};

export default createFiller;
