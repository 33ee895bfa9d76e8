import { combineDetails, isSameLink } from "../../rules/autofill";
import { fetchPhoto } from "../../services/autofill/fetchPhoto";
import { fetchProduct } from "../../services/autofill/fetchProduct";
import { fillLate } from "../../services/commands/autofill";
import { read } from "../../services/db/connection";
import report from "../../services/device/report";
import { releasePhoto } from "../../services/photos";
import { guessCategoryId } from "../../services/queries/saving";
import { toWebLink } from "../../utils/links";

// A link that is being typed passes through other sites' addresses.
const TYPING_PAUSE_MS = 800;

/**
 * One form's reading of its link. It outlives a saved form, so that late results reach the record.
 * `onChange` is given `{ status, prices }`: "reading", "failed" or null, and the prices to offer.
 */
const createAutofill = ({ link, share, filler, saving, onChange }) => {
  let url = toWebLink(link);
  let controller;
  let timer;

  const deliver = (lookup, found) =>
    saving.deliver({
      toRecord: (saved) =>
        !lookup.signal.aborted && fillLate(saved, lookup.url, found),
      toForm: () => (lookup.signal.aborted ? undefined : filler.fill(found)),
    });

  const lookUp = async (lookup, { given, message, complete } = {}) => {
    const { signal } = lookup;
    const needsPage = lookup.url && !(complete && given.imageUrl);
    const page = needsPage ? await fetchProduct(lookup.url, signal) : null;
    if (signal.aborted) return;

    const { imageUrl, category, ...found } = combineDetails(
      given,
      page,
      message,
    );
    const categoryId = await read((db) =>
      guessCategoryId(db, { url: lookup.url, category }),
    );
    if (lookup.url) await deliver(lookup, { ...found, categoryId });
    if (signal.aborted) return;
    onChange({
      status: needsPage && !page && !complete ? "failed" : null,
      prices: filler.pricesToOffer(found),
    });

    const imageUri = imageUrl && (await fetchPhoto(imageUrl, signal));
    if (!imageUri) return;
    const written = await deliver(lookup, { imageUri }).catch(report);
    if (!written?.imageUri) await releasePhoto(imageUri);
  };

  const stop = () => {
    clearTimeout(timer);
    controller?.abort();
  };

  const start = (known, pause = 0) => {
    stop();
    controller = new AbortController();
    const lookup = { url, signal: controller.signal };
    const run = () => lookUp(lookup, known).catch(report);
    if (pause) timer = setTimeout(run, pause);
    else run();
  };

  const readLink = (pause) => {
    onChange({ status: url && "reading", prices: [] });
    if (!url) return stop();
    start(isSameLink(url, share?.fields.sourceUrl) ? share : undefined, pause);
  };

  return {
    /** Call when the form appears. Gives the function to call when it goes. */
    open: () => {
      if (share) start(share);
      return () => {
        if (!saving.hasBegun()) stop();
      };
    },

    /** What the old link brought goes at once, so that no Save can pair it with the new one. */
    changeLink: (text, { pasted }) => {
      filler.setLink(text);
      const before = url;
      url = toWebLink(text);
      if (url === before) return;
      if (before && !isSameLink(url, before)) filler.withdraw();
      readLink(pasted ? 0 : TYPING_PAUSE_MS);
    },

    retry: () => readLink(),
  };
};

export default createAutofill;
