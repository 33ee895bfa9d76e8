import { useFormik } from "formik";
import isEmpty from "lodash/isEmpty";
import mapValues from "lodash/mapValues";
import pick from "lodash/pick";
import { useEffect, useLayoutEffect, useRef, useState } from "react";
import { otherCategory } from "../../rules/categories";
import {
  itemSchema,
  mendValues,
  toFormValues,
  toItemFields,
} from "../../rules/forms/item";
import { deviceLocale } from "../../services/device/locale";
import { releasePhoto } from "../../services/photos";
import { toWebLink } from "../../utils/links";
import { attempt } from "../store/notices";
import useOverview from "../store/useOverview";
import createAutofill from "./createAutofill";
import createFiller from "./createFiller";
import createSaving from "./createSaving";

const setUp = ({ item, shared, share, categories, onChange }) => {
  const locale = deviceLocale();
  const opened = toFormValues({ ...item, ...shared }, locale);
  const saving = createSaving();
  const filler = createFiller({
    opened,
    blank: {
      title: "",
      price: "",
      imageUri: null,
      currency: item.currency,
      categoryId: otherCategory(categories).id,
    },
    shared: shared && pick(opened, "title", "price", "currency"),
    isNew: !item.stashedAt,
  });
  const { link } = opened;
  const autofill = createAutofill({ link, share, filler, saving, onChange });
  return { opened, schema: itemSchema(locale), saving, filler, autofill };
};

/**
 * The form for an `item`, with its auto-fill. `share` is what `readShare` gave, and `shared` the
 * fields that it adds to the item. The result is the `editor` that the form's parts take.
 */
const useItemForm = ({ item, share, shared }) => {
  const categories = useOverview("categories");
  const [reading, onChange] = useState({
    status:
      share && !share.complete && toWebLink(share.fields.sourceUrl)
        ? "reading"
        : null,
    prices: [],
  });
  const [{ opened, schema, saving, filler, autofill }] = useState(() =>
    setUp({ item, shared, share, categories, onChange }),
  );
  const scrollRef = useRef(null);
  const form = useFormik({
    initialValues: opened,
    validationSchema: schema,
    // What came with a share is checked at once, like something typed.
    initialTouched: share && { link: true, title: Boolean(opened.title) },
    validateOnMount: Boolean(share),
  });

  useLayoutEffect(() => filler.follow(form));
  useEffect(() => saving.open(), [saving]);
  useEffect(() => autofill.open(), [autofill]);
  const { imageUri } = form.values;
  // A photo that leaves the form is deleted, unless an item or a draft has it by then.
  useEffect(() => () => void (imageUri && releasePhoto(imageUri)), [imageUri]);

  const showErrors = ({ customDays, ...others }) => {
    form.setTouched(
      mapValues(opened, () => true),
      false,
    );
    if (!isEmpty(others)) scrollRef.current?.scrollTo({ y: 0 });
    return null;
  };

  /**
   * Checks the form and calls `write(fields)`, which gives the id of what it saved, or nothing if
   * the user backed out. With `mend`, bad fields are dropped and not pointed out. Truthy once saved.
   */
  const submit = (write, { mend } = {}) =>
    saving.save(async () => {
      const values = filler.finish({ isReading: reading.status === "reading" });
      const errors = await form.validateForm(values);
      if (!mend && !isEmpty(errors)) return showErrors(errors);

      const fields = toItemFields(
        mendValues(values, errors, opened),
        deviceLocale(),
      );
      const standIns = filler.standIns(fields);
      form.setSubmitting(true);
      const id = (await attempt(write(fields)))?.value;
      if (id) return { id, standIns };
      form.setSubmitting(false);
      return null;
    });

  return {
    ...reading,
    form,
    item,
    opened,
    scrollRef,
    submit,
    deliver: saving.deliver,
    changeLink: autofill.changeLink,
    retry: autofill.retry,
    /** Props for a field that auto-fill must leave alone while it has the cursor. */
    cursorProps: (field) => ({
      onFocus: () => filler.focus(field),
      onBlur: filler.blur,
    }),
  };
};

export default useItemForm;
