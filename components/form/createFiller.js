import isEmpty from "lodash/isEmpty";
import isEqual from "lodash/isEqual";
import pick from "lodash/pick";
import pickBy from "lodash/pickBy";
import uniqWith from "lodash/uniqWith";
import { foundPrice, shopName } from "../../rules/autofill";
import { readPrice, toPriceValues } from "../../rules/forms/price";
import { deviceLocale } from "../../services/device/locale";
import { toWebLink } from "../../utils/links";

const FOUND_FOR = { title: ["title"], price: ["priceMinor", "currency"] };

/**
 * Puts what auto-fill finds into a Formik form. It remembers what it wrote, which is how it tells
 * its own values from the user's. `blank` holds the values of fields that nobody has filled, and
 * `shared` those that came with a share.
 */
const createFiller = ({ opened, blank, shared, isNew }) => {
  // What was shared without a link is no link's to take back.
  const linkless = toWebLink(opened.link) ? blank : { ...blank, ...shared };
  let form;
  // Ahead of the form's own between a write and the next render.
  let values = opened;
  let untouched = opened;
  let ours = { ...blank, title: shopName(opened.link), ...shared };
  let focused = null;
  let withheld = {};

  const isOurs = (field) => values[field] === ours[field];
  const isFree = (field) => !values[field]?.trim() || isOurs(field);

  const write = (changes) => {
    // A new item with nothing typed in it stays free to close without a question.
    const staysUntouched = isNew && isEqual(values, untouched);
    ours = { ...ours, ...changes };
    values = { ...values, ...changes };
    if (staysUntouched) {
      untouched = values;
      form.resetForm({ ...pick(form, "touched", "isSubmitting"), values });
    }
    form.setValues(values);
  };

  const priceChanges = (found) => {
    const price = foundPrice(found, values.currency);
    const fits = isOurs("currency") || price?.currency === values.currency;
    return price && fits && toPriceValues(price, deviceLocale());
  };

  const fill = (found, cursor = focused) => {
    // Text that lands under the cursor joins what is typed next.
    withheld = { ...withheld, ...pick(found, FOUND_FOR[cursor]) };
    const takes = (field) => field !== cursor && isFree(field);
    const changes = pickBy(
      {
        ...pickBy(pick(found, "title", "imageUri", "categoryId"), (_, field) =>
          takes(field),
        ),
        ...(takes("price") && priceChanges(found)),
      },
      // What was written before, and is gone now, was deleted by the user.
      (value, field) => value && value !== ours[field],
    );
    if (!isOurs("currency")) delete changes.currency;
    write(changes);
    return changes;
  };

  const fillWithheld = () => {
    const found = withheld;
    withheld = {};
    if (!isEmpty(found)) fill(found, null);
  };

  return {
    /** Call with the form after each render. */
    follow: (latest) => {
      form = latest;
      values = latest.values;
    },
    focus: (field) => (focused = field),
    blur: () => {
      focused = null;
      fillWithheld();
    },

    /** Writes what was found into the free fields. Gives those it wrote. */
    fill,

    /** The prices that were found, unless there is just the one in the form. */
    pricesToOffer: (found) => {
      const prices = uniqWith(
        [found, ...found.otherPrices]
          .map((price) => foundPrice(price, values.currency))
          .filter(Boolean),
        isEqual,
      );
      return isEqual(prices, [readPrice(values, deviceLocale())]) ? [] : prices;
    },

    setLink: (link) => {
      values = { ...values, link };
      form.setValues(values);
    },

    /** Takes back what came from an earlier link. */
    withdraw: () => {
      withheld = {};
      write(pickBy(linkless, (_, field) => isOurs(field)));
      ours = { ...ours, ...pick(linkless, "title", "price") };
    },

    /** The values to save. With a page on its way, the shop stands in for a missing name. */
    finish: ({ isReading }) => {
      fillWithheld();
      if (isReading && !values.title.trim())
        write({ title: shopName(values.link) });
      return values;
    },

    /** Those of the `fields` being saved that the user neither chose nor emptied. */
    standIns: (fields) => ({
      ...pickBy(pick(fields, "title", "currency", "categoryId"), (_, field) =>
        isFree(field),
      ),
      ...(!fields.imageUri && { imageUri: null }),
      ...(fields.priceMinor === null && !ours.price && { priceMinor: null }),
    }),
  };
};

export default createFiller;
