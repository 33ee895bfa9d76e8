import { fetchPhoto } from "../../services/autofill/fetchPhoto";
import { fetchProduct } from "../../services/autofill/fetchProduct";
import { fillLate } from "../../services/commands/autofill";
import { releasePhoto } from "../../services/photos";
import report from "../../services/device/report";
import { toWebLink } from "../../utils/links";
import createFiller from "./createFiller";

// A link that is being typed passes through other sites' addresses.
const TYPING_PAUSE_MS = 800;

/**
 * One form's auto-fill. It outlives a saved form, so that late results reach the record.
 * `onStatus` is given "reading", "failed" or null.
 */
const createAutofill = ({ item, formRef, share, onStatus }) => {
  const filler = createFiller(formRef, {
    guessedTitle: share?.guessedTitle ? item.title : undefined,
    isNew: !item.stashedAt,
  });
  let current = null;
  let timer;
  let saving = null;
  let isOpen = true;
  let hasRead = false;

  const deliver = async ({ url, controller: { signal } }, found) => {
    if (saving) {
      await saving;
      if (!signal.aborted) await fillLate(item.id, url, found);
    }
    const written = isOpen && !signal.aborted ? filler.fill(found) : {};
    if (found.imageUri && !written.imageUri) await releasePhoto(found.imageUri);
  };

  const lookUp = async (lookup, given = {}) => {
    const { signal } = lookup.controller;
    let { imageUrl } = given;
    if (lookup.url && !(given.complete && imageUrl)) {
      if (!given.complete) onStatus("reading");
      const product = await fetchProduct(lookup.url, signal);
      if (signal.aborted) return;
      onStatus(product || given.complete ? null : "failed");
      hasRead ||= Boolean(product);
      if (product) await deliver(lookup, product);
      imageUrl ??= product?.imageUrl;
    }
    const imageUri = imageUrl && (await fetchPhoto(imageUrl, signal));
    if (imageUri) await deliver(lookup, { imageUri });
  };

  const stop = () => {
    clearTimeout(timer);
    current?.controller.abort();
  };

  const begin = (url) => {
    stop();
    current = { url, controller: new AbortController() };
    return current;
  };

  return {
    /** Call when the form appears. Gives the function to call when it goes. */
    open: () => {
      isOpen = true;
      if (share) lookUp(begin(toWebLink(item.sourceUrl)), share).catch(report);
      return () => {
        isOpen = false;
        if (!saving) stop();
      };
    },

    followLink: (text, { pasted }) => {
      const url = toWebLink(text);
      if (url === current?.url) return;
      const lookup = begin(url);
      onStatus(null);
      if (!url) return;
      timer = setTimeout(
        () => {
          if (isOpen && hasRead) filler.withdraw();
          lookUp(lookup).catch(report);
        },
        pasted ? 0 : TYPING_PAUSE_MS,
      );
    },

    /** Results from now on wait for this save, then go to the saved record too. */
    trackSave: (promise) => (saving = promise),
  };
};

export default createAutofill;
